import { useNavigationState } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';

import { useIsInForeground } from '../../services/useIsInForeground';

const getFocusedRoute = state => state.routes[state.index];

/** Returns the stack route that the user is looking at, or null in the background. */
export function getVisibleRoute(navigation) {
  return focusManager.isFocused() ? getFocusedRoute(navigation.getState()) : null;
}

export function useVisibleRoute() {
  const route = useNavigationState(getFocusedRoute);
  return useIsInForeground() ? route : null;
}
