// Tries get, list, create, update and delete on every collection as every actor, and compares who succeeded.
import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { describe, test } from 'node:test';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { STUDIO_DOCUMENTS } from '../support/rulesDocuments.js';
import { ACTORS, getFirestoreAs, removeDocument, seedDocuments } from '../support/rulesEnvironment.js';
import { POLICIES } from '../support/rulesPolicies.js';

await seedDocuments(STUDIO_DOCUMENTS);

/** Returns the actors for whom `sendRequest(firestore, actor)` succeeds, each starting from `resetDocument`. */
async function listAllowedActors(resetDocument, sendRequest) {
  const allowedActors = [];
  await resetDocument();
  for (const actor of ACTORS) {
    try {
      await sendRequest(getFirestoreAs(actor), actor);
      allowedActors.push(actor);
      await resetDocument();
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedActors;
}

function buildFilter(field, value) {
  return Array.isArray(value) ? where(field, 'array-contains', value[0]) : where(field, '==', value);
}

function describeActors(actors) {
  return actors.length > 0 ? `only ${actors.join(', ')}` : 'nobody';
}

for (const policy of POLICIES) {
  const { path, fields, filterFields = [], buildNewFields = () => fields, change = { note: 'changed' } } = policy;
  const { readers, listers = readers, creators = [], updaters = [], deleters = [] } = policy;
  const storeDocument = () => seedDocuments({ [path]: fields });

  describe(path, () => {
    test(`${describeActors(readers)} can get`, async () => {
      const actors = await listAllowedActors(storeDocument, (firestore) => getDocFromServer(doc(firestore, path)));

      assert.deepEqual(actors, readers);
    });

    test(`${describeActors(listers)} can list`, async () => {
      const filters = filterFields.map((field) => buildFilter(field, fields[field]));

      const actors = await listAllowedActors(storeDocument, (firestore) =>
        getDocsFromServer(query(collection(firestore, posix.dirname(path)), ...filters)),
      );

      assert.deepEqual(actors, listers);
    });

    test(`${describeActors(creators)} can create`, async () => {
      const actors = await listAllowedActors(
        () => removeDocument(path),
        (firestore, actor) => setDoc(doc(firestore, path), buildNewFields(actor)),
      );

      assert.deepEqual(actors, creators);
    });

    test(`${describeActors(updaters)} can update`, async () => {
      const actors = await listAllowedActors(storeDocument, (firestore) => updateDoc(doc(firestore, path), change));

      assert.deepEqual(actors, updaters);
    });

    test(`${describeActors(deleters)} can delete`, async () => {
      const actors = await listAllowedActors(storeDocument, (firestore) => deleteDoc(doc(firestore, path)));

      assert.deepEqual(actors, deleters);
    });
  });
}
