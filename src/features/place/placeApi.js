/** @import { LocalTime, SpotList, operations } from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {(params: operations['searchSpots']['parameters']['query']) => Promise<SpotList>} */
export const searchSpots = params => apiClient.get('/places', { params });

/** @type {(params: operations['getLocalTime']['parameters']['query']) => Promise<LocalTime>} */
export const getLocalTime = params => apiClient.get('/places/local-time', { params });
