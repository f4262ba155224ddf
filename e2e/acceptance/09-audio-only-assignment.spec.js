import { SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { writePerformanceFile } from '@etudio/dev/fixtures/performanceAudio.js';
import { chooseOption, fillField, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { assignOpenPiece } from '../support/library.js';
import { listStoredAttempts, recordAttempt, writeCountedInPerformance } from '../support/practice.js';

test('acceptance 9: a student hears an audio-only assignment, and attempts are unscored', async ({
  backend,
  openPhone,
}) => {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const attemptPath = writeCountedInPerformance(SCALE_ID, { tempoPct: 70, barRange: { startBar: 1, endBar: 1 } });
  const teacherPage = await openPhone(teacher, { microphonePath: writePerformanceFile('ode-to-joy-violin') });

  await pressButton(teacherPage, 'Library');
  await pressButton(teacherPage, 'Record');
  await getText(teacherPage, 'Ready when you are').waitFor();
  await pressButton(teacherPage, 'Record');
  await expect(teacherPage.getByRole('timer')).toHaveText(/0:3\d/, { timeout: 60_000 });
  await pressButton(teacherPage, 'Stop');
  await fillField(teacherPage, 'Title', 'Long bows');
  await chooseOption(teacherPage, 'Instrument', 'Violin');
  await pressButton(teacherPage, 'Save to library');
  await assignOpenPiece(teacherPage, 'Jonas');
  await expect(getText(teacherPage, /0:00 \/ 0:(29|3\d)/)).toBeVisible();

  const studentPage = await openPhone(student, { microphonePath: attemptPath });
  await pressButton(studentPage, 'Practice');
  await pressButton(studentPage, 'Listen');
  await expect(getText(studentPage, /^0:0[2-9]$/)).toBeVisible();
  await pressButton(studentPage, 'Stop listening');
  await recordAttempt(studentPage, attemptPath);

  await expect(getText(studentPage, 'Sent to the teacher')).toBeVisible();
  expect(await listStoredAttempts(backend, student)).toMatchObject([{ state: 'unscored', total: null }]);
});
