/** `useInfiniteQuery` options for a `{items, nextCursor}` endpoint. `data` is the flat item list. */
export const cursorPaginationOptions = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
  select: data => data.pages.flatMap(page => page.items),
};

export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching) {
    query.fetchNextPage();
  }
}
