/** @import * as Schema from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {(sessionId: string, body: Schema.RestaurantVoteRequest) => Promise<Schema.SessionDetail>} */
export const setRestaurantVote = (sessionId, body) =>
  apiClient.put(`/sessions/${sessionId}/restaurant-vote`, body);

/** @type {(sessionId: string, body: Schema.RestaurantOptionRequest) => Promise<Schema.SessionDetail>} */
export const addRestaurantOption = (sessionId, body) =>
  apiClient.post(`/sessions/${sessionId}/restaurant-options`, body);

/** @type {(sessionId: string, body: Schema.FinaliseRequest) => Promise<Schema.SessionDetail>} */
export const finaliseSession = (sessionId, body) =>
  apiClient.post(`/sessions/${sessionId}/finalise`, body);
