import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { cursorPaginationOptions } from '../../api/pagination';
import { usePositionQuery } from '../place/placeQueries';
import { discoverSessions, listOrganisedSessions } from './discoverApi';

// About 100 m: the server needs no more, and GPS noise does not reload the list.
const COORDINATE_DECIMAL_COUNT = 3;

const roundCoordinate = degrees => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));

/** Lists by distance if the device's position is available, and otherwise by date. */
export function useDiscoverQuery({ query, sport }) {
  const { data: position, isPending: isLocating } = usePositionQuery();
  const params = {
    query,
    sport,
    ...(position && { lat: roundCoordinate(position.lat), lon: roundCoordinate(position.lon) }),
  };
  return useInfiniteQuery({
    queryKey: ['discover', params],
    queryFn: ({ pageParam }) => discoverSessions({ ...params, cursor: pageParam }),
    enabled: !isLocating,
    placeholderData: keepPreviousData,
    ...cursorPaginationOptions,
  });
}

export function useOrganisedSessionsQuery(userId) {
  return useInfiniteQuery({
    queryKey: ['organisedSessions', userId],
    queryFn: ({ pageParam }) => listOrganisedSessions(userId, pageParam),
    ...cursorPaginationOptions,
  });
}
