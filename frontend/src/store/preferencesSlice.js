import { createSlice } from '@reduxjs/toolkit';

// Some keys name an assignment, so the least recently set ones are dropped.
const MAX_PREFERENCE_COUNT = 500;

/** Choices that belong to one profile on this phone, by key. */
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    setPreference(state, { payload: { key, value } }) {
      const otherEntries = Object.entries(state).filter(([otherKey]) => otherKey !== key);
      return Object.fromEntries([...otherEntries, [key, value]].slice(-MAX_PREFERENCE_COUNT));
    },
  },
  selectors: { selectPreference: (state, key) => state[key] },
});

export const { setPreference } = preferencesSlice.actions;
export const { selectPreference } = preferencesSlice.selectors;
export default preferencesSlice;
