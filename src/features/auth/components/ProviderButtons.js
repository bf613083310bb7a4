import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { useProviderSignInMutation } from '../authQueries';

const BUTTON_PROPS = {
  apple: { label: 'Continue with Apple', icon: 'apple', variant: 'contrast' },
  google: { label: 'Continue with Google', icon: 'google', variant: 'secondary' },
};

export function ProviderButtons() {
  const { providers } = useServices().identity;
  const signInMutation = useProviderSignInMutation();
  const pendingProvider = signInMutation.isPending ? signInMutation.variables : null;

  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      {providers.map(provider => (
        <Button
          key={provider}
          {...BUTTON_PROPS[provider]}
          isLoading={provider === pendingProvider}
          disabled={signInMutation.isPending && provider !== pendingProvider}
          onPress={() => signInMutation.mutate(provider)}
        />
      ))}
      <ErrorText message={getErrorMessage(signInMutation.error)} />
      <Text variant="small" color="textSecondary" align="center">
        or with email
      </Text>
    </>
  );
}
