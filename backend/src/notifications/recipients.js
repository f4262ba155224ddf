import { listNotificationKinds } from '@etudio/domain';
import { readRecords, readUser } from '../core/firestoreRecords.js';
import { readDevices } from './deviceTokens.js';

/** Returns the teacher, the parents and the student, in that order, each as `{ id, role, name }`; none without a link. */
export async function readParticipants({ db }, { teacherId, studentId }) {
  const links = await readRecords(db.collection('links').where('studentId', '==', studentId));
  const teacherLink = links.find((link) => link.teacherId === teacherId);
  if (!teacherLink) return [];
  const parentLinks = links.filter((link) => link.kind === 'parent');
  return [
    { id: teacherId, role: 'teacher', name: teacherLink.teacherName },
    ...parentLinks.map((link) => ({ id: link.parentId, role: 'parent', name: link.parentName })),
    { id: studentId, role: 'student', name: teacherLink.studentName },
  ];
}

async function readDestinations(context, recipient, kind) {
  const [user, devices] = await Promise.all([readUser(context.db, recipient.id), readDevices(context, recipient.id)]);
  if (!user) return [];
  const isMuted = user.preferences.mutedNotificationKinds.includes(kind);
  return devices.map(({ token, platform }) => ({ token, platform, recipient, isMuted }));
}

/**
 * Returns one `{ token, platform, recipient }` for each phone to alert. A phone with several profiles belongs to the
 * first of them in `participants`, so the family phone follows the parent's settings.
 */
export async function listDestinations(context, participants, { kind, actorId }) {
  const recipients = participants.filter(({ role }) => listNotificationKinds(role).includes(kind));
  const destinations = await Promise.all(recipients.map((recipient) => readDestinations(context, recipient, kind)));
  const destinationsByToken = new Map();
  for (const destination of destinations.flat()) {
    if (!destinationsByToken.has(destination.token)) destinationsByToken.set(destination.token, destination);
  }
  return [...destinationsByToken.values()].filter(({ recipient, isMuted }) => !isMuted && recipient.id !== actorId);
}
