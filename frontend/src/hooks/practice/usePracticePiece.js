import { LIBRARY_PRACTICE_GOAL } from '@etudio/domain';
import { useAssignment } from '../homework/homeworkQueries';
import useContent from '../library/useContent';

const createAssignedPiece = (assignment) => ({
  assignment,
  content: assignment.content,
  contentId: assignment.contentId,
  goal: assignment,
});

const createLibraryPiece = (content) => ({
  assignment: null,
  content,
  contentId: content.id,
  goal: LIBRARY_PRACTICE_GOAL,
});

/** Returns the query of `{ assignment, content, contentId, goal }`, for an assignment or else a library piece. */
export default function usePracticePiece({ assignmentId, contentId }) {
  const assignmentQuery = useAssignment(assignmentId);
  const contentQuery = useContent(assignmentId ? null : contentId);
  if (assignmentId)
    return { ...assignmentQuery, data: assignmentQuery.data && createAssignedPiece(assignmentQuery.data) };
  return { ...contentQuery, data: contentQuery.data && createLibraryPiece(contentQuery.data) };
}
