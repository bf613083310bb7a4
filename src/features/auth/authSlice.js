import { createSlice } from '@reduxjs/toolkit';

export const authSlice = createSlice({
  name: 'auth',
  initialState: { userId: null },
  reducers: {
    signedIn: (state, { payload: userId }) => ({ userId }),
    signedOut: () => ({ userId: null }),
  },
  selectors: { selectUserId: state => state.userId },
});

export const { signedIn, signedOut } = authSlice.actions;
export const { selectUserId } = authSlice.selectors;
