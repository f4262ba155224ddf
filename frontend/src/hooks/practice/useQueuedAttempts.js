import { useMemo } from 'react';
import useQueuedWrites from '../useQueuedWrites';

function convertToAttempt({ id, payload, errorReason }) {
  return { ...payload.attempt, id, audioMediaId: id, state: 'uploading', refusalReason: errorReason };
}

/** Returns the recordings in the write queue as attempt records, with the `refusalReason` of any that was refused. */
export default function useQueuedAttempts() {
  const entries = useQueuedWrites('attempt');
  return useMemo(() => entries.map(convertToAttempt), [entries]);
}
