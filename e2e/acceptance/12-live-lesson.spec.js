import { pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import {
  connectLesson,
  expectReceivedTone,
  getCallText,
  readLessonSession,
  STUDENT_TONE_HZ,
  TEACHER_TONE_HZ,
} from '../support/liveLesson.js';

test("acceptance 12: each side of an accepted live lesson hears the other's tone", async ({ backend, openPhone }) => {
  const { teacherPhone, studentPhone } = await connectLesson({ backend, openPhone });

  await expectReceivedTone(studentPhone, TEACHER_TONE_HZ);
  await expectReceivedTone(teacherPhone, STUDENT_TONE_HZ);
});

test('acceptance 12: Mute silences the tone until it is switched off', async ({ backend, openPhone }) => {
  const { teacherPhone, studentPhone } = await connectLesson({ backend, openPhone });
  const muteSwitch = teacherPhone.getByRole('switch', { name: 'Mute' });
  await expectReceivedTone(studentPhone, TEACHER_TONE_HZ);

  await muteSwitch.check();
  await expectReceivedTone(studentPhone, null);

  await muteSwitch.uncheck();
  await expectReceivedTone(studentPhone, TEACHER_TONE_HZ);
});

test('acceptance 12: End sets the session to ended with its duration', async ({ backend, openPhone }) => {
  const { teacher, teacherPhone, studentPhone } = await connectLesson({ backend, openPhone });
  await teacherPhone.waitForTimeout(3000);

  await pressButton(teacherPhone, 'End');

  await expect(getCallText(studentPhone, 'Lesson ended')).toBeVisible();
  const session = await readLessonSession(backend, teacher);
  expect(session.state).toBe('ended');
  expect(session.durationSec).toBeGreaterThanOrEqual(3);
  expect(session.durationSec).toBe(Math.round((session.endedAt - session.startedAt) / 1000));
});
