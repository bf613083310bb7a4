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

/** Truncates the cached data of an infinite query. Other data is returned unchanged. */
export function keepFirstPage(data) {
  return data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Replaces each cached page of an infinite query with `updatePage(page, index)`. */
export function updatePages(queryClient, queryKey, updatePage) {
  queryClient.setQueryData(
    queryKey,
    data => data && { ...data, pages: data.pages.map(updatePage) },
  );
}
