import { readFileSync } from 'node:fs';
import { readCatalogEntry } from '@etudio/catalog';
import { importBuiltCatalog } from '@etudio/dev/fixtures/catalog.js';
import { createAudioOnlyContent, createUpload, SCALE_ID, shareWithTeacher } from '@etudio/dev/fixtures/content.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { writePerformanceFile } from '@etudio/dev/fixtures/performanceAudio.js';
import { createScannedScore } from '@etudio/dev/fixtures/scannedScore.js';
import { chooseOption, fillField, getButton, getText, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { chooseFile, getScoreCanvas, openLibraryItem, fillSearch } from '../support/library.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

async function createUploadInState(backend, options, fields) {
  const { id } = await createUpload(backend, options);
  await backend.db.doc(`content/${id}`).update(fields);
}

async function captureDetail(page, title, name) {
  await openLibraryItem(page, title);
  await getScoreCanvas(page).waitFor();
  await captureScreen(page, name);
}

test('library of a teacher', async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  const colleague = await createTeacher(backend, { name: 'Omar Haddad' });
  await importBuiltCatalog(backend);
  const lesson = await createUpload(backend, { teacher: colleague, title: 'Bow study', level: 2 });
  await shareWithTeacher(backend, { content: lesson, owner: colleague, colleague: teacher });
  await createUploadInState(
    backend,
    { teacher, title: 'Gavotte' },
    { processing: 'failed', failureReason: 'no-signal' },
  );
  await createUploadInState(backend, { teacher, level: 3 }, { processing: 'processing', durationSec: null });
  const page = await openPhone(teacher);

  await pressButton(page, 'Library');
  await pressButton(page, 'Instrument');
  await captureScreen(page, 'library-list-filter');
  await page.getByRole('radio', { name: 'Violin' }).click();
  await page.getByTestId('incipit').nth(2).waitFor();
  await captureScreenVariants(page, 'library-list-teacher');
  await fillSearch(page, 'bagpipes');
  await captureScreen(page, 'library-list-no-match');

  const titlesByState = {
    publisher: 'Ode to Joy',
    shared: 'Bow study',
    processing: 'Recital piece',
    failed: 'Gavotte',
  };
  for (const [state, title] of Object.entries(titlesByState)) {
    await captureDetail(page, title, `library-detail-${state}`);
    await pressButton(page, 'Back');
  }
  await fillSearch(page, '');
  await page.context().setOffline(true);
  await page.getByTestId('incipit').first().waitFor();
  await captureScreen(page, 'library-list-offline');
  await captureDetail(page, 'Ode to Joy', 'library-detail-offline');
});

test('library of a student', async ({ backend, openPhone }) => {
  await importBuiltCatalog(backend);
  const teacher = await createTeacher(backend);
  const page = await openPhone(await createStudent(backend, { teacher, instrument: 'piano' }));

  await pressButton(page, 'Library');
  await page.getByTestId('incipit').nth(4).waitFor();
  await captureScreen(page, 'library-list-student');
  await openLibraryItem(page, 'Minuet in G', 'Piano');
  await getScoreCanvas(page).waitFor();
  await captureScreen(page, 'library-detail-student');
});

test('uploading, editing and sharing', async ({ backend, openPhone }) => {
  const colleague = await createTeacher(backend, { name: 'Omar Haddad' });
  const page = await openPhone(await createTeacher(backend));
  await pressButton(page, 'Library');
  await pressButton(page, 'Upload');
  await captureScreen(page, 'library-upload-empty');
  await pressButton(page, 'Upload to library');
  await captureScreen(page, 'library-upload-errors');

  const score = await createScannedScore({ encoding: 'CCITT', pageCount: 12 });
  await chooseFile(page, 'Choose a PDF', { name: 'Spring recital.pdf', buffer: score });
  const audio = readFileSync(readCatalogEntry(SCALE_ID).audioPath);
  await chooseFile(page, 'Choose audio', { name: 'New Recording 12.mp3', buffer: audio });
  await chooseOption(page, 'Instrument', 'Violin');
  await captureScreenVariants(page, 'library-upload-filled');
  await page.route('**/etudio-api', async (route) => {
    if (route.request().postData()?.includes('"audio"')) await captureScreen(page, 'library-upload-progress');
    await route.continue();
  });
  await pressButton(page, 'Upload to library');
  await getButton(page, 'Share').waitFor();
  await getScoreCanvas(page).waitFor();
  await captureScreenVariants(page, 'library-detail-upload');

  await pressButton(page, 'Show the score full screen');
  await getButton(page, 'Share').waitFor({ state: 'hidden' });
  await getScoreCanvas(page).waitFor();
  await captureScreen(page, 'library-score-scan');
  await pressButton(page, 'Close');

  await pressButton(page, 'Share');
  await fillField(page, "Teacher's email", 'omar@example.com');
  await pressButton(page, 'Find teacher');
  await getText(page, 'No teacher on Etudio').waitFor();
  await captureScreen(page, 'library-share-not-found');
  await fillField(page, "Teacher's email", colleague.email);
  await pressButton(page, 'Find teacher');
  await getButton(page, 'Share with Omar').waitFor();
  await captureScreen(page, 'library-share-found');
  await pressButton(page, 'Share with Omar');
  await getButton(page, 'Stop sharing with Omar Haddad').waitFor();
  await captureScreen(page, 'library-share-shared');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'library-edit-form');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'library-edit-delete');
  await pressButton(page, 'Delete piece');
  await getButton(page, 'Upload').waitFor();
});

test('recording an audio-only assignment', async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  await createAudioOnlyContent(backend, { teacher });
  const page = await openPhone(teacher, { microphonePath: writePerformanceFile('ode-to-joy-violin') });
  await pressButton(page, 'Library');
  await pressButton(page, 'Long bows, Violin');
  await captureScreen(page, 'library-detail-audio-only');
  await pressButton(page, 'Back');

  await pressButton(page, 'Record');
  await captureScreen(page, 'library-record-idle');
  await pressButton(page, 'Record');
  await getText(page, /^0:0[2-9]$/).waitFor();
  await captureScreenVariants(page, 'library-record-recording');
  await pressButton(page, 'Stop');
  await getButton(page, 'Record again').waitFor();
  await captureScreen(page, 'library-record-review');
  await pressButton(page, 'Close');
  await captureScreen(page, 'library-list-draft');

  await pressButton(page, 'Finish');
  await page.context().setOffline(true);
  await fillField(page, 'Title', 'Vibrato warm-up');
  await chooseOption(page, 'Instrument', 'Violin');
  await pressButton(page, 'Save to library');
  await captureScreen(page, 'library-detail-queued');
});

test('recording with the microphone denied', async ({ backend, openPhone }) => {
  const page = await openPhone(await createTeacher(backend), { permissions: [] });
  await pressButton(page, 'Library');
  await pressButton(page, 'Record');
  await getText(page, 'Etudio needs the microphone').waitFor();
  await captureScreen(page, 'library-record-denied');
});
