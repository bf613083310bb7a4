import { createSlice } from '@reduxjs/toolkit';

/** Holds the route that a link or notification requested until the app can show it. */
export const navigationSlice = createSlice({
  name: 'navigation',
  initialState: { pendingRoute: null },
  reducers: {
    routeRequested: (state, { payload: route }) => ({ pendingRoute: route }),
    routeOpened: () => ({ pendingRoute: null }),
  },
  selectors: { selectPendingRoute: state => state.pendingRoute },
});

export const { routeRequested, routeOpened } = navigationSlice.actions;
export const { selectPendingRoute } = navigationSlice.selectors;
