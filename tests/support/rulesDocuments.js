import { serverTimestamp } from 'firebase/firestore';

export const PAIR = { teacherId: 'teacher', studentId: 'student' };

/** The documents that the rules look up: `student` has two teachers and one parent. */
export const STUDIO_DOCUMENTS = {
  'links/teacher_teacher_student': { kind: 'teacher', ...PAIR, active: true },
  'links/teacher_otherTeacher_student': { kind: 'teacher', ...PAIR, teacherId: 'otherTeacher', active: true },
  'links/parent_parent_student': { kind: 'parent', parentId: 'parent', studentId: 'student' },
  'links/parent_unrelatedParent_unrelatedStudent': {
    kind: 'parent',
    parentId: 'unrelatedParent',
    studentId: 'unrelatedStudent',
  },
  'assignments/assignment-1': { ...PAIR, contentId: 'upload-1' },
  'content/piece-1': { source: 'publisher', ownerId: null },
  'content/upload-1': { source: 'upload', ownerId: 'teacher' },
  'liveSessions/session-1': { ...PAIR, state: 'active' },
};

export const USER_FIELDS = {
  role: 'student',
  name: 'Mia',
  email: null,
  birthDate: '2016-05-04',
  timeZone: 'Europe/Berlin',
  preferences: { mutedNotificationKinds: [] },
};

export const UPLOAD_FIELDS = {
  source: 'upload',
  ownerId: 'teacher',
  sharedWithIds: [],
  title: 'Etude',
  instrument: 'violin',
  level: null,
  bpm: null,
  processing: 'failed',
};

export function buildAttemptFields(attemptId, fields) {
  return {
    ...PAIR,
    assignmentId: 'assignment-1',
    contentId: 'upload-1',
    audioMediaId: attemptId,
    durationSec: 30,
    tempoPct: 70,
    barRange: null,
    timeRange: null,
    recordedAt: new Date(),
    createdAt: serverTimestamp(),
    state: 'uploading',
    ...fields,
  };
}

export function buildCommentFields(fields) {
  return {
    ...PAIR,
    assignmentId: 'assignment-1',
    attemptId: null,
    authorId: 'teacher',
    text: 'Lovely tone',
    timeSec: null,
    createdAt: serverTimestamp(),
    ...fields,
  };
}

export function buildMessageFields(fields) {
  return { ...PAIR, senderId: 'parent', text: 'Hello', sentAt: serverTimestamp(), readBy: [], ...fields };
}

export function buildSignalingFields(fields) {
  return { senderId: 'teacher', payload: '{}', sentAt: serverTimestamp(), ...fields };
}
