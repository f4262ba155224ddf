/** The route of a push that needs no navigation: an incoming call covers whichever screen is open. */
export const CURRENT_SCREEN = {};

/**
 * Returns the `{ name, params }` that a push's `payload` opens in the profile `{ userId, role }`, or null when the push
 * is for another profile. A child may open a parent's alert about that child.
 */
export default function findNotificationRoute(payload, { userId, role }) {
  const { kind, recipientId, teacherId, studentId, targetId } = payload;
  if (userId !== recipientId && userId !== studentId) return null;
  if (kind === 'message') return { name: 'Thread', params: { teacherId, studentId } };
  if (kind === 'liveLesson') return CURRENT_SCREEN;

  const params = { assignmentId: targetId };
  if (role === 'teacher') return { name: 'AttemptReview', params };
  const isCallToPractice = role === 'student' && (kind === 'newAssignment' || kind === 'dueTomorrow');
  return { name: isCallToPractice ? 'Practice' : 'AssignmentProgress', params };
}
