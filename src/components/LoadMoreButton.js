import { Button } from './Button';
import { showErrorToast } from './Toast';

/** Ends the list of an infinite `query` that has a next page, and spins while that page loads. */
export function LoadMoreButton({ query }) {
  async function loadMore() {
    const { error } = await query.fetchNextPage();
    if (error) {
      showErrorToast(error);
    }
  }

  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="link"
      label="Show more"
      isLoading={query.isFetchingNextPage}
      onPress={loadMore}
    />
  );
}
