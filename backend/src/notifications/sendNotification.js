import { RING_TIMEOUT_MS } from '@etudio/domain';
import { error as logError } from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { deleteUnregisteredToken } from './deviceTokens.js';
import { buildNotificationText } from './notificationText.js';
import { listDestinations, readParticipants } from './recipients.js';

const SEND_TIMEOUT_MS = 4000;

// How long the push service keeps a push for a phone that is off. A call matters only while it rings, and a reminder
// goes out as late as 21:00, three hours before "tomorrow" stops being true.
const TTL_SEC_BY_KIND = { liveLesson: RING_TIMEOUT_MS / 1000, dueTomorrow: 3 * 60 * 60 };
const DEFAULT_TTL_SEC = 3 * 24 * 60 * 60;

function buildPush(event, participants, { token, recipient }) {
  const { kind, teacherId, studentId, targetId = null } = event;
  return {
    token,
    ...buildNotificationText(event, participants, recipient.role),
    payload: { kind, recipientId: recipient.id, teacherId, studentId, targetId },
    // A push replaces an earlier one with the same key, so a conversation is one entry on the lock screen.
    collapseKey: [kind, teacherId, studentId, targetId].join('/'),
    ttlSec: TTL_SEC_BY_KIND[kind] ?? DEFAULT_TTL_SEC,
  };
}

async function deliverPush(context, platform, push) {
  try {
    if (!context.pushSenders[platform]) throw new Error(`pushSenders.${platform} is not configured`);
    const result = await context.pushSenders[platform].sendPush(push);
    if (result === 'unregistered') await deleteUnregisteredToken(context, push.token);
  } catch (error) {
    logError(`${platform} push to user ${push.payload.recipientId} failed: ${error.message}`);
  }
}

async function deliverNotification(context, event) {
  const participants = await readParticipants(context, event);
  const destinations = await listDestinations(context, participants, event);
  await Promise.all(
    destinations.map((destination) =>
      deliverPush(context, destination.platform, buildPush(event, participants, destination)),
    ),
  );
}

/**
 * Alerts the people whom `event`, `{ kind, teacherId, studentId, actorId?, targetId?, title? }`, concerns. `actorId`
 * caused it and is not alerted; `targetId` is the assignment or live session; `title` is the piece's.
 * Never rejects, and resolves within SEND_TIMEOUT_MS, so a push cannot fail the action that it reports.
 */
export async function sendNotification(context, event) {
  try {
    await pTimeout(deliverNotification(context, event), { milliseconds: SEND_TIMEOUT_MS });
  } catch (error) {
    logError(`${event.kind} notification about student ${event.studentId} failed: ${error.message}`);
  }
}
