import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectQueueEntries } from '../store/queue/queueSlice';

/** Returns the write queue's entries of one `kind`, oldest first. */
export default function useQueuedWrites(kind) {
  const entries = useSelector(selectQueueEntries);
  return useMemo(() => entries.filter((entry) => entry.kind === kind), [entries, kind]);
}
