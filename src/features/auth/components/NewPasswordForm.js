import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { getFieldErrorCodes } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { useResetPasswordMutation } from '../authQueries';
import { passwordResetSchema } from '../credentialSchemas';
import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';

const isCodeError = error => 'code' in getFieldErrorCodes(error);

export function NewPasswordForm({ email }) {
  const resetMutation = useResetPasswordMutation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { code: '', password: '' },
    resolver: yupResolver(passwordResetSchema),
  });
  const submitForm = handleSubmit(values =>
    resetMutation.mutate(
      { email, ...values },
      {
        onError: error =>
          isCodeError(error) && setError('code', { message: getErrorMessage(error) }),
      },
    ),
  );

  return (
    <>
      <CodeField control={control} onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        label="New password"
        isLabelHidden={false}
        isNewPassword
        placeholder="8 or more characters"
        onSubmitEditing={submitForm}
      />
      {!isCodeError(resetMutation.error) && (
        <ErrorText message={getErrorMessage(resetMutation.error)} />
      )}
      <Button label="Save and sign in" isLoading={resetMutation.isPending} onPress={submitForm} />
    </>
  );
}
