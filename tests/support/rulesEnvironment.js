import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after } from 'node:test';
import { LOOPBACK_HOST, PORTS } from '@etudio/dev/addresses.js';
import { connectToEmulators } from '@etudio/dev/createDevContext.js';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

/** The role claim of each signed-in actor. An actor's user id is its name. */
const CLAIMS_BY_ACTOR = {
  bareAccount: {},
  teacher: { role: 'teacher' },
  otherTeacher: { role: 'teacher' },
  student: { role: 'student' },
  parent: { role: 'parent' },
  unrelatedTeacher: { role: 'teacher' },
  unrelatedStudent: { role: 'student' },
  unrelatedParent: { role: 'parent' },
};

export const ACTORS = ['signedOut', ...Object.keys(CLAIMS_BY_ACTOR)];
export const ACTORS_WITH_ROLE = ACTORS.filter((actor) => CLAIMS_BY_ACTOR[actor]?.role);

// The SDK logs every denied write as an error.
setLogLevel('silent');

const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const rules = readFileSync(new URL('../../backend/firestore.rules', import.meta.url), 'utf8');
const environment = await initializeTestEnvironment({
  projectId,
  firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
});
const { db, auth } = connectToEmulators(projectId);
const clientsByActor = new Map();

/** The emulator project that has the rules, with the server's access to it. */
export const RULES_PROJECT = { projectId, db, auth };

after(() => environment.cleanup());

export function createFirestoreWithClaims(userId, claims) {
  return environment.authenticatedContext(userId, claims).firestore();
}

export function getFirestoreAs(actor) {
  if (!clientsByActor.has(actor)) {
    const isSignedOut = actor === 'signedOut';
    clientsByActor.set(
      actor,
      isSignedOut
        ? environment.unauthenticatedContext().firestore()
        : createFirestoreWithClaims(actor, CLAIMS_BY_ACTOR[actor]),
    );
  }
  return clientsByActor.get(actor);
}

/** Writes documents as the server, from a map of path to fields. */
export async function seedDocuments(fieldsByPath) {
  await Promise.all(Object.entries(fieldsByPath).map(([path, fields]) => db.doc(path).set(fields)));
}

export async function removeDocument(path) {
  await db.doc(path).delete();
}
