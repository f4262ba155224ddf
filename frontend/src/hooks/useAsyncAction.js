import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { selectIsOnline } from '../store/connectionSlice';
import { createAppError, getErrorReason } from '../utils/errors';

/**
 * Wraps an async `action` as `{ run, isPending, error, clearError }`. `run` never rejects, and does nothing while an
 * earlier run is pending, so a button cannot submit twice.
 */
export default function useAsyncAction(action) {
  const store = useStore();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  function classifyError(caughtError) {
    // The Functions SDK reports a network failure as `internal`.
    const isOffline = getErrorReason(caughtError) === 'unknown' && !selectIsOnline(store.getState());
    return isOffline ? createAppError('offline', caughtError.message) : caughtError;
  }

  async function runAction(...parameters) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...parameters);
    } catch (caughtError) {
      setError(classifyError(caughtError));
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { run: runAction, isPending, error, clearError: () => setError(null) };
}
