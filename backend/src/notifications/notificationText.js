// Each entry takes the names and the piece's title, and returns the title with a body for each role.
const TEXT_BUILDERS_BY_KIND = {
  liveLesson: ({ teacher, student }) => ({
    title: 'Live lesson',
    student: `${teacher} is calling. Tap to join.`,
    parent: `${teacher} is calling ${student}. Tap to hand over the phone.`,
  }),
  newAssignment: ({ teacher, student, piece }) => ({
    title: 'New homework',
    student: `${teacher} assigned you “${piece}”.`,
    parent: `${teacher} assigned “${piece}” to ${student}.`,
  }),
  dueTomorrow: ({ student, piece }) => ({
    title: 'Due tomorrow',
    student: `There's still time to practice “${piece}”.`,
    parent: `${student} still has time to practice “${piece}”.`,
  }),
  comment: ({ teacher, student, piece }) => ({
    title: 'New comment',
    student: `${teacher} commented on “${piece}”.`,
    parent: `${teacher} left ${student} a comment on “${piece}”.`,
  }),
  message: ({ actor, student, isFromStudent }) => {
    const adultBody = isFromStudent ? `${student} sent a message.` : `${actor} sent a message about ${student}.`;
    return { title: 'New message', student: `${actor} sent you a message.`, parent: adultBody, teacher: adultBody };
  },
  goalMet: ({ student, piece }) => ({
    title: 'Goal met',
    parent: `${student} met the goal for “${piece}”. Have a listen!`,
    teacher: `${student} met the goal for “${piece}”. It's ready to review.`,
  }),
};

/** Returns the `{ title, body }` of `event` for a recipient with `role`. */
export function buildNotificationText(event, participants, role) {
  const findName = (userId) => participants.find(({ id }) => id === userId)?.name;
  const texts = TEXT_BUILDERS_BY_KIND[event.kind]({
    teacher: findName(event.teacherId),
    student: findName(event.studentId),
    actor: findName(event.actorId) ?? 'Someone',
    isFromStudent: event.actorId === event.studentId,
    piece: event.title,
  });
  return { title: texts.title, body: texts[role] };
}
