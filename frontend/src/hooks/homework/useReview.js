import { MAX_COMMENT_LENGTH } from '@etudio/domain';
import { useRef, useState } from 'react';
import useAsyncAction from '../useAsyncAction';
import usePreference from '../usePreference';
import useQueuedWrites from '../useQueuedWrites';
import useSession from '../useSession';

/** A teacher's comment draft and review of one assignment. Both go through the write queue, so they work offline. */
export default function useReview({ assignment, attemptId, onReviewed }) {
  const { userId, writeQueue } = useSession();
  const { id: assignmentId, studentId } = assignment;
  const [draft, setDraft] = usePreference(`commentDraft/${assignmentId}`, '');
  const [pinnedTimeSec, setPinnedTimeSec] = useState(null);
  const positionRef = useRef(0);
  const isReviewQueued = useQueuedWrites('review').some((entry) => entry.payload.assignmentId === assignmentId);
  const text = draft.trim();

  async function queueComment() {
    const payload = {
      assignmentId,
      attemptId,
      teacherId: userId,
      studentId,
      authorId: userId,
      text,
      timeSec: pinnedTimeSec,
    };
    await writeQueue.enqueue({ kind: 'comment', payload, orderKey: assignmentId });
    setDraft('');
    setPinnedTimeSec(null);
  }

  const commenting = useAsyncAction(queueComment);
  const reviewing = useAsyncAction(async () => {
    if (text) await queueComment();
    await writeQueue.enqueue({ kind: 'review', payload: { assignmentId }, orderKey: assignmentId });
    onReviewed();
  });

  return {
    draft,
    setDraft,
    hasComment: text.length > 0,
    isTooLong: text.length > MAX_COMMENT_LENGTH,
    positionRef,
    pinnedTimeSec,
    togglePin: () => setPinnedTimeSec(pinnedTimeSec === null ? Math.floor(positionRef.current) : null),
    canMarkReviewed: assignment.open && !isReviewQueued,
    sendComment: commenting.run,
    markReviewed: reviewing.run,
  };
}
