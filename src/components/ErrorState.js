import { getErrorMessage } from '../api/errorMessages';
import { isNetworkError } from '../api/errors';
import { useIsOffline } from '../services/connectivity';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

const OFFLINE_MESSAGE = "You're offline. It will load when you're back.";

/** Shows why `query` failed and offers to refetch it. */
export function ErrorState({ title, query, onRetry = query.refetch }) {
  const isOffline = useIsOffline() && isNetworkError(query.error);
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'cloud-alert-outline'}
      title={title}
      message={isOffline ? OFFLINE_MESSAGE : getErrorMessage(query.error)}
    >
      <Button
        isPill
        variant="secondary"
        icon="refresh"
        label="Try again"
        isLoading={query.isFetching}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
