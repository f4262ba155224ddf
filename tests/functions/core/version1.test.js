// tests/fixtures/version1 is data as the first release stored it. Never regenerate it: a later release must open it.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readRecord } from '@etudio/backend/src/core/firestoreRecords.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { synthesizePerformance } from '@etudio/dev/fixtures/performanceAudio.js';
import { createTestContext } from '../../support/testContext.js';
import { createTestMediaAdapters } from '../../support/testMedia.js';

const FIXTURE_TEXT = readFileSync(new URL('../../fixtures/version1/server.json', import.meta.url), 'utf8');
const FIXTURE = JSON.parse(FIXTURE_TEXT, (key, value) => (value?.$timestamp ? new Date(value.$timestamp) : value));
const { teacherId, studentId, assignmentId } = FIXTURE;
const PUSH_SENDERS = { ios: { sendPush: async () => ({}) } };
const TEACHER = { id: teacherId, role: 'teacher' };

async function loadFixture() {
  const context = createTestContext({
    ...createTestMediaAdapters(),
    accessCodeSecret: 'test-secret',
    pushSenders: PUSH_SENDERS,
  });
  await Promise.all([
    ...Object.entries(FIXTURE.documents).map(([path, fields]) => context.db.doc(path).set(fields)),
    ...Object.entries(FIXTURE.objects).map(([key, value]) => context.storage.putObject(key, JSON.stringify(value))),
  ]);
  const readDocument = (path) => readRecord(context.db.doc(path));

  async function playScale(id, errors) {
    const audio = synthesizePerformance('d-major-scale-violin', { errors });
    return submitAttempt(context, { assignment: await readDocument(`assignments/${id}`), audio });
  }
  return { context, readDocument, playScale };
}

for (const [source, id] of Object.entries({ notes: assignmentId, audio: FIXTURE.uploadAssignmentId })) {
  test(`a reference analyzed from ${source} still finds a wrong note`, async () => {
    const { playScale } = await loadFixture();

    const { noteMarks } = await playScale(id, { wrong: [4] });

    assert.equal(noteMarks[4].type, 'wrongPitch');
  });
}

test('a stored attempt and a new one meet the goal together', async () => {
  const { readDocument, playScale } = await loadFixture();

  await playScale(assignmentId);

  assert.equal((await readDocument(`assignments/${assignmentId}`)).status, 'submitted');
});

test('an edit under the stored subscription counts the stored attempt again', async () => {
  const { context, readDocument } = await loadFixture();
  const assignment = await readDocument(`assignments/${assignmentId}`);

  await callAs(context, TEACHER, 'updateAssignment', { ...assignment, assignmentId, note: 'Edited' });

  assert.deepEqual(await readDocument(`assignments/${assignmentId}`), { ...assignment, note: 'Edited' });
});

test('the code of a stored invite still opens it', async () => {
  const { context } = await loadFixture();

  const { teacherName } = await callAs(context, null, 'previewCode', { code: FIXTURE.inviteCode });

  assert.equal(teacherName, 'Clara Novak');
});

test('a stored thread can be marked read', async () => {
  const { context, readDocument } = await loadFixture();
  const [message] = await context.db.collection('messages').listDocuments();

  await callAs(context, TEACHER, 'markMessagesRead', { messageId: message.id });

  assert.equal((await readDocument(`threads/${teacherId}_${studentId}`)).unreadCounts[teacherId], 0);
});
