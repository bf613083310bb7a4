import { createSlice } from '@reduxjs/toolkit';

/** Remembers the events that this device added, since iOS grants write-only calendar access. */
export const ticketSlice = createSlice({
  name: 'ticket',
  initialState: { calendarStartsBySessionId: {} },
  reducers: {
    calendarEventAdded(state, { payload: { sessionId, start } }) {
      state.calendarStartsBySessionId[sessionId] = start;
    },
  },
  selectors: {
    selectCalendarStart: (state, sessionId) => state.calendarStartsBySessionId[sessionId],
  },
});

export const { calendarEventAdded } = ticketSlice.actions;
export const { selectCalendarStart } = ticketSlice.selectors;
