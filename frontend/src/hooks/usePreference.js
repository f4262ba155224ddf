import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectPreference, setPreference } from '../store/preferencesSlice';

/** Like useState, for a JSON value that is kept on this phone for the open profile. */
export default function usePreference(key, defaultValue) {
  const dispatch = useDispatch();
  const storedValue = useSelector((state) => selectPreference(state, key));
  const setValue = useCallback((value) => dispatch(setPreference({ key, value })), [dispatch, key]);
  return [storedValue ?? defaultValue, setValue];
}
