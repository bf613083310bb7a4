import { createSlice } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

const EMPTY_DRAFT = {
  id: null,
  sport: '',
  slots: [],
  spot: null,
  maxPlayers: null,
  visibility: 'private',
};

/** The session being created. It is kept until creation, so leaving a step loses nothing. */
export const sessionDraftSlice = createSlice({
  name: 'sessionDraft',
  initialState: { draft: EMPTY_DRAFT },
  reducers: {
    draftChanged: {
      // A retry of an unchanged draft keeps its id, so the server creates it once.
      prepare: changes => ({ payload: { ...changes, id: uuid.v4() } }),
      reducer(state, { payload: changes }) {
        Object.assign(state.draft, changes);
      },
    },
    draftSubmitted: () => ({ draft: EMPTY_DRAFT }),
  },
  selectors: {
    selectDraft: state => state.draft,
  },
});

export const { draftChanged, draftSubmitted } = sessionDraftSlice.actions;
export const { selectDraft } = sessionDraftSlice.selectors;
