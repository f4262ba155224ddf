import { createSlice } from '@reduxjs/toolkit';

const toastSlice = createSlice({
  name: 'toast',
  initialState: { message: null },
  reducers: {
    showToast: (state, { payload }) => ({ message: payload }),
    hideToast: () => ({ message: null }),
  },
  selectors: { selectToastMessage: (state) => state.message },
});

export const { showToast, hideToast } = toastSlice.actions;
export const { selectToastMessage } = toastSlice.selectors;
export default toastSlice;
