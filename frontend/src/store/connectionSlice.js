import { createSlice } from '@reduxjs/toolkit';

/** A phone can have a network link that does not reach the server, as behind a captive portal. Both count as offline. */
const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasLink: true, isReachable: true },
  reducers: {
    setOnline: (state, { payload }) => ({ hasLink: payload, isReachable: true }),
    setReachable: (state, { payload }) => ({ ...state, isReachable: payload }),
  },
  selectors: {
    selectHasLink: (state) => state.hasLink,
    selectIsOnline: (state) => state.hasLink && state.isReachable,
  },
});

export const { setOnline, setReachable } = connectionSlice.actions;
export const { selectHasLink, selectIsOnline } = connectionSlice.selectors;
export default connectionSlice;
