/** @import { AccountExport } from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {() => Promise<AccountExport>} */
export const exportAccount = () => apiClient.get('/me/export');

export const deleteAccount = () => apiClient.delete('/me');
