import { readFileSync } from 'node:fs';
import { readRecords } from '@etudio/backend/src/core/firestoreRecords.js';
import { readCatalogEntry } from '@etudio/catalog';
import { SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { writePerformanceFile } from '@etudio/dev/fixtures/performanceAudio.js';
import { findPickupSec, planCountIn } from '@etudio/domain';
import wavefile from 'wavefile';
import { getButton, pressButton } from './actions.js';

/** Creates a teacher and an adult student, and assigns the scale, or another `contentId`, with `goal`. */
export async function assignToNewStudent(backend, goal) {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const assignment = await assignPiece(backend, { teacher, student, contentId: SCALE_ID, ...goal });
  return { teacher, student, assignment };
}

/** Like writePerformanceFile, for a student who starts when the count-in ends. */
export function writeCountedInPerformance(catalogId, { tempoPct = 100, ...options } = {}) {
  const entry = readCatalogEntry(catalogId);
  const pickupSec = findPickupSec(entry.notation.timeline, options.barRange);
  const leadInSec = planCountIn(entry, { tempoPct, pickupSec }).durationSec;
  return writePerformanceFile(catalogId, { tempoPct, leadInSec, ...options });
}

function readDurationMs(wavPath) {
  const { data, fmt } = new wavefile.WaveFile(readFileSync(wavPath));
  return (1000 * data.chunkSize) / fmt.byteRate;
}

/** Presses Record and waits until Chromium has played the phone's `microphonePath` to its end. */
export async function playIntoMicrophone(page, microphonePath) {
  await pressButton(page, 'Record');
  // The first beat, or the level meter where there is no count-in, shows that the microphone is open.
  await page.getByLabel(/^(Count-in, beat [1-9]|Microphone level)/).waitFor();
  await page.waitForTimeout(readDurationMs(microphonePath));
}

/** Records the phone's `microphonePath` through the screen that is open, from Record to Stop. */
export async function recordAttempt(page, microphonePath) {
  await playIntoMicrophone(page, microphonePath);
  await pressButton(page, 'Stop');
}

/** Finds an element that is read as one label, such as a score or a goal condition. */
export function getFigure(page, name) {
  return page.getByRole('img', { name, exact: true });
}

/** Waits for a scored Result screen, and returns the `{ total, pitch, rhythm, tempo }` that it shows. */
export async function readShownScores(page) {
  await getButton(page, 'Try again').waitFor();
  async function readScore(label) {
    const text = await getFigure(page, new RegExp(`^${label} \\d+$`)).getAttribute('aria-label');
    return Number(text.split(' ')[1]);
  }
  const [total, pitch, rhythm, tempo] = await Promise.all(['Score', 'Pitch', 'Rhythm', 'Tempo'].map(readScore));
  return { total, pitch, rhythm, tempo };
}

export function listStoredAttempts({ db }, student) {
  return readRecords(db.collection('attempts').where('studentId', '==', student.id));
}

export async function readStoredAssignment({ db }, { id }) {
  return (await db.doc(`assignments/${id}`).get()).data();
}
