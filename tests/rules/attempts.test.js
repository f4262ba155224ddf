import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_RECORDING_SEC, MAX_TEMPO_PCT, MIN_TEMPO_PCT } from '@etudio/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { buildAttemptFields, PAIR, STUDIO_DOCUMENTS } from '../support/rulesDocuments.js';
import { createFirestoreWithClaims, getFirestoreAs, seedDocuments } from '../support/rulesEnvironment.js';

await seedDocuments({
  ...STUDIO_DOCUMENTS,
  'assignments/withdrawn': { ...PAIR, contentId: 'upload-1', withdrawnAt: new Date() },
  'assignments/unrelated': { ...PAIR, studentId: 'unrelatedStudent', contentId: 'upload-1' },
  'attempts/attempt-1': { ...PAIR, state: 'scored' },
});

const LIBRARY_PRACTICE = { assignmentId: null, teacherId: null, contentId: 'piece-1' };

const VALID_ATTEMPTS = {
  'the lowest tempo': { tempoPct: MIN_TEMPO_PCT },
  'the highest tempo': { tempoPct: MAX_TEMPO_PCT },
  'the longest duration': { durationSec: MAX_RECORDING_SEC },
  'a bar range': { barRange: { startBar: 0, endBar: 2 } },
  'a time range': { timeRange: { startSec: 1.5, endSec: 9 } },
  'a withdrawn assignment': { assignmentId: 'withdrawn' },
  'a publisher piece and no assignment': LIBRARY_PRACTICE,
};

const INVALID_ATTEMPTS = {
  'a tempo below the lowest': { tempoPct: MIN_TEMPO_PCT - 1 },
  'a tempo above the highest': { tempoPct: MAX_TEMPO_PCT + 1 },
  'a duration above the longest': { durationSec: MAX_RECORDING_SEC + 1 },
  'a reversed bar range': { barRange: { startBar: 3, endBar: 2 } },
  'a total': { total: 100 },
  'the state scored': { state: 'scored' },
  'a media id other than its own id': { audioMediaId: 'attempt-1' },
  'a creation time from the client': { createdAt: new Date(0) },
  "another student's assignment": { assignmentId: 'unrelated' },
  "a teacher other than the assignment's": { teacherId: 'otherTeacher' },
  "content other than the assignment's": { contentId: 'piece-1' },
  'an upload and no assignment': { ...LIBRARY_PRACTICE, contentId: 'upload-1' },
  'a teacher and no assignment': { ...LIBRARY_PRACTICE, teacherId: 'teacher' },
};

function createAttempt(fields) {
  const attemptId = randomUUID();
  return setDoc(doc(getFirestoreAs('student'), 'attempts', attemptId), buildAttemptFields(attemptId, fields));
}

async function updateAttempt(storedState, change) {
  const path = `attempts/${randomUUID()}`;
  await seedDocuments({ [path]: { ...PAIR, state: storedState } });
  return updateDoc(doc(getFirestoreAs('student'), path), change);
}

for (const [description, fields] of Object.entries(VALID_ATTEMPTS)) {
  test(`allows a new attempt with ${description}`, () => assertSucceeds(createAttempt(fields)));
}

for (const [description, fields] of Object.entries(INVALID_ATTEMPTS)) {
  test(`denies a new attempt with ${description}`, () => assertFails(createAttempt(fields)));
}

test('allows a student to retry a failed attempt', () => assertSucceeds(updateAttempt('failed', { state: 'scoring' })));

test('denies scoring a scored attempt again', () => assertFails(updateAttempt('scored', { state: 'scoring' })));

test('denies a student who sets the state scored', () => assertFails(updateAttempt('uploading', { state: 'scored' })));

test('denies a student who writes the total of their own attempt', () =>
  assertFails(updateAttempt('uploading', { state: 'scoring', total: 100 })));

test('denies a student who deletes a scored attempt', async () => {
  await assertFails(deleteDoc(doc(getFirestoreAs('student'), 'attempts/attempt-1')));
});

test("denies a teacher who lists a student's attempts for all teachers", async () => {
  const attempts = collection(getFirestoreAs('teacher'), 'attempts');

  await assertFails(getDocs(query(attempts, where('studentId', '==', 'student'))));
});

test("allows a parent to list a child's attempts for all teachers", async () => {
  const attempts = collection(getFirestoreAs('parent'), 'attempts');

  await assertSucceeds(getDocs(query(attempts, where('studentId', '==', 'student'))));
});

test("denies the student's own user id when its token has no role", async () => {
  await assertFails(getDoc(doc(createFirestoreWithClaims('student', {}), 'attempts/attempt-1')));
});
