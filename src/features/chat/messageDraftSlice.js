import { createSlice } from '@reduxjs/toolkit';

import { targetDropped } from '../../services/queueSlice';

/** The composer's unsent text by conversation id. */
export const messageDraftSlice = createSlice({
  name: 'messageDrafts',
  initialState: {},
  reducers: {
    messageDraftChanged(drafts, { payload: { conversationId, text } }) {
      if (text) {
        drafts[conversationId] = text;
      } else {
        delete drafts[conversationId];
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(targetDropped, (drafts, { payload: conversationId }) => {
      delete drafts[conversationId];
    }),
  selectors: { selectMessageDraft: (drafts, conversationId) => drafts[conversationId] ?? '' },
});

export const { messageDraftChanged } = messageDraftSlice.actions;
export const { selectMessageDraft } = messageDraftSlice.selectors;
