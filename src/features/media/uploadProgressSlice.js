import { createSlice } from '@reduxjs/toolkit';

/** The uploaded fraction of each queue entry whose upload is in flight. It is not persisted. */
export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState: {},
  reducers: {
    uploadProgressed(state, { payload: { id, progress } }) {
      state[id] = progress;
    },
    uploadEnded(state, { payload: id }) {
      delete state[id];
    },
  },
  selectors: { selectUploadProgress: (state, id) => state[id] },
});

export const { uploadEnded, uploadProgressed } = uploadProgressSlice.actions;
export const { selectUploadProgress } = uploadProgressSlice.selectors;
