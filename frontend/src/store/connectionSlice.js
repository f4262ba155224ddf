import { createSlice } from '@reduxjs/toolkit';

/** A phone can be on a network that does not reach the server, as behind a captive portal. Both count as offline. */
const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isConnected: true, isReachable: true },
  reducers: {
    setConnected: (state, { payload }) => ({ isConnected: payload, isReachable: true }),
    setReachable: (state, { payload }) => ({ ...state, isReachable: payload }),
  },
  selectors: {
    selectIsConnected: (state) => state.isConnected,
    selectIsOnline: (state) => state.isConnected && state.isReachable,
  },
});

export const { setConnected, setReachable } = connectionSlice.actions;
export const { selectIsConnected, selectIsOnline } = connectionSlice.selectors;
export default connectionSlice;
