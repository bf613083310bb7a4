import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cursorPaginationOptions } from '../../api/pagination';
import { usePositionQuery } from '../place/placeQueries';
import { discoverSessions, listOrganisedSessions } from './discoverApi';

// About 100 m: the server needs no more, and GPS noise does not reload the list.
const COORDINATE_DECIMAL_COUNT = 3;
const SEARCH_CACHE_TIME_MS = 60000;
const DISCOVER_KEY = ['discover'];

/** Lists by distance if the device's position is available, and otherwise by date. */
export function useDiscoverQuery({ query, sport }) {
  const queryClient = useQueryClient();
  const { data: position } = usePositionQuery();
  const lat = position?.lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lon = position?.lon.toFixed(COORDINATE_DECIMAL_COUNT);

  const sessionsQuery = useInfiniteQuery({
    // The key omits the position, so that the cached list stays available offline after a move.
    queryKey: [...DISCOVER_KEY, { query, sport }],
    queryFn: ({ pageParam }) => discoverSessions({ query, sport, lat, lon, cursor: pageParam }),
    placeholderData: keepPreviousData,
    ...(query && { gcTime: SEARCH_CACHE_TIME_MS }),
    ...cursorPaginationOptions,
  });

  // Must follow `useInfiniteQuery`, whose own effect installs the `queryFn` with the new position.
  useEffect(() => {
    // An invalidation alone does not restart a first request, which may lack the position.
    const filters = { queryKey: DISCOVER_KEY };
    queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }, [queryClient, lat, lon]);

  return sessionsQuery;
}

export function useOrganisedSessionsQuery(userId) {
  return useInfiniteQuery({
    queryKey: ['organisedSessions', userId],
    queryFn: ({ pageParam }) => listOrganisedSessions(userId, pageParam),
    ...cursorPaginationOptions,
  });
}
