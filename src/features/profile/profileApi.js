/** @import { Account, AccountUpdate, BlockedUserPage, ContactPage, ReportRequest, TeammatePage, UserProfile, WeeklyProgress } from '../../api/schema' */
import { apiClient } from '../../api/client';

const CONTACT_PAGE_SIZE = 50;

/** @type {() => Promise<Account>} */
export const getAccount = () => apiClient.get('/me');

/** @type {(body: AccountUpdate) => Promise<Account>} */
export const updateAccount = body => apiClient.patch('/me', body);

/** @type {(timeZone: string) => Promise<WeeklyProgress>} */
export const getWeeklyProgress = timeZone =>
  apiClient.get('/me/weekly-progress', { params: { timeZone } });

/** @type {(userId: string) => Promise<UserProfile>} */
export const getUserProfile = userId => apiClient.get(`/users/${userId}`);

/** @type {(cursor: ?string) => Promise<ContactPage>} */
export const listContacts = cursor =>
  apiClient.get('/me/contacts', { params: { cursor, limit: CONTACT_PAGE_SIZE } });

export const addContact = userId => apiClient.put(`/me/contacts/${userId}`);

export const removeContact = userId => apiClient.delete(`/me/contacts/${userId}`);

/** @type {(cursor: ?string) => Promise<TeammatePage>} */
export const listTeammates = cursor => apiClient.get('/me/teammates', { params: { cursor } });

/** @type {(cursor: ?string) => Promise<BlockedUserPage>} */
export const listBlockedUsers = cursor => apiClient.get('/me/blocks', { params: { cursor } });

export const blockUser = userId => apiClient.put(`/me/blocks/${userId}`);

export const unblockUser = userId => apiClient.delete(`/me/blocks/${userId}`);

/** @type {(body: ReportRequest) => Promise<void>} */
export const createReport = body => apiClient.post('/reports', body);
