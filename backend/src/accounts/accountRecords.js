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

/** Records which parent agreed to share a child's work with a teacher. `consentParentId` is null for an adult. */
export function buildConsentFields(consentParentId, now) {
  return { consentParentId, consentAt: consentParentId && new Date(now) };
}

export function buildTeacherLinkFields({ teacher, student, parents, instrument, consentParentId = null }, now) {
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
    ...buildConsentFields(consentParentId, now),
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
