/** @import { Account, AccountUpdate } from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {() => Promise<Account>} */
export const getAccount = () => apiClient.get('/me');

/** @type {(body: AccountUpdate) => Promise<Account>} */
export const updateAccount = body => apiClient.patch('/me', body);
