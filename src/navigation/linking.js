import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { routeOpened, routeRequested, selectPendingRoute } from './navigationSlice';

// React Native's URL class misparses custom schemes.
const SHARE_LINK_PATTERN = /^(?:thirdhalf:\/|https?:\/\/[^/]+)\/s\/([a-z0-9]+)/i;
const PROFILE_LINK_PATTERN = /^(?:thirdhalf:\/|https?:\/\/[^/]+)\/u\/([0-9a-f-]{36})/i;
const MERGE_TOKEN_PATTERN = /[?&]mergeToken=([\w.-]+)/;

/** Returns the `{name, params}` of the screen that `url` opens, or null. */
export function parseLink(url) {
  const shareCode = SHARE_LINK_PATTERN.exec(url)?.[1];
  if (shareCode) {
    const mergeToken = MERGE_TOKEN_PATTERN.exec(url)?.[1];
    return { name: 'SessionPreview', params: { shareCode, mergeToken } };
  }
  const userId = PROFILE_LINK_PATTERN.exec(url)?.[1];
  return userId ? { name: 'UserProfile', params: { userId: userId.toLowerCase() } } : null;
}

/** Stores each incoming link as the pending route, which survives sign-in and profile setup. */
export function useIncomingLinks() {
  const { links } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    function handleUrl(url) {
      const route = url && parseLink(url);
      if (route) {
        dispatch(routeRequested(route));
      }
    }
    links.getInitialUrl().then(handleUrl);
    return links.addUrlListener(handleUrl);
  }, [links, dispatch]);
}

export function usePendingRoute() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const pendingRoute = useSelector(selectPendingRoute);

  useEffect(() => {
    if (pendingRoute) {
      navigation.navigate(pendingRoute.name, pendingRoute.params);
      dispatch(routeOpened());
    }
  }, [pendingRoute, navigation, dispatch]);
}
