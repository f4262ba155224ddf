const RECIPIENT_ROLES_BY_KIND = {
  liveLesson: ['student', 'parent'],
  newAssignment: ['student', 'parent'],
  dueTomorrow: ['student', 'parent'],
  comment: ['student', 'parent'],
  message: ['teacher', 'student', 'parent'],
  goalMet: ['teacher', 'parent'],
};

export const NOTIFICATION_KINDS = Object.keys(RECIPIENT_ROLES_BY_KIND);

/** Returns the kinds of notification that a user with `role` receives. */
export function listNotificationKinds(role) {
  return NOTIFICATION_KINDS.filter((kind) => RECIPIENT_ROLES_BY_KIND[kind].includes(role));
}
