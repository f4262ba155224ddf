import { addMessage } from '@etudio/dev/fixtures/messages.js';
import { createParent, createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { getTeacherLinkId } from '@etudio/domain';
import { subMinutes } from 'date-fns';
import { fillField, getButton, getText, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { getMessage, sendMessage } from '../support/messages.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

async function createConversations(backend) {
  const [teacher, parent] = await Promise.all([createTeacher(backend), createParent(backend)]);
  const [mia, jonas] = await Promise.all([
    createStudent(backend, { teacher, parents: [parent] }),
    createStudent(backend, { teacher, instrument: 'cello' }),
    createStudent(backend, { teacher, parents: [parent], name: 'Ken Tanaka', instrument: 'piano' }),
    createStudent(backend, { teacher, name: 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Ortega' }),
  ]);
  const messages = [
    { student: jonas, sender: teacher, ageMinutes: 4000, text: 'Try the second line at 70% first.' },
    {
      student: mia,
      sender: parent,
      ageMinutes: 1460,
      text: 'Should she use the whole bow on the long notes?',
      readers: [teacher],
    },
    {
      student: mia,
      sender: teacher,
      ageMinutes: 1440,
      text: "Yes, frog to tip. I've added a recording called Long bows.",
      readers: [mia, parent],
    },
    { student: mia, sender: mia, ageMinutes: 5, text: 'I got 88 at full speed!' },
  ];
  for (const { ageMinutes, ...message } of messages) {
    await addMessage(backend, { teacher, sentAt: subMinutes(Date.now(), ageMinutes), ...message });
  }
  return { teacher, parent, mia };
}

test("a teacher's messages", async ({ backend, openPhone }) => {
  const { teacher, mia } = await createConversations(backend);
  const phone = await openPhone(teacher);
  await pressButton(phone, 'Messages, 1 unread');
  await captureScreenVariants(phone, 'messages-list-teacher');

  await pressButton(phone, /^Mia Tanaka, /);
  await getMessage(phone, 'I got 88 at full speed!').waitFor();
  await captureScreenVariants(phone, 'messages-thread-teacher');

  await fillField(phone, 'Message', 'Practice slowly. '.repeat(250));
  await captureScreen(phone, 'messages-thread-too-long');

  await phone.context().setOffline(true);
  await sendMessage(phone, 'Wonderful. Play it for me on Monday!');
  await captureScreen(phone, 'messages-thread-offline');

  await backend.db.doc(`links/${getTeacherLinkId(teacher.id, mia.id)}`).update({ active: false });
  await phone.context().setOffline(false);
  await getButton(phone, 'Retry').waitFor();
  await captureScreen(phone, 'messages-thread-archived-refused');
});

test("a parent's messages", async ({ backend, openPhone }) => {
  const { parent } = await createConversations(backend);
  const phone = await openPhone(parent);
  await pressButton(phone, 'Messages, 1 unread');
  await captureScreen(phone, 'messages-list-parent');

  await pressButton(phone, /^Clara Novak, Ken/);
  await getText(phone, 'Say hello').waitFor();
  await captureScreen(phone, 'messages-thread-empty');
});

test("a new teacher's messages", async ({ backend, openPhone }) => {
  const phone = await openPhone(await createTeacher(backend));
  await pressButton(phone, 'Messages');
  await getText(phone, 'No conversations yet').waitFor();
  await captureScreen(phone, 'messages-list-empty');
});
