import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useSendResetCodeMutation } from '../authQueries';
import { EmailField } from '../components/EmailField';
import { FormIntroduction } from '../components/FormIntroduction';
import { NewPasswordForm } from '../components/NewPasswordForm';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { getEmailFormErrorMessage, resetCodeSchema } from '../credentialSchemas';

function EmailStep({ initialEmail, sendMutation, onSent }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: yupResolver(resetCodeSchema),
  });
  const submitForm = handleSubmit(values => sendMutation.mutate(values, { onSuccess: onSent }));

  return (
    <>
      <FormIntroduction icon="lock-reset" title="Forgot your password?">
        It happens. We'll email you a code so you can choose a new one.
      </FormIntroduction>
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
      <ErrorText message={getEmailFormErrorMessage(sendMutation.error)} />
      <Button label="Send code" isLoading={sendMutation.isPending} onPress={submitForm} />
    </>
  );
}

function CodeStep({ email, sendMutation, onChangeEmail }) {
  return (
    <>
      <FormIntroduction icon="email-open-outline" title="Check your email">
        If <Text weight="semiBold">{email}</Text> has an account, a code is on its way. A new
        password signs out your other devices.
      </FormIntroduction>
      <NewPasswordForm email={email} />
      <ResendCodeButton
        sendMutation={sendMutation}
        onPress={() => sendMutation.mutate({ email })}
      />
      <Button variant="link" label="Use another email" onPress={onChangeEmail} />
    </>
  );
}

export function ResetPasswordScreen({ route }) {
  const sendMutation = useSendResetCodeMutation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const email = sendMutation.variables?.email ?? route.params.email;

  return (
    <Screen header={<ScreenHeader title="Reset password" />}>
      <FormScrollView>
        {isCodeSent ? (
          <CodeStep
            email={email}
            sendMutation={sendMutation}
            onChangeEmail={() => setIsCodeSent(false)}
          />
        ) : (
          <EmailStep
            initialEmail={email}
            sendMutation={sendMutation}
            onSent={() => setIsCodeSent(true)}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}
