import { useMemo, useState } from 'react';
import useQueuedWrites from '../useQueuedWrites';

function excludeById(entries, excludedRecords) {
  return entries.filter((entry) => !excludedRecords?.some(({ id }) => id === entry.id));
}

/**
 * Returns the queue entries of a thread that `messages` does not hold yet, oldest first. The server acknowledges a write
 * before the listener reports it, so an acknowledged entry is kept for that interval, or its bubble would blink.
 */
export default function useUnsentMessages(threadId, messages) {
  const entries = useQueuedWrites('message');
  const [previous, setPrevious] = useState({ entries, messages, acknowledgedEntries: [] });

  if (previous.entries !== entries || previous.messages !== messages) {
    // A refused entry leaves the queue only when the user deletes it.
    const sentEntries = excludeById(previous.entries, entries).filter(({ state }) => state !== 'refused');
    const acknowledgedEntries = excludeById([...previous.acknowledgedEntries, ...sentEntries], messages);
    setPrevious({ entries, messages, acknowledgedEntries });
  }

  return useMemo(() => {
    const threadEntries = [...previous.acknowledgedEntries, ...entries].filter(({ orderKey }) => orderKey === threadId);
    return excludeById(threadEntries, messages);
  }, [entries, messages, previous.acknowledgedEntries, threadId]);
}
