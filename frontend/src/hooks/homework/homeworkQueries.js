import { queryAssignment, queryOpenAssignments, queryPastAssignments } from '../../api/assignmentService';
import { queryAttempt, queryRecentAttempts } from '../../api/attemptService';
import { queryStudentsOfTeacher, queryTeachersOfStudent } from '../../api/peopleService';
import useLiveQuery from '../useLiveQuery';
import usePagedQuery from '../usePagedQuery';
import useSession from '../useSession';

export function useAssignment(assignmentId) {
  return useLiveQuery(assignmentId && queryAssignment(assignmentId));
}

export function useAttempt(attemptId) {
  return useLiveQuery(attemptId && queryAttempt(attemptId));
}

export function useOpenAssignments(studentId) {
  const session = useSession();
  return useLiveQuery(studentId && queryOpenAssignments(session, studentId));
}

export function usePastAssignments(studentId) {
  const session = useSession();
  return usePagedQuery(studentId && queryPastAssignments(session, studentId));
}

export function useRecentAttempts(studentId) {
  return useLiveQuery(queryRecentAttempts(useSession(), studentId));
}

export function useStudentLinks() {
  return useLiveQuery(queryStudentsOfTeacher(useSession().userId));
}

export function useTeacherLinks(studentId) {
  return useLiveQuery(queryTeachersOfStudent(studentId));
}
