/** @import * as Schema from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {() => Promise<Schema.RecentSpotList>} */
export const listRecentSpots = () => apiClient.get('/sessions/recent-spots');

/** @type {(sessionId: string, body: Schema.SessionSettings) => Promise<Schema.SessionDetail>} */
export const updateSessionSettings = (sessionId, body) =>
  apiClient.put(`/sessions/${sessionId}/settings`, body);

/** @type {(sessionId: string, body: Schema.SlotInput) => Promise<Schema.SessionDetail>} */
export const changeLockedTime = (sessionId, body) =>
  apiClient.post(`/sessions/${sessionId}/reschedule`, body);

/** @type {(sessionId: string) => Promise<Schema.SessionDetail>} */
export const reopenVoting = sessionId => apiClient.post(`/sessions/${sessionId}/reopen`);

/** @type {(sessionId: string, body: Schema.VoteDeadlineRequest) => Promise<Schema.SessionDetail>} */
export const setVoteDeadline = (sessionId, body) =>
  apiClient.put(`/sessions/${sessionId}/vote-deadline`, body);

/** @type {(sessionId: string) => Promise<Schema.SessionDetail>} */
export const sendVoteReminder = sessionId => apiClient.post(`/sessions/${sessionId}/remind`);

/** @type {(sessionId: string, body: Schema.RepeatRequest) => Promise<Schema.SessionDetail>} */
export const repeatSession = (sessionId, body) =>
  apiClient.post(`/sessions/${sessionId}/repeat`, body);

/** @type {(sessionId: string) => Promise<Schema.UnreachableParticipants>} */
export const listUnreachableParticipants = sessionId =>
  apiClient.get(`/sessions/${sessionId}/unreachable-participants`);
