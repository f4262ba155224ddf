// 200 recordings go through the app's write queue, the rules, the callables, signed uploads and the real engine, with
// seeded faults at every step.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { processAttempt } from '@etudio/backend/src/attempts/processAttempt.js';
import { readRecord, readRecords } from '@etudio/backend/src/core/firestoreRecords.js';
import { LOOPBACK_HOST, PORTS } from '@etudio/dev/addresses.js';
import { assignPiece, getAssignmentKeys } from '@etudio/dev/fixtures/homework.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { synthesizePerformance } from '@etudio/dev/fixtures/performanceAudio.js';
import { createTemporaryDirectory } from '@etudio/dev/fixtures/temporaryDirectory.js';
import { createFakeStorage } from '@etudio/dev/standIns/media/createFakeStorage.js';
import { createMediaRouter } from '@etudio/dev/standIns/media/router.js';
import express from 'express';
import fc from 'fast-check';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { createFakePhone } from '../../support/appQueue/createFakePhone.js';
import { RULES_PROJECT } from '../../support/rulesEnvironment.js';

const RECORDING_COUNT = 200;
const SEED = 20270109;
const CONTENT_ID = 'd-major-scale-violin';
const PERFORMANCE = { tempoPct: 120, barRange: { startBar: 1, endBar: 1 } };

const RESTARTS = ['restartBefore', 'restartAfter'];
const NETWORK_FAULTS = [...RESTARTS, 'droppedConnection', 'lostAcknowledgment', 'serverError'];
const FAULTS_BY_STEP = {
  setDoc: NETWORK_FAULTS,
  createMediaUpload: NETWORK_FAULTS,
  uploadFile: [...NETWORK_FAULTS, 'expiredUrl'],
  finishMediaUpload: NETWORK_FAULTS,
  updateDoc: NETWORK_FAULTS,
  moveFile: RESTARTS,
  // These two run only when an earlier step is repeated.
  getDocFromServer: NETWORK_FAULTS,
  getMediaUrl: NETWORK_FAULTS,
};

/** Gives each recording one fault at each step, the first time that it reaches the step. */
function createFaultSchedule() {
  const faultArbitraries = Object.entries(FAULTS_BY_STEP).map(([step, faults]) => [step, fc.constantFrom(...faults)]);
  const plans = fc.sample(fc.record(Object.fromEntries(faultArbitraries)), {
    seed: SEED,
    numRuns: RECORDING_COUNT,
    unbiased: true,
  });
  const plansByAttemptId = new Map();
  const injectedFaults = new Set();

  function takeFault(step, attemptId) {
    if (step === 'setDoc' && !plansByAttemptId.has(attemptId)) plansByAttemptId.set(attemptId, { ...plans.pop() });
    const plan = plansByAttemptId.get(attemptId) ?? {};
    const fault = plan[step];
    delete plan[step];
    if (fault) injectedFaults.add(`${step}: ${fault}`);
    return fault;
  }
  return { takeFault, injectedFaults };
}

async function startStorage() {
  const application = express();
  const server = application.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  after(() => server.close());
  const settings = {
    directory: createTemporaryDirectory(),
    baseUrl: `http://${LOOPBACK_HOST}:${server.address().port}`,
  };
  application.use(createMediaRouter(settings));
  return createFakeStorage(settings);
}

function connectAsStudent(studentId) {
  const firestore = getFirestore(initializeApp({ projectId: RULES_PROJECT.projectId }));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, {
    mockUserToken: { sub: studentId, role: 'student' },
  });
  after(() => deleteApp(firestore.app));
  return firestore;
}

const { db, auth } = RULES_PROJECT;
const context = { db, auth, getNow: Date.now, storage: await startStorage() };
const teacher = await createTeacher(context);
const student = await createStudent(context, { teacher });
const assignment = await assignPiece(context, {
  teacher,
  student,
  contentId: CONTENT_ID,
  barRange: PERFORMANCE.barRange,
});
const { takeFault, injectedFaults } = createFaultSchedule();
const phone = createFakePhone({ context, student, firestore: connectAsStudent(student.id), takeFault });
const audioByAttemptId = new Map();

async function recordAttempts() {
  const performance = synthesizePerformance(CONTENT_ID, PERFORMANCE);
  const fields = {
    ...getAssignmentKeys(assignment),
    ...PERFORMANCE,
    contentId: CONTENT_ID,
    durationSec: 3,
    timeRange: null,
  };
  for (let index = 0; index < RECORDING_COUNT; index += 1) {
    // The low byte of the last sample makes each recording unique.
    const audio = Buffer.from(performance).fill(index, performance.length - 2, performance.length - 1);
    audioByAttemptId.set(await phone.recordAttempt(audio, { ...fields, recordedAt: Date.now() }), audio);
  }
}

async function drainQueue() {
  while (phone.listStoredEntries().some(({ state }) => state === 'waiting')) {
    // Reconnecting skips the backoff.
    phone.reconnect();
    await sleep(20);
  }
}

async function deliverTriggersTwice() {
  for (const attemptId of audioByAttemptId.keys()) {
    const event = { attemptId, requestedAt: Date.now() };
    await processAttempt(context, event);
    await processAttempt(context, event);
  }
}

before(
  async () => {
    await recordAttempts();
    await drainQueue();
    await deliverTriggersTwice();
  },
  { timeout: 900_000 },
);

after(() => phone.stop());

test('injects every fault at every step', () => {
  assert.equal(injectedFaults.size, Object.values(FAULTS_BY_STEP).flat().length);
});

test('leaves nothing in the queue', () => {
  assert.deepEqual(phone.listStoredEntries(), []);
});

test('scores every recording, and no other', async () => {
  const attempts = await readRecords(db.collection('attempts').select('state'));

  const expectedAttempts = [...audioByAttemptId.keys()].sort().map((id) => ({ id, state: 'scored' }));
  assert.deepEqual(attempts, expectedAttempts);
});

test('stores the bytes of each recording under its own attempt', async () => {
  for (const [attemptId, audio] of audioByAttemptId) {
    const { storageKey } = await readRecord(db.doc(`media/${attemptId}`));

    assert.ok(audio.equals(await context.storage.getObject(storageKey)));
  }
});

test('counts each recording once in the assignment', async () => {
  const { attemptCount } = await readRecord(db.doc(`assignments/${assignment.id}`));

  assert.equal(attemptCount, RECORDING_COUNT);
});

test('counts each recording once in the practice weeks', async () => {
  const days = (await readRecords(db.collection('practiceWeeks'))).flatMap((week) => Object.values(week.days));

  assert.equal(
    days.reduce((sum, day) => sum + day.attemptCount, 0),
    RECORDING_COUNT,
  );
});
