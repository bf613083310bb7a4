/** @import * as Schema from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {(params: Schema.operations['listSessions']['parameters']['query']) => Promise<Schema.SessionPage>} */
export const listSessions = params => apiClient.get('/sessions', { params });

/** @type {(sessionId: string) => Promise<Schema.SessionDetail>} */
export const getSession = sessionId => apiClient.get(`/sessions/${sessionId}`);

/** @type {(shareCode: string) => Promise<Schema.SessionDetail>} */
export const previewSession = shareCode =>
  apiClient.get('/sessions/preview', { params: { shareCode } });

/** @type {(body: Schema.SessionCreateRequest) => Promise<Schema.SessionDetail>} */
export const createSession = body => apiClient.post('/sessions', body);

/** @type {(body: Schema.JoinRequest) => Promise<Schema.SessionDetail>} */
export const joinSession = body => apiClient.post('/sessions/join', body);

/** @type {(sessionId: string) => Promise<void>} */
export const leaveSession = sessionId => apiClient.post(`/sessions/${sessionId}/leave`);

/** @type {(sessionId: string) => Promise<Schema.SessionDetail>} */
export const joinPublicSession = sessionId => apiClient.post(`/sessions/${sessionId}/join`);

/** @type {(sessionId: string, body: Schema.SlotsRequest) => Promise<Schema.SessionDetail>} */
export const addSlots = (sessionId, body) => apiClient.post(`/sessions/${sessionId}/slots`, body);

/** @type {(sessionId: string, slotId: string) => Promise<Schema.SessionDetail>} */
export const removeSlot = (sessionId, slotId) =>
  apiClient.delete(`/sessions/${sessionId}/slots/${slotId}`);

/** @type {(sessionId: string, body: Schema.SlotVotesRequest) => Promise<Schema.SessionDetail>} */
export const setSlotVotes = (sessionId, body) =>
  apiClient.put(`/sessions/${sessionId}/slot-votes`, body);

/** @type {(sessionId: string, body: Schema.LockRequest) => Promise<Schema.SessionDetail>} */
export const lockSession = (sessionId, body) => apiClient.post(`/sessions/${sessionId}/lock`, body);

/** @type {(sessionId: string) => Promise<Schema.SessionDetail>} */
export const cancelSession = sessionId => apiClient.post(`/sessions/${sessionId}/cancel`);
