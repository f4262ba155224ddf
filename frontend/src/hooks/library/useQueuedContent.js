import { useCallback, useMemo } from 'react';
import useQueuedWrites from '../useQueuedWrites';
import useSession from '../useSession';

function convertEntryToContent({ id, payload, state, errorReason, createdAt }, ownerId) {
  const processing = state === 'refused' ? 'refused' : 'queued';
  return {
    ...payload,
    id,
    ownerId,
    source: 'audioOnly',
    isUnsent: true,
    processing,
    failureReason: errorReason,
    createdAt,
  };
}

/**
 * Returns the library changes that wait in the write queue. `queuedContents` are recordings as content records with
 * `isUnsent`, whose `processing` is `queued` or `refused`; `applyQueuedEdit(content)` adds a record's latest edit.
 */
export default function useQueuedContent() {
  const { userId } = useSession();
  const recordingEntries = useQueuedWrites('content');
  const editEntries = useQueuedWrites('contentUpdate');

  const queuedContents = useMemo(
    () => recordingEntries.map((entry) => convertEntryToContent(entry, userId)),
    [recordingEntries, userId],
  );
  const applyQueuedEdit = useCallback(
    (content) => {
      const edit = editEntries.findLast(
        ({ state, payload }) => state === 'waiting' && payload.contentId === content.id,
      );
      return edit ? { ...content, ...edit.payload } : content;
    },
    [editEntries],
  );
  return { queuedContents, applyQueuedEdit };
}
