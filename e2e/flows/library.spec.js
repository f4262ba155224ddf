import { readFileSync } from 'node:fs';
import { readCatalogEntry } from '@etudio/catalog';
import { createAudioOnlyContent, SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { writePerformanceFile } from '@etudio/dev/fixtures/performanceAudio.js';
import { createScannedScore } from '@etudio/dev/fixtures/scannedScore.js';
import { chooseOption, fillField, getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { assignOpenPiece, chooseFile, getScoreCanvas } from '../support/library.js';
import {
  readShownScores,
  readStoredAssignment,
  recordAttempt,
  writeCountedInPerformance,
} from '../support/practice.js';

test('an upload with feedback is assigned, played and scored', async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const teacherPage = await openPhone(teacher);

  await pressButton(teacherPage, 'Library');
  await pressButton(teacherPage, 'Upload');
  await chooseFile(teacherPage, 'Choose a PDF', { name: 'Étude en ré.PDF', buffer: await createScannedScore() });
  await chooseFile(teacherPage, 'Choose audio', { name: 'notes.mp3', buffer: Buffer.from('Bring the blue book') });
  await chooseOption(teacherPage, 'Instrument', 'Violin');
  await pressButton(teacherPage, 'Upload to library');
  await expect(getText(teacherPage, "That isn't audio that every phone can play")).toBeVisible();

  await pressButton(teacherPage, 'Remove the audio');
  const audio = readFileSync(readCatalogEntry(SCALE_ID).audioPath);
  await chooseFile(teacherPage, 'Choose audio', { name: 'gamme de ré (2).mp3', buffer: audio });
  await pressButton(teacherPage, 'Upload to library');
  await assignOpenPiece(teacherPage, 'Jonas');

  const microphonePath = writeCountedInPerformance(SCALE_ID, { tempoPct: 70, errors: { wrong: [2] } });
  const studentPage = await openPhone(student, { microphonePath });
  await expect(getText(studentPage, 'Étude en ré')).toBeVisible();
  await pressButton(studentPage, 'Practice');
  await expect(getScoreCanvas(studentPage)).toBeVisible();
  await recordAttempt(studentPage, microphonePath);

  const { pitch, total } = await readShownScores(studentPage);
  expect(pitch).toBeLessThan(100);
  expect(total).toBeGreaterThan(75);
  await expect(studentPage.getByLabel('0:01: wrong note')).toBeVisible();
});

/** Records a draft as a new teacher and returns the page, which shows the draft's form. */
async function recordDraft({ backend, openPhone }) {
  const microphonePath = writePerformanceFile(SCALE_ID, { barRange: { startBar: 1, endBar: 1 } });
  const page = await openPhone(await createTeacher(backend), { microphonePath });
  await pressButton(page, 'Library');
  await pressButton(page, 'Record');
  await getText(page, 'Ready when you are').waitFor();
  await recordAttempt(page, microphonePath);
  await getButton(page, 'Record again').waitFor();
  return page;
}

test("a teacher's recording survives a restart before it is saved", async ({ backend, openPhone }) => {
  const page = await recordDraft({ backend, openPhone });

  await page.reload();
  await pressButton(page, 'Library');
  await pressButton(page, 'Finish');

  await expect(getButton(page, 'Record again')).toBeVisible();
});

test("a teacher's recording is saved offline", async ({ backend, openPhone }) => {
  const page = await recordDraft({ backend, openPhone });

  await page.context().setOffline(true);
  await fillField(page, 'Title', 'Long bows');
  await chooseOption(page, 'Instrument', 'Violin');
  await pressButton(page, 'Save to library');
  await expect(getText(page, 'You can assign it as soon as')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(page, 'Assign')).toBeEnabled();
});

test("an owner's new title and bpm reach an open assignment", async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const content = await createAudioOnlyContent(backend, { teacher });
  const assignment = await assignPiece(backend, { teacher, student, contentId: content.id });
  const page = await openPhone(teacher);

  await pressButton(page, 'Library');
  await pressButton(page, 'Long bows, Violin');
  await pressButton(page, 'Edit');
  await fillField(page, 'Title', 'Slow bows');
  await fillField(page, 'Beats per minute', '52');
  await pressButton(page, 'Save');

  await expect
    .poll(() => readStoredAssignment(backend, assignment))
    .toMatchObject({ content: { title: 'Slow bows', bpm: 52 } });
});
