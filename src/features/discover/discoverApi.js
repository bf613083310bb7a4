/** @import { PublicSessionPage } from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @returns {Promise<PublicSessionPage>} */
export const discoverSessions = params => apiClient.get('/discover', { params });

/** @type {(userId: string, cursor: ?string) => Promise<PublicSessionPage>} */
export const listOrganisedSessions = (userId, cursor) =>
  apiClient.get(`/users/${userId}/sessions`, { params: { cursor } });
