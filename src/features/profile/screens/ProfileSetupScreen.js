import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import { getErrorMessage } from '../../../api/errorMessages';
import { BrandMark } from '../../../components/BrandMark';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormScrollView } from '../../../components/FormScrollView';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { useSignOutMutation } from '../../auth/authQueries';
import { WeeklyGoalField } from '../components/WeeklyGoalField';
import { useAccountQuery, useUpdateAccountMutation } from '../profileQueries';

const profileSchema = object({ displayName: string().trim().min(2, 'Use at least 2 characters.') });

export function ProfileSetupScreen() {
  const { data: account } = useAccountQuery();
  const updateMutation = useUpdateAccountMutation();
  const signOutMutation = useSignOutMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: '', weeklyGoal: account.weeklyGoal },
    resolver: yupResolver(profileSchema),
  });
  const { field: weeklyGoal } = useController({ control, name: 'weeklyGoal' });

  return (
    <Screen>
      <FormScrollView contentStyle={styles.content}>
        <BrandMark size={56} />
        <View style={styles.introduction}>
          <Text role="heading" variant="headline">
            Welcome to the team
          </Text>
          <Text color="textSecondary">Friends see your name next to your votes.</Text>
        </View>
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          placeholder="What do friends call you?"
          autoCapitalize="words"
          autoComplete="given-name"
          enterKeyHint="done"
          maxLength={30}
        />
        <WeeklyGoalField value={weeklyGoal.value} onChange={weeklyGoal.onChange} />
        <Button
          variant="link"
          label="Use another account"
          onPress={() => signOutMutation.mutate()}
        />
      </FormScrollView>
      <ScreenFooter>
        <ErrorText message={getErrorMessage(updateMutation.error)} />
        <Button
          label="Let's play"
          isLoading={updateMutation.isPending}
          onPress={handleSubmit(profile => updateMutation.mutate(profile))}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xxl },
  introduction: { gap: spacing.xs },
});
