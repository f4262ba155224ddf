import { canRetryScoring } from '@etudio/domain';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connectionSlice';
import { useAttempt } from '../homework/homeworkQueries';
import useQueuedWrites from '../useQueuedWrites';
import useSession from '../useSession';
import useQueuedAttempts from './useQueuedAttempts';

function getDisplayState(attempt, { isQueued, isRetryQueued, isOnline }) {
  if (attempt.refusalReason) return 'refused';
  if (isQueued) return isOnline ? 'uploading' : 'offline';
  if (attempt.state === 'scoring' || isRetryQueued) return isOnline ? 'scoring' : 'scoringOffline';
  return attempt.state === 'uploading' ? 'remoteUpload' : attempt.state;
}

/**
 * Follows an attempt from the write queue to its result. Returns its `query`, its `displayState` (`scored`, `failed` or
 * a key of `attemptStates` in the locale file), and `retry`, which is null unless trying again can help.
 */
export default function useAttemptResult(attemptId) {
  const { role, writeQueue } = useSession();
  const isOnline = useSelector(selectIsOnline);
  const queuedAttempt = useQueuedAttempts().find(({ id }) => id === attemptId);
  const isRetryQueued = useQueuedWrites('attemptRetry').some(
    ({ payload, state }) => payload.attemptId === attemptId && state === 'waiting',
  );
  // The rules deny reading a document that does not exist, so the listener starts once the queue has sent it.
  const query = useAttempt(queuedAttempt ? null : attemptId);
  // This covers the time from then until the listener reports that scoring has started.
  const [sentAttempt] = useState(queuedAttempt && { ...queuedAttempt, state: 'scoring', refusalReason: null });
  const isListenerBehind = sentAttempt && !query.error && (query.data?.state ?? 'uploading') === 'uploading';
  const attempt = queuedAttempt ?? (isListenerBehind ? sentAttempt : query.data);

  function chooseRetry() {
    if (role !== 'student' || !attempt || isRetryQueued) return null;
    if (attempt.refusalReason) return () => writeQueue.retryEntry(attemptId);
    return canRetryScoring(attempt) ? () => writeQueue.enqueue({ kind: 'attemptRetry', payload: { attemptId } }) : null;
  }

  return {
    query: { ...query, data: attempt },
    displayState: attempt && getDisplayState(attempt, { isQueued: Boolean(queuedAttempt), isRetryQueued, isOnline }),
    retry: chooseRetry(),
  };
}
