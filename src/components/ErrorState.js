import { getErrorMessage } from '../api/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Shows why `query` failed and offers to refetch it. */
export function ErrorState({ title, query, onRetry = query.refetch }) {
  return (
    <EmptyState icon="cloud-alert-outline" title={title} message={getErrorMessage(query.error)}>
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
