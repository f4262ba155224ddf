import { queryAttemptHistory } from '../../api/attemptService';
import useLiveQuery from '../useLiveQuery';
import useSession from '../useSession';
import useQueuedAttempts from './useQueuedAttempts';

const RECENT_ATTEMPT_COUNT = 5;

/** Returns the student's own last few attempts on a piece, sent or not, newest first. */
export default function usePieceAttempts({ assignment, contentId }) {
  const session = useSession();
  const assignmentId = assignment?.id ?? null;
  const history = queryAttemptHistory(session, { studentId: session.userId, assignmentId });
  const { data: sentAttempts = [] } = useLiveQuery({ ...history, maxCount: RECENT_ATTEMPT_COUNT });
  return [...useQueuedAttempts(), ...sentAttempts]
    .filter((attempt) => attempt.assignmentId === assignmentId && attempt.contentId === contentId)
    .sort((first, second) => second.recordedAt - first.recordedAt);
}
