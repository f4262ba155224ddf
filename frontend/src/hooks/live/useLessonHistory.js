import { isSessionOpen } from '@etudio/domain';
import { queryLessonHistory } from '../../api/liveSessionService';
import usePagedQuery from '../usePagedQuery';
import useSession from '../useSession';

/** Returns the paged query of a student's ended and missed sessions, newest first. */
export default function useLessonHistory(studentId) {
  const history = usePagedQuery(queryLessonHistory(useSession(), studentId));
  return { ...history, data: history.data?.filter((session) => !isSessionOpen(session)) };
}
