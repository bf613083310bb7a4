/** @import * as Schema from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {(cursor: string | null) => Promise<Schema.ConversationPage>} */
export const listConversations = cursor => apiClient.get('/conversations', { params: { cursor } });

/** @type {(conversationId: string) => Promise<Schema.ConversationDetail>} */
export const getConversation = conversationId => apiClient.get(`/conversations/${conversationId}`);

/** @type {(body: Schema.DirectConversationRequest) => Promise<Schema.ConversationDetail>} */
export const openDirectConversation = body => apiClient.post('/conversations', body);

/** @type {(conversationId: string) => Promise<void>} */
export const deleteConversation = conversationId =>
  apiClient.delete(`/conversations/${conversationId}`);

/** @type {(conversationId: string, body: Schema.MuteRequest) => Promise<void>} */
export const setConversationMuted = (conversationId, body) =>
  apiClient.put(`/conversations/${conversationId}/mute`, body);

/** @type {(conversationId: string, body: Schema.ReadPositionRequest) => Promise<void>} */
export const setReadPosition = (conversationId, body) =>
  apiClient.put(`/conversations/${conversationId}/read-position`, body);

/** @type {(conversationId: string, cursor: string | null) => Promise<Schema.MessagePage>} */
export const listMessages = (conversationId, cursor) =>
  apiClient.get(`/conversations/${conversationId}/messages`, { params: { cursor } });

/** @type {(conversationId: string, body: Schema.MessageRequest) => Promise<Schema.MessageDetail>} */
export const sendMessage = (conversationId, body) =>
  apiClient.post(`/conversations/${conversationId}/messages`, body);

/** @type {(messageId: string) => Promise<void>} */
export const deleteMessage = messageId => apiClient.delete(`/messages/${messageId}`);
