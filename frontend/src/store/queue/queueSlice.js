import { createSlice } from '@reduxjs/toolkit';

/**
 * Writes that the server has not confirmed, oldest first. An entry is
 * `{ id, kind, payload, orderKey, state: 'waiting' | 'refused', errorReason, failureCount, createdAt }`.
 */
const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    addEntry: (entries, { payload }) => [...entries, payload],
    updateEntry: (entries, { payload }) =>
      entries.map((entry) => (entry.id === payload.id ? { ...entry, ...payload } : entry)),
    removeEntry: (entries, { payload: id }) => entries.filter((entry) => entry.id !== id),
  },
  selectors: { selectQueueEntries: (entries) => entries },
});

export const { addEntry, updateEntry, removeEntry } = queueSlice.actions;
export const { selectQueueEntries } = queueSlice.selectors;
export default queueSlice;
