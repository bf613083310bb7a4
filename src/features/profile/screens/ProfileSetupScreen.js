import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { useSignOutMutation } from '../../auth/authQueries';
import { DisplayNameField } from '../components/DisplayNameField';
import { PhotoField } from '../components/PhotoField';
import { TermsNotice } from '../components/TermsNotice';
import { WeeklyGoalField } from '../components/WeeklyGoalField';
import { useProfileForm } from '../useProfileForm';

// The footer, with the terms, stays above the keyboard.
const KEYBOARD_CLEARANCE = 140;

export function ProfileSetupScreen() {
  const form = useProfileForm({ extraChanges: { termsAccepted: true } });
  const { field: weeklyGoal } = useController({ control: form.control, name: 'weeklyGoal' });
  const signOutMutation = useSignOutMutation();

  return (
    <Screen>
      <FormScrollView keyboardClearance={KEYBOARD_CLEARANCE} contentStyle={styles.content}>
        <View style={styles.introduction}>
          <Text role="heading" variant="headline" align="center">
            Welcome to the team
          </Text>
          <Text color="textSecondary" align="center">
            Friends see your name next to your votes.
          </Text>
        </View>
        <PhotoField photo={form.photo} />
        <DisplayNameField control={form.control} />
        <WeeklyGoalField value={weeklyGoal.value} onChange={weeklyGoal.onChange} />
        <Button
          variant="link"
          label="Use another account"
          onPress={() => signOutMutation.mutate()}
        />
      </FormScrollView>
      <ScreenFooter>
        <ErrorText message={form.errorMessage} />
        <TermsNotice />
        <Button
          label="Let's play"
          disabled={!form.canSave}
          isLoading={form.isSaving}
          onPress={form.saveProfile}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xxl },
  introduction: { gap: spacing.xs },
});
