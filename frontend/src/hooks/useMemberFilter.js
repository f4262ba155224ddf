import useChildLinks from './accounts/useChildLinks';
import useSession from './useSession';

/**
 * Returns `{ data, error, retry }`, where `data` is the query filter for documents about the viewer's students: all of a
 * teacher's, all children of a parent, or the student alone. It is null for a parent without children.
 */
export default function useMemberFilter() {
  const { userId, role } = useSession();
  const children = useChildLinks();

  if (role === 'teacher') return { ...children, data: ['teacherId', '==', userId] };
  if (role === 'student') return { ...children, data: ['studentId', '==', userId] };
  if (!children.data) return children;
  const studentIds = children.data.map((link) => link.studentId);
  return { ...children, data: studentIds.length > 0 ? ['studentId', 'in', studentIds] : null };
}
