import { readRecords } from '@etudio/backend/src/core/firestoreRecords.js';
import { queryThreadMessages } from '@etudio/backend/src/messages/threadRecords.js';
import { addMessage } from '@etudio/dev/fixtures/messages.js';
import { createParent, createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { getButton, getText, pressButton } from '../support/actions.js';
import { PREVIEW_URL } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { getMessage, openThread, sendMessage } from '../support/messages.js';
import { waitForStoredText } from '../support/offline.js';

/** Lets only the bundle, which a phone has installed, through. Unlike restartOffline, the phone can reconnect later. */
async function reloadOfflinePhone(phone) {
  const isServerUrl = (url) => url.origin !== PREVIEW_URL;
  await phone.route(isServerUrl, (route) => route.abort());
  await phone.context().setOffline(false);
  await phone.reload();
  await getButton(phone, 'Account').waitFor();
  await phone.context().setOffline(true);
  await phone.unroute(isServerUrl);
}

test("messages: a teacher's message is unread on the student's home until it is opened", async ({
  backend,
  openPhone,
}) => {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const [teacherPhone, studentPhone] = await Promise.all([openPhone(teacher), openPhone(student)]);
  await openThread(teacherPhone, 'Jonas Berg');

  await sendMessage(teacherPhone, 'Bring the minuet on Monday');

  await expect(getButton(studentPhone, 'Messages, 1 unread')).toBeVisible();
  await openThread(studentPhone, 'Clara Novak');
  await expect(getMessage(teacherPhone, 'Bring the minuet on Monday')).toContainText('Read');
  await pressButton(studentPhone, 'Back');
  await expect(getButton(studentPhone, 'Clara Novak, Violin, Clara: Bring the minuet on Monday')).toBeVisible();
});

test('messages: a student sends 4,000 characters in several scripts and emoji', async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  const phone = await openPhone(await createStudent(backend, { teacher }));
  await openThread(phone, 'Clara Novak');
  const text = '<b>Спасибо</b> شكرا 👩‍👧 🎻 '.padEnd(4000, 'ありがとう');

  await sendMessage(phone, text);

  await expect(getMessage(phone, text)).toContainText('· Sent');
});

test("messages: a parent's answer about her second child appears in the teacher's open thread", async ({
  backend,
  openPhone,
}) => {
  const [teacher, parent] = await Promise.all([createTeacher(backend), createParent(backend)]);
  await createStudent(backend, { teacher, parents: [parent] });
  const student = await createStudent(backend, { teacher, parents: [parent], name: 'Ken Tanaka' });
  await addMessage(backend, { teacher, student, sender: teacher, text: 'Can Ken come at five?' });
  const [teacherPhone, parentPhone] = await Promise.all([openPhone(teacher), openPhone(parent)]);
  await openThread(teacherPhone, 'Ken Tanaka');
  await openThread(parentPhone, 'Clara Novak, Ken · Violin');

  await sendMessage(parentPhone, 'Five is fine');

  await expect(getMessage(teacherPhone, 'Five is fine')).toContainText('Yuki');
});

test('messages: those written offline survive a restart, and are sent once and in order', async ({
  backend,
  openPhone,
}) => {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const phone = await openPhone(student);
  await openThread(phone, 'Clara Novak');
  await waitForStoredText(phone, '"collection":"messages"');
  await phone.context().setOffline(true);
  await expect(getText(phone, "You're offline. Messages send when you're back.")).toBeVisible();

  for (const text of ['First', 'Second', 'Third']) await sendMessage(phone, text);
  await reloadOfflinePhone(phone);
  await openThread(phone, 'Clara Novak');
  await expect(getMessage(phone, 'Third')).toContainText('Waiting to send');
  await phone.context().setOffline(false);

  await expect(getMessage(phone, 'Third')).toContainText('· Sent');
  const messages = await readRecords(queryThreadMessages(backend.db, { teacherId: teacher.id, studentId: student.id }));
  expect(messages.map(({ text }) => text)).toEqual(['Third', 'Second', 'First']);
});
