import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showFailureToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { convertWallTimeToUtcDate, getDeviceOffsetMs, getWallTimeNow } from '../../utils/wallTime';
import { getLocalTime, searchSpots } from './placeApi';

const SEARCH_DEBOUNCE_MS = 120;
// Smaller than any difference between time zones, and larger than ordinary clock drift.
const SAME_ZONE_TOLERANCE_MS = 10 * 60 * 1000;
const POSITION_KEY = ['position'];

/** The device's position, or null without the permission. It never shows a prompt. */
export function usePositionQuery() {
  const { location, permissions } = useServices();
  return useQuery({
    queryKey: POSITION_KEY,
    queryFn: async () =>
      (await permissions.checkPermission('location')) ? location.getCurrentPosition() : null,
    networkMode: 'always',
  });
}

/** Prompts for the permission and resolves to the position, or to null if it is denied. */
export function useLocateMutation() {
  const { location, permissions } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () =>
      (await permissions.requestPermission('location')) ? location.getCurrentPosition() : null,
    onSuccess: position => queryClient.setQueryData(POSITION_KEY, position),
    onError: () => showFailureToast("We couldn't find your location", 'Search by name instead.'),
  });
}

export function useSpotSearchQuery(text, origin) {
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const params = { query, lat: origin?.lat, lon: origin?.lon };
  return useQuery({
    queryKey: ['spots', params],
    queryFn: () => searchSpots(params),
    placeholderData: keepPreviousData,
  });
}

/**
 * Returns `localNow`, the wall time at `spot`, and `zoneLabel` if the device's clock differs.
 * Until the spot's zone is known, `localNow` is the device's wall time.
 */
export function useSpotClock(spot) {
  const params = { lat: spot?.lat, lon: spot?.lon };
  const { data, dataUpdatedAt } = useQuery({
    queryKey: ['localTime', params],
    queryFn: () => getLocalTime(params),
    enabled: Boolean(spot),
  });
  const offsetMs = data
    ? convertWallTimeToUtcDate(data.localNow) - dataUpdatedAt
    : getDeviceOffsetMs();
  const isOtherZone = Math.abs(offsetMs - getDeviceOffsetMs()) > SAME_ZONE_TOLERANCE_MS;
  return { localNow: getWallTimeNow(offsetMs), zoneLabel: isOtherZone ? data.timeZoneLabel : null };
}
