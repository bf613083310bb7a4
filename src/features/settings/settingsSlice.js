import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { appearance: 'system' },
  reducers: {
    appearanceChanged(state, { payload: appearance }) {
      state.appearance = appearance;
    },
  },
  selectors: { selectAppearance: state => state.appearance },
});

export const { appearanceChanged } = settingsSlice.actions;
export const { selectAppearance } = settingsSlice.selectors;
