import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDevices } from '@etudio/backend/src/notifications/deviceTokens.js';
import { sendNotification } from '@etudio/backend/src/notifications/sendNotification.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { linkTeacher } from '@etudio/dev/fixtures/people.js';
import { createTestStudio } from '../../support/testStudio.js';

const createToken = (phoneName) => phoneName.padEnd(32, '_');

/** Returns a test studio in which everyone has a phone named after them. `deliverPush` gives each push's result. */
async function createStudioWithPhones(deliverPush = () => 'sent') {
  const pushes = [];
  async function sendPush(push) {
    const result = await deliverPush(push);
    pushes.push({ ...push, phoneName: push.token.replaceAll('_', '') });
    return result;
  }
  const studio = await createTestStudio({ pushSenders: { ios: { sendPush } } });
  const { context, teacher, student } = studio;

  const registerPhone = (user, phoneName) =>
    callAs(context, user, 'registerDevice', { token: createToken(phoneName), platform: 'ios' });
  const phoneNames = ['teacher', 'student', 'parent', 'otherTeacher', 'otherStudent', 'otherParent'];
  await Promise.all(phoneNames.map((name) => registerPhone(studio[name], name)));

  return {
    ...studio,
    pushes,
    registerPhone,
    listAlertedPhones: () => pushes.map(({ phoneName }) => phoneName).sort(),
    muteKind: (user, kind) =>
      context.db.doc(`users/${user.id}`).update({ 'preferences.mutedNotificationKinds': [kind] }),
    sendEvent(kind, actor) {
      const subject = { teacherId: teacher.id, studentId: student.id, targetId: 'target-1', title: 'Minuet' };
      return sendNotification(context, { kind, actorId: actor?.id, ...subject });
    },
  };
}

const EXPECTED_BODIES_BY_KIND = {
  liveLesson: {
    student: 'Clara Novak is calling. Tap to join.',
    parent: 'Clara Novak is calling Mia Tanaka. Tap to hand over the phone.',
  },
  newAssignment: {
    student: 'Clara Novak assigned you “Minuet”.',
    parent: 'Clara Novak assigned “Minuet” to Mia Tanaka.',
  },
  dueTomorrow: {
    student: "There's still time to practice “Minuet”.",
    parent: 'Mia Tanaka still has time to practice “Minuet”.',
  },
  comment: {
    student: 'Clara Novak commented on “Minuet”.',
    parent: 'Clara Novak left Mia Tanaka a comment on “Minuet”.',
  },
  message: { student: 'Clara Novak sent you a message.', parent: 'Clara Novak sent a message about Mia Tanaka.' },
  goalMet: {
    teacher: "Mia Tanaka met the goal for “Minuet”. It's ready to review.",
    parent: 'Mia Tanaka met the goal for “Minuet”. Have a listen!',
  },
};

for (const [kind, expectedBodies] of Object.entries(EXPECTED_BODIES_BY_KIND)) {
  test(`sends ${kind} to the ${Object.keys(expectedBodies).join(' and the ')} only`, async () => {
    const { sendEvent, pushes, teacher, student } = await createStudioWithPhones();

    await sendEvent(kind, kind === 'goalMet' ? student : teacher);

    assert.deepEqual(Object.fromEntries(pushes.map(({ phoneName, body }) => [phoneName, body])), expectedBodies);
  });
}

test('sends a new assignment with the ids that a tap needs', async () => {
  const { assignScale, pushes, teacher, student, parent } = await createStudioWithPhones();

  const assignment = await assignScale();

  assert.deepEqual(pushes.find(({ phoneName }) => phoneName === 'parent').payload, {
    kind: 'newAssignment',
    recipientId: parent.id,
    teacherId: teacher.id,
    studentId: student.id,
    targetId: assignment.id,
  });
});

test("sends a parent's message to neither that parent nor the student's other teacher", async () => {
  const { context, sendEvent, listAlertedPhones, otherTeacher, student, parent } = await createStudioWithPhones();
  await linkTeacher(context, { teacher: otherTeacher, student });

  await sendEvent('message', parent);

  assert.deepEqual(listAlertedPhones(), ['student', 'teacher']);
});

test("alerts a family phone once, as the parent's", async () => {
  const { sendEvent, registerPhone, pushes, student, parent } = await createStudioWithPhones();
  await registerPhone(student, 'parent');

  await sendEvent('dueTomorrow');

  const familyPushes = pushes.filter(({ phoneName }) => phoneName === 'parent');
  assert.deepEqual(
    familyPushes.map(({ payload }) => payload.recipientId),
    [parent.id],
  );
});

test("silences the family phone, and not the child's own, for a kind that the parent muted", async () => {
  const { sendEvent, registerPhone, muteKind, listAlertedPhones, student, parent } = await createStudioWithPhones();
  await Promise.all([registerPhone(student, 'parent'), muteKind(parent, 'dueTomorrow')]);

  await sendEvent('dueTomorrow');

  assert.deepEqual(listAlertedPhones(), ['student']);
});

test('still sends the kinds that are not muted', async () => {
  const { sendEvent, muteKind, listAlertedPhones, parent } = await createStudioWithPhones();
  await muteKind(parent, 'message');

  await sendEvent('dueTomorrow');

  assert.deepEqual(listAlertedPhones(), ['parent', 'student']);
});

test('removes an unregistered token from every profile of that phone', async () => {
  const { context, sendEvent, registerPhone, student } = await createStudioWithPhones(() => 'unregistered');
  await registerPhone(student, 'parent');

  await sendEvent('goalMet', student);

  const devices = await readDevices(context, student.id);
  assert.deepEqual(
    devices.map(({ token }) => token),
    [createToken('student')],
  );
});

test('alerts the other phones and keeps the token when one push fails', async () => {
  const { context, sendEvent, listAlertedPhones, parent } = await createStudioWithPhones(({ token }) => {
    if (token === createToken('parent')) throw new Error('APNs returned 503');
    return 'sent';
  });

  await sendEvent('dueTomorrow');

  assert.deepEqual(listAlertedPhones(), ['student']);
  assert.equal((await readDevices(context, parent.id)).length, 1);
});

test('creates an assignment although the push service never answers', async () => {
  const { assignScale } = await createStudioWithPhones(() => new Promise(() => {}));

  assert.equal((await assignScale()).status, 'assigned');
});
