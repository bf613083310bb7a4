import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorText } from '../../../components/ErrorText';
import { FormScrollView } from '../../../components/FormScrollView';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useAccountQuery } from '../../profile/profileQueries';
import { useSendVerificationCodeMutation, useVerifyEmailMutation } from '../authQueries';
import { CodeField } from '../components/CodeField';
import { FormIntroduction } from '../components/FormIntroduction';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { emailVerificationSchema } from '../credentialSchemas';

function VerificationForm({ email }) {
  const sendMutation = useSendVerificationCodeMutation();
  const verifyMutation = useVerifyEmailMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { code: '' },
    resolver: yupResolver(emailVerificationSchema),
  });
  const submitForm = handleSubmit(values => verifyMutation.mutate(values));
  const sendCode = sendMutation.mutate;

  useEffect(() => sendCode(), [sendCode]);

  return (
    <FormScrollView>
      <FormIntroduction icon="email-open-outline" title="Check your email">
        {sendMutation.isError
          ? "We couldn't send a code to "
          : 'Enter the 6-digit code we sent to '}
        <Text weight="semiBold">{email}</Text>.
      </FormIntroduction>
      <CodeField control={control} onSubmitEditing={submitForm} />
      <ErrorText message={getErrorMessage(verifyMutation.error)} />
      <Button label="Confirm email" isLoading={verifyMutation.isPending} onPress={submitForm} />
      <ResendCodeButton sendMutation={sendMutation} onPress={() => sendCode()} />
    </FormScrollView>
  );
}

export function VerifyEmailScreen({ navigation }) {
  const { data: account } = useAccountQuery();
  return (
    <Screen header={<ScreenHeader title="Confirm your email" />}>
      {account.isEmailVerified ? (
        <>
          <EmptyState
            illustration={<IconTile icon="email-check-outline" tone="success" size={88} />}
            title="Email confirmed"
            message={`We can now reach you at ${account.email} when plans change.`}
          />
          <ScreenFooter>
            <Button label="Done" onPress={() => navigation.goBack()} />
          </ScreenFooter>
        </>
      ) : (
        <VerificationForm email={account.email} />
      )}
    </Screen>
  );
}
