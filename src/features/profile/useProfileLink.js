import { showFailureToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { useAccountQuery } from './profileQueries';

export function useProfileLink() {
  const { share } = useServices();
  const { data: account } = useAccountQuery();
  return {
    shareLink: () =>
      share
        .shareText(`Add me on Third Half and let's play: ${account.profileUrl}`)
        .catch(() => showFailureToast("We couldn't open sharing", 'Try again in a moment.')),
  };
}
