import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendDueReminders } from '@etudio/backend/src/assignments/dueDateJobs.js';
import { recordLatestComment } from '@etudio/backend/src/assignments/recordLatestComment.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { addComment, submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { createTestStudio } from '../../support/testStudio.js';

const payloads = [];
const pushSenders = { ios: { sendPush: async ({ payload }) => payloads.push(payload) } };
const { context, teacher, student, assignScale } = await createTestStudio({ pushSenders });
for (const user of [teacher, student]) {
  await callAs(context, user, 'registerDevice', { token: `device-of-${user.id}`, platform: 'ios' });
}

function listRecipientIds(kind, assignment) {
  const matches = payloads.filter((payload) => payload.kind === kind && payload.targetId === assignment.id);
  return matches.map((payload) => payload.recipientId);
}

test('alerts the student to a new assignment', async () => {
  const assignment = await assignScale();

  assert.deepEqual(listRecipientIds('newAssignment', assignment), [student.id]);
});

test('alerts the student once to a comment whose event is delivered twice', async () => {
  const assignment = await assignScale();
  const comment = await addComment(context, { assignment, text: 'Lovely tone!' });

  await recordLatestComment(context, comment);

  assert.deepEqual(listRecipientIds('comment', assignment), [student.id]);
});

test('alerts the teacher to the attempt that meets the goal and to no later one', async () => {
  const assignment = await assignScale({ minAttempts: 1 });

  await submitAttempt(context, { assignment });
  await submitAttempt(context, { assignment });

  assert.deepEqual(listRecipientIds('goalMet', assignment), [teacher.id]);
});

test('reminds the student once in the afternoon before the due date', async () => {
  const assignment = await assignScale({ dueDate: '2027-01-20' });

  await sendDueReminders(context, Date.parse('2027-01-19T16:00+09:00'));
  await sendDueReminders(context, Date.parse('2027-01-19T16:15+09:00'));

  assert.deepEqual(listRecipientIds('dueTomorrow', assignment), [student.id]);
});

for (const localTime of ['15:45', '21:15']) {
  test(`sends no reminder at ${localTime} in the student's time zone`, async () => {
    const assignment = await assignScale({ dueDate: '2027-01-20' });

    await sendDueReminders(context, Date.parse(`2027-01-19T${localTime}+09:00`));

    assert.deepEqual(listRecipientIds('dueTomorrow', assignment), []);
  });
}

test('sends no reminder for a withdrawn assignment', async () => {
  const assignment = await assignScale({ dueDate: '2027-01-20' });
  await callAs(context, teacher, 'withdrawAssignment', { assignmentId: assignment.id });

  await sendDueReminders(context, Date.parse('2027-01-19T17:00+09:00'));

  assert.deepEqual(listRecipientIds('dueTomorrow', assignment), []);
});
