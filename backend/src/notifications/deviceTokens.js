import { createHash } from 'node:crypto';
import { idSchema, ROLES } from '@etudio/domain';
import { z } from 'zod';
import { readRecords } from '../core/firestoreRecords.js';

const MAX_DEVICES_PER_USER = 10;

// An APNs token becomes part of a URL path.
const tokenSchema = z.string().regex(/^[\w:-]{32,1024}$/);

function getDeviceId(userId, token) {
  return `${userId}_${createHash('sha256').update(token).digest('hex')}`;
}

/** Reads the user's `{ id, userId, token, platform, registeredAt }` records, one for each phone. */
export function readDevices({ db }, userId) {
  return readRecords(db.collection('deviceTokens').where('userId', '==', userId));
}

async function deleteDevices({ db }, devices) {
  await Promise.all(devices.map(({ id }) => db.doc(`deviceTokens/${id}`).delete()));
}

export async function deleteDeviceTokens(context, userId) {
  await deleteDevices(context, await readDevices(context, userId));
}

/** Removes `token` from every profile that shares it. */
export async function deleteUnregisteredToken(context, token) {
  await deleteDevices(context, await readRecords(context.db.collection('deviceTokens').where('token', '==', token)));
}

export const registerDevice = {
  roles: ROLES,
  schema: z.object({ token: tokenSchema, platform: z.enum(['android', 'ios']) }),
  async handler(context, { caller, input: { token, platform } }) {
    const fields = { userId: caller.id, token, platform, registeredAt: new Date(context.getNow()) };
    await context.db.doc(`deviceTokens/${getDeviceId(caller.id, token)}`).set(fields);
    const devices = await readDevices(context, caller.id);
    const newestFirst = devices.toSorted((first, second) => second.registeredAt - first.registeredAt);
    await deleteDevices(context, newestFirst.slice(MAX_DEVICES_PER_USER));
  },
};

/** Public, because a phone that signed out offline has no credentials left. Only that phone knows `token`. */
export const unregisterDevice = {
  isPublic: true,
  schema: z.object({ userId: idSchema, token: tokenSchema }),
  async handler({ db }, { input: { userId, token } }) {
    await db.doc(`deviceTokens/${getDeviceId(userId, token)}`).delete();
  },
};
