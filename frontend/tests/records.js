import { millisecondsInDay } from 'date-fns/constants';

// One small studio, as the records that queries return.
export const USER_IDS = { teacher: 'teacher-1', student: 'student-1', parent: 'parent-1' };

function buildUser(role, fields) {
  return {
    id: USER_IDS[role],
    role,
    birthDate: null,
    timeZone: 'UTC',
    preferences: { mutedNotificationKinds: [] },
    createdAt: 0,
    ...fields,
  };
}

export function buildTeacherLink(fields) {
  const { teacherId = USER_IDS.teacher, studentId = USER_IDS.student } = fields ?? {};
  return {
    id: `teacher_${teacherId}_${studentId}`,
    kind: 'teacher',
    teacherId,
    studentId,
    teacherName: 'Clara Novak',
    studentName: 'Mia Tanaka',
    studentTimeZone: 'UTC',
    parentNames: { [USER_IDS.parent]: 'Yuki Tanaka' },
    isChild: true,
    instrument: 'violin',
    active: true,
    weeklyGoalDays: 5,
    lastPracticedAt: null,
    createdAt: 0,
    ...fields,
  };
}

export function buildParentLink(fields) {
  const { studentId = USER_IDS.student } = fields ?? {};
  return {
    id: `parent_${USER_IDS.parent}_${studentId}`,
    kind: 'parent',
    parentId: USER_IDS.parent,
    studentId,
    parentName: 'Yuki Tanaka',
    studentName: 'Mia Tanaka',
    studentTimeZone: 'UTC',
    consentAt: 0,
    createdAt: 0,
    ...fields,
  };
}

export function buildSubscription(fields) {
  const teacherId = USER_IDS.teacher;
  return {
    id: teacherId,
    teacherId,
    plan: 'monthly',
    status: 'active',
    source: 'web',
    periodEnd: Date.now() + 20 * millisecondsInDay,
    ...fields,
  };
}

export const STUDIO_RECORDS = {
  users: [
    buildUser('teacher', { name: 'Clara Novak', email: 'clara@example.com' }),
    buildUser('student', { name: 'Mia Tanaka', email: null, birthDate: '2016-05-04' }),
    buildUser('parent', { name: 'Yuki Tanaka', email: 'yuki@example.com' }),
  ],
  links: [buildTeacherLink(), buildParentLink()],
  subscriptions: [buildSubscription()],
};
