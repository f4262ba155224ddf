import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    setOnline: (state, { payload }) => ({ isOnline: payload }),
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { setOnline } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
export default connectionSlice;
