/** @import * as Schema from '../../api/schema' */
import { apiClient } from '../../api/client';

// A multiple of the grid's three tiles per row.
const MEMORY_PAGE_SIZE = 60;

/** @type {(sessionId: string, cursor: ?string) => Promise<Schema.MemoryPage>} */
export const listMemories = (sessionId, cursor) =>
  apiClient.get(`/sessions/${sessionId}/memories`, { params: { cursor, limit: MEMORY_PAGE_SIZE } });

/** @type {(sessionId: string, body: Schema.MemoryRequest, signal: AbortSignal) => Promise<Schema.MemoryDetail>} */
export const createMemory = (sessionId, body, signal) =>
  apiClient.post(`/sessions/${sessionId}/memories`, body, { signal });

/** @type {(memoryId: string) => Promise<void>} */
export const deleteMemory = memoryId => apiClient.delete(`/memories/${memoryId}`);

/** @type {(memoryId: string, cursor: ?string) => Promise<Schema.LikePage>} */
export const listLikes = (memoryId, cursor) =>
  apiClient.get(`/memories/${memoryId}/likes`, { params: { cursor } });

/** @type {(memoryId: string, body: Schema.LikeRequest) => Promise<Schema.MemoryDetail>} */
export const setLike = (memoryId, body) => apiClient.put(`/memories/${memoryId}/like`, body);

/** @type {(memoryId: string, cursor: ?string) => Promise<Schema.CommentPage>} */
export const listComments = (memoryId, cursor) =>
  apiClient.get(`/memories/${memoryId}/comments`, { params: { cursor } });

/** @type {(memoryId: string, body: Schema.CommentRequest) => Promise<Schema.CommentDetail>} */
export const createComment = (memoryId, body) =>
  apiClient.post(`/memories/${memoryId}/comments`, body);

/** @type {(memoryId: string, commentId: string) => Promise<void>} */
export const deleteComment = (memoryId, commentId) =>
  apiClient.delete(`/memories/${memoryId}/comments/${commentId}`);
