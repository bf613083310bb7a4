import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../theme/theme';
import { useEmailAuthMutation } from '../authQueries';
import { getEmailFormErrorMessage, registrationSchema, signInSchema } from '../credentialSchemas';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

export function EmailAuthForm() {
  const navigation = useNavigation();
  const [isNewAccount, setIsNewAccount] = useState(false);
  const authMutation = useEmailAuthMutation();
  const { control, handleSubmit, setFocus, clearErrors, getValues } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: yupResolver(isNewAccount ? registrationSchema : signInSchema),
  });
  const submitForm = handleSubmit(credentials =>
    authMutation.mutate({ isNewAccount, ...credentials }),
  );

  function switchMode() {
    setIsNewAccount(!isNewAccount);
    clearErrors();
    authMutation.reset();
  }

  return (
    <>
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} isNewPassword={isNewAccount} onSubmitEditing={submitForm} />
      <ErrorText message={getEmailFormErrorMessage(authMutation.error)} />
      <Button
        label={isNewAccount ? 'Create account' : 'Sign in'}
        isLoading={authMutation.isPending}
        onPress={submitForm}
      />
      <View style={styles.links}>
        <TextButton
          label="Forgot password?"
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
        <TextButton
          label={isNewAccount ? 'I already have an account' : 'Create an account'}
          onPress={switchMode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
