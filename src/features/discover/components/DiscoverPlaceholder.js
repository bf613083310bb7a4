import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { NewSessionButton } from '../../session/components/NewSessionButton';
import { PublicSessionSkeleton } from './PublicSessionSkeleton';

/** The loading, error and empty states of the Discover list. */
export function DiscoverPlaceholder({ query, isFiltered, onClearFilters }) {
  if (query.isError && !query.data) {
    return <ErrorState title="We couldn't load the sessions" query={query} />;
  }
  if (!query.data || query.isPlaceholderData) {
    return <PublicSessionSkeleton cardCount={3} />;
  }
  if (isFiltered) {
    return (
      <EmptyState icon="magnify" title="No sessions match" message="Try another sport or place.">
        <Button isPill variant="secondary" label="Show all sessions" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="compass-outline"
      title="No public sessions nearby."
      message="Propose one and make it public, so that players around you can join."
    >
      <NewSessionButton isPill />
    </EmptyState>
  );
}
