import { createSlice } from '@reduxjs/toolkit';

export const notificationSlice = createSlice({
  name: 'notification',
  initialState: { hasRequestedPermission: false },
  reducers: {},
});
