import { sendNotification } from '../notifications/sendNotification.js';

/** Alerts the people of `assignment`, except `actorId`, who caused the event. */
export function sendAssignmentNotification(context, kind, assignment, actorId) {
  const { id, teacherId, studentId, content } = assignment;
  return sendNotification(context, { kind, teacherId, studentId, actorId, targetId: id, title: content.title });
}
