/** @import { NotificationPage, NotificationSettings, NotificationSettingsRequest, PushMessageList, PushTokenRequest, ReminderList, UnreadNotificationCount } from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {(params: {cursor: string | null}) => Promise<NotificationPage>} */
export const listNotifications = params => apiClient.get('/notifications', { params });

/** @type {() => Promise<UnreadNotificationCount>} */
export const countUnreadNotifications = () => apiClient.get('/notifications/unread-count');

/** @type {() => Promise<PushMessageList>} */
export const listRecentAlerts = () => apiClient.get('/notifications/recent-alerts');

/** @type {() => Promise<void>} */
export const markAllNotificationsRead = () => apiClient.post('/notifications/read');

/** @type {(notificationId: string) => Promise<void>} */
export const markNotificationRead = notificationId =>
  apiClient.post(`/notifications/${notificationId}/read`);

/** @type {(sessionId: string) => Promise<void>} */
export const markSessionNotificationsRead = sessionId =>
  apiClient.post(`/sessions/${sessionId}/notifications/read`);

/** @type {() => Promise<NotificationSettings>} */
export const getNotificationSettings = () => apiClient.get('/me/notification-settings');

/** @type {(body: NotificationSettingsRequest) => Promise<NotificationSettings>} */
export const updateNotificationSettings = body =>
  apiClient.patch('/me/notification-settings', body);

/** @type {(body: PushTokenRequest) => Promise<void>} */
export const setPushToken = body => apiClient.put('/me/push-token', body);

/** @type {() => Promise<ReminderList>} */
export const listReminders = () => apiClient.get('/me/reminders');
