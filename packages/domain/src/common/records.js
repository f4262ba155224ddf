function convertTimestamps(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toMillis === 'function') return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, convertTimestamps(field)]));
}

/**
 * Converts a document snapshot of either Firestore SDK to `{ id, ...fields }` with timestamps as epoch milliseconds.
 * Returns null when the document does not exist.
 */
export function convertToRecord(snapshot) {
  const fields = snapshot.data();
  return fields ? { id: snapshot.id, ...convertTimestamps(fields) } : null;
}

export function getTeacherLinkId(teacherId, studentId) {
  return `teacher_${teacherId}_${studentId}`;
}

export function getParentLinkId(parentId, studentId) {
  return `parent_${parentId}_${studentId}`;
}
