import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { countMessage } from '@etudio/backend/src/messages/countMessage.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { addMessage, storeMessage } from '@etudio/dev/fixtures/messages.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';

let studio;

beforeEach(async () => {
  studio = await createTestStudio();
});

function buildMessage(fields) {
  const { teacher, student } = studio;
  return { teacher, student, sender: teacher, text: 'See you on Monday', ...fields };
}

const addCountedMessage = (fields) => addMessage(studio.context, buildMessage(fields));
const addUncountedMessage = (fields) => storeMessage(studio.context, buildMessage(fields));
const readThread = () => studio.readDocument(`threads/${studio.teacher.id}_${studio.student.id}`);
const readUnreadCount = async (user) => (await readThread()).unreadCounts[user.id];
const markRead = (user, messageId) => callAs(studio.context, user, 'markMessagesRead', { messageId });

describe('countMessage', () => {
  test('counts a message as unread for everyone but its sender', async () => {
    await addCountedMessage({ sender: studio.parent });

    assert.deepEqual((await readThread()).unreadCounts, {
      [studio.teacher.id]: 1,
      [studio.student.id]: 1,
      [studio.parent.id]: 0,
    });
  });

  test('counts a message once when its event is delivered twice', async () => {
    const messageId = await addCountedMessage();

    await countMessage(studio.context, messageId);

    assert.equal(await readUnreadCount(studio.student), 1);
  });

  test('counts each message once when repeated events run at the same time', async () => {
    const messageIds = [await addUncountedMessage(), await addUncountedMessage()];

    await Promise.all([...messageIds, ...messageIds].map((id) => countMessage(studio.context, id)));

    assert.equal(await readUnreadCount(studio.student), 2);
  });

  test('keeps the newest preview when events arrive out of order', async () => {
    await addCountedMessage({ text: 'Second', sentAt: TEST_NOW + 1000 });

    await addCountedMessage({ text: 'First' });

    assert.equal((await readThread()).lastMessage.text, 'Second');
  });

  test('does not count a message for someone who read it before its event arrived', async () => {
    const messageId = await addUncountedMessage();
    await markRead(studio.student, messageId);

    await countMessage(studio.context, messageId);

    assert.equal(await readUnreadCount(studio.student), 0);
  });

  test('creates no thread for a deleted message', async () => {
    await countMessage(studio.context, 'deleted-message');

    assert.equal(await readThread(), null);
  });
});

describe('markMessagesRead', () => {
  test('adds the reader to an earlier message', async () => {
    const earlierId = await addCountedMessage();
    const latestId = await addCountedMessage({ sentAt: TEST_NOW + 1000 });

    await markRead(studio.parent, latestId);

    assert.deepEqual((await studio.readDocument(`messages/${earlierId}`)).readBy, [studio.parent.id]);
  });

  test("clears only the reader's unread count", async () => {
    await markRead(studio.parent, await addCountedMessage());

    assert.deepEqual((await readThread()).unreadCounts, {
      [studio.teacher.id]: 0,
      [studio.student.id]: 1,
      [studio.parent.id]: 0,
    });
  });

  test('leaves a newer message unread', async () => {
    const earlierId = await addCountedMessage();
    await addCountedMessage({ sentAt: TEST_NOW + 1000 });

    await markRead(studio.student, earlierId);

    assert.equal(await readUnreadCount(studio.student), 1);
  });

  test('counts a newer message once when its event arrives after the receipt', async () => {
    const earlierId = await addCountedMessage();
    const newerId = await addUncountedMessage({ sentAt: TEST_NOW + 1000 });
    await markRead(studio.student, earlierId);

    await countMessage(studio.context, newerId);

    assert.equal(await readUnreadCount(studio.student), 1);
  });

  test('works for a teacher whose subscription has lapsed', async () => {
    await studio.context.db.doc(`subscriptions/${studio.teacher.id}`).update({ status: 'expired' });

    await markRead(studio.teacher, await addCountedMessage({ sender: studio.student }));

    assert.equal(await readUnreadCount(studio.teacher), 0);
  });

  for (const outsider of ['otherTeacher', 'otherStudent', 'otherParent']) {
    test(`refuses ${outsider}`, async () => {
      await assertRefused(markRead(studio[outsider], await addCountedMessage()), 'not-found');
    });
  }

  test('refuses an account without a role', async () => {
    await assertRefused(markRead({ id: studio.student.id }, 'message-1'), 'wrong-role');
  });

  test('refuses a messageId that is a path', async () => {
    await assertRefused(markRead(studio.student, 'a/b/c'), 'invalid-input');
  });
});
