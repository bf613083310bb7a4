import { createSlice } from '@reduxjs/toolkit';

const initialState = { userId: null, suggestedName: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (state, { payload: userId }) => ({ ...state, userId }),
    signedOut: () => initialState,
    nameSuggested: (state, { payload: suggestedName }) => ({ ...state, suggestedName }),
  },
  selectors: {
    selectUserId: state => state.userId,
    /** The name that Apple or Google supplied, for profile setup. */
    selectSuggestedName: state => state.suggestedName ?? '',
  },
});

export const { signedIn, signedOut, nameSuggested } = authSlice.actions;
export const { selectUserId, selectSuggestedName } = authSlice.selectors;
