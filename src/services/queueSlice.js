import { createSlice } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

/**
 * @typedef {object} QueueEntry A write that the server has not confirmed.
 * @property {string} id The client id, which every attempt reuses.
 * @property {string} type The key of its `QueueHandler`.
 * @property {string} targetId The id of the session or conversation.
 * @property {object} payload
 * @property {string} createdAt
 * @property {string | null} errorCode Set after a final failure.
 */

function prepareEntry({ id = uuid.v4(), ...fields }) {
  const createdAt = new Date().toISOString();
  return { payload: { id, ...fields, createdAt, errorCode: null } };
}

/** Entries with the same key are sent in order. Other keys do not wait for them. */
export const getPartitionKey = entry => `${entry.type}:${entry.targetId}`;

export const queueSlice = createSlice({
  name: 'queue',
  /** @type {QueueEntry[]} */
  initialState: [],
  reducers: {
    /** Appends an entry. An existing entry keeps its id and moves to the end for a new attempt. */
    entryQueued: {
      prepare: prepareEntry,
      reducer: (entries, { payload }) => [
        ...entries.filter(({ id }) => id !== payload.id),
        payload,
      ],
    },
    /** Appends an entry that supersedes the others of its partition. */
    partitionReplaced: {
      prepare: prepareEntry,
      reducer: (entries, { payload }) => [
        ...entries.filter(entry => getPartitionKey(entry) !== getPartitionKey(payload)),
        payload,
      ],
    },
    entryUpdated: (entries, { payload: changes }) =>
      entries.map(entry => (entry.id === changes.id ? { ...entry, ...changes } : entry)),
    entryRemoved: (entries, { payload: id }) => entries.filter(entry => entry.id !== id),
    targetDropped: (entries, { payload: id }) => entries.filter(entry => entry.targetId !== id),
  },
  selectors: {
    selectPendingEntries: entries => entries.filter(entry => !entry.errorCode),
    selectPartition: (entries, target) =>
      entries.filter(entry => getPartitionKey(entry) === getPartitionKey(target)),
  },
});

export const { entryQueued, entryRemoved, entryUpdated, partitionReplaced, targetDropped } =
  queueSlice.actions;
export const { selectPartition, selectPendingEntries } = queueSlice.selectors;
