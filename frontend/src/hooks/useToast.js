import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../store/toastSlice';

/** Returns a function that shows a short confirmation, which outlasts the current screen. */
export default function useToast() {
  const dispatch = useDispatch();
  return useCallback((message) => dispatch(showToast(message)), [dispatch]);
}
