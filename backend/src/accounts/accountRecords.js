import { DEFAULT_WEEKLY_GOAL_DAYS } from '@etudio/domain';

export function buildUserFields({ role, name, email = null, birthDate = null, timeZone }, now) {
  return {
    role,
    name,
    email,
    birthDate,
    timeZone,
    preferences: { mutedNotificationKinds: [] },
    createdAt: new Date(now),
  };
}

export function buildTeacherLinkFields({ teacher, student, parents, instrument }, now) {
  return {
    kind: 'teacher',
    teacherId: teacher.id,
    studentId: student.id,
    teacherName: teacher.name,
    studentName: student.name,
    studentTimeZone: student.timeZone,
    parentNames: Object.fromEntries(parents.map((parent) => [parent.id, parent.name])),
    isChild: student.email === null,
    instrument,
    active: true,
    weeklyGoalDays: DEFAULT_WEEKLY_GOAL_DAYS,
    lastPracticedAt: null,
    createdAt: new Date(now),
  };
}

export function buildParentLinkFields({ parent, student }, now) {
  return {
    kind: 'parent',
    parentId: parent.id,
    studentId: student.id,
    parentName: parent.name,
    studentName: student.name,
    studentTimeZone: student.timeZone,
    consentAt: new Date(now),
    createdAt: new Date(now),
  };
}
