import { queryComments } from '../../api/commentService';
import useLiveQuery from '../useLiveQuery';
import useQueuedWrites from '../useQueuedWrites';
import useSession from '../useSession';

/** Returns the comments on an assignment, newest first. One that is still on this phone has a `queueState`. */
export default function useComments({ id: assignmentId, studentId }) {
  const sentComments = useLiveQuery(queryComments(useSession(), { studentId, assignmentId })).data ?? [];
  const queuedComments = useQueuedWrites('comment')
    .map(({ id, payload, state, createdAt }) => ({ ...payload, id, createdAt, queueState: state }))
    .filter((comment) => comment.assignmentId === assignmentId && !sentComments.some(({ id }) => id === comment.id));
  return [...queuedComments.reverse(), ...sentComments];
}
