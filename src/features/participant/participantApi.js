/** @import * as Schema from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {(sessionId: string, body: Schema.AttendanceRequest) => Promise<Schema.SessionDetail>} */
export const setAttendance = (sessionId, body) =>
  apiClient.put(`/sessions/${sessionId}/attendance`, body);

/** @type {(sessionId: string, participantId: string) => Promise<Schema.SessionDetail>} */
export const removeParticipant = (sessionId, participantId) =>
  apiClient.delete(`/sessions/${sessionId}/participants/${participantId}`);

/** @type {(sessionId: string, body: Schema.TransferRequest) => Promise<Schema.SessionDetail>} */
export const transferSession = (sessionId, body) =>
  apiClient.post(`/sessions/${sessionId}/transfer`, body);

/** @type {(sessionId: string, body: Schema.InvitationRequest) => Promise<Schema.SessionDetail>} */
export const inviteContacts = (sessionId, body) =>
  apiClient.post(`/sessions/${sessionId}/invitations`, body);

/** @type {(sessionId: string) => Promise<Schema.SessionDetail>} */
export const replaceShareCode = sessionId => apiClient.post(`/sessions/${sessionId}/share-code`);

/** @type {(sessionId: string, body: Schema.GuestRequest) => Promise<Schema.SessionDetail>} */
export const addGuest = (sessionId, body) => apiClient.post(`/sessions/${sessionId}/guests`, body);

/** @type {(sessionId: string, guestId: string, body: Schema.SlotSelection) => Promise<Schema.SessionDetail>} */
export const setGuestSlotVotes = (sessionId, guestId, body) =>
  apiClient.put(`/sessions/${sessionId}/guests/${guestId}/slot-votes`, body);

/** @type {(sessionId: string, guestId: string, body: Schema.AttendanceRequest) => Promise<Schema.SessionDetail>} */
export const setGuestAttendance = (sessionId, guestId, body) =>
  apiClient.put(`/sessions/${sessionId}/guests/${guestId}/attendance`, body);

/** @type {(sessionId: string, guestId: string) => Promise<Schema.PersonalLinkResponse>} */
export const createPersonalLink = (sessionId, guestId) =>
  apiClient.post(`/sessions/${sessionId}/guests/${guestId}/personal-link`);

/** @type {(body: Schema.MergeRequest) => Promise<Schema.MergePreview>} */
export const previewGuestMerge = body => apiClient.post('/guest-merges/preview', body);

/** @type {(body: Schema.MergeRequest) => Promise<Schema.SessionDetail>} */
export const mergeGuest = body => apiClient.post('/guest-merges', body);
