const MAX_PREVIEW_LENGTH = 140;

export function getThreadId({ teacherId, studentId }) {
  return `${teacherId}_${studentId}`;
}

/** Returns `{ id, name, role }` for everyone in the thread of a teacher `link`. */
export function listThreadMembers(link) {
  return [
    { id: link.teacherId, name: link.teacherName, role: 'teacher' },
    { id: link.studentId, name: link.studentName, role: 'student' },
    ...Object.entries(link.parentNames).map(([id, name]) => ({ id, name, role: 'parent' })),
  ];
}

export function isUnreadBy(message, userId) {
  return message.senderId !== userId && !message.readBy.includes(userId);
}

/** Returns the start of `text` on one line. It cuts between code points, so no surrogate pair is split. */
export function createMessagePreview(text) {
  return [...text.trim().replace(/\s+/g, ' ')].slice(0, MAX_PREVIEW_LENGTH).join('');
}
