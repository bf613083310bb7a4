import { createSlice } from '@reduxjs/toolkit';

import { getPlayers, hasTicket } from './sessionRules';

/** The plan that the organiser last passed on to each session's group chat, or dismissed. */
export const groupUpdateSlice = createSlice({
  name: 'groupUpdate',
  initialState: { handledPlansBySessionId: {} },
  reducers: {
    groupUpdateRequested(state, { payload: sessionId }) {
      state.handledPlansBySessionId[sessionId] = null;
    },
    groupUpdateHandled(state, { payload: session }) {
      state.handledPlansBySessionId[session.id] = getPlanKey(session);
    },
  },
  selectors: {
    // A new session is in voting, and its link was shared when it was created.
    selectIsGroupUpdateDue({ handledPlansBySessionId }, session) {
      const { [session.id]: handledPlan = 'voting' } = handledPlansBySessionId;
      return session.status !== 'done' && handledPlan !== getPlanKey(session);
    },
  },
});

/** Returns a value that changes whenever the group has to be told something new. */
function getPlanKey(session) {
  if (!hasTicket(session)) {
    return session.status;
  }
  const { start, end, location } = session.calendarEvent;
  return [start, end, location, ...getPlayers(session).map(player => player.id)].join(' ');
}

export const { groupUpdateRequested, groupUpdateHandled } = groupUpdateSlice.actions;
export const { selectIsGroupUpdateDue } = groupUpdateSlice.selectors;
