import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormTextField } from '../../../components/FormTextField';
import { useEmailAuthMutation } from '../authQueries';
import { registrationSchema, signInSchema } from '../credentialSchemas';
import { PasswordField } from './PasswordField';

export function EmailAuthForm() {
  const [isNewAccount, setIsNewAccount] = useState(false);
  const authMutation = useEmailAuthMutation();
  const { control, handleSubmit, setFocus, clearErrors } = useForm({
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
      <FormTextField
        control={control}
        name="email"
        label="Email"
        isLabelHidden
        placeholder="Email"
        icon="email-outline"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} isNewPassword={isNewAccount} onSubmitEditing={submitForm} />
      <ErrorText message={getErrorMessage(authMutation.error)} />
      <Button
        label={isNewAccount ? 'Create account' : 'Sign in'}
        isLoading={authMutation.isPending}
        onPress={submitForm}
      />
      <Button
        variant="link"
        label={isNewAccount ? 'I already have an account' : 'Create an account'}
        onPress={switchMode}
      />
    </>
  );
}
