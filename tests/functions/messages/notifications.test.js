import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countMessage } from '@etudio/backend/src/messages/countMessage.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { addMessage } from '@etudio/dev/fixtures/messages.js';
import { createLiveLessonAdapters } from '@etudio/dev/standIns/liveLessons/adapters.js';
import { createTestStudio } from '../../support/testStudio.js';

const recipientIdsByKind = { message: [], liveLesson: [] };
const sendPush = async ({ payload }) => recipientIdsByKind[payload.kind].push(payload.recipientId);
const { context, teacher, student, parent } = await createTestStudio({
  pushSenders: { ios: { sendPush } },
  ...createLiveLessonAdapters(),
});
for (const user of [teacher, parent]) {
  await callAs(context, user, 'registerDevice', { token: `device-of-${user.id}`, platform: 'ios' });
}

test("alerts a parent once to a teacher's message whose event is delivered twice", async () => {
  const messageId = await addMessage(context, { teacher, student, sender: teacher, text: 'Well done' });

  await countMessage(context, messageId);

  assert.deepEqual(recipientIdsByKind.message, [parent.id]);
});

test('alerts a parent once to a live lesson whose start is requested twice', async () => {
  const input = { sessionId: 'session-1', studentId: student.id };
  await callAs(context, teacher, 'startLiveSession', input);

  await callAs(context, teacher, 'startLiveSession', input);

  assert.deepEqual(recipientIdsByKind.liveLesson, [parent.id]);
});
