import { SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import {
  assignToNewStudent,
  getFigure,
  readShownScores,
  readStoredAssignment,
  recordAttempt,
  writeCountedInPerformance,
} from '../support/practice.js';

async function recordScale({ backend, openPhone }, { tempoPct, errors }) {
  const { student, assignment } = await assignToNewStudent(backend, { startTempo: tempoPct });
  const microphonePath = writeCountedInPerformance(SCALE_ID, { tempoPct, errors });
  const page = await openPhone(student, { microphonePath });
  await pressButton(page, 'Practice');
  await recordAttempt(page, microphonePath);
  return { page, assignment, scores: await readShownScores(page) };
}

test('acceptance 4: an attempt at 70% tempo gets four scores and counts once', async ({ backend, openPhone }) => {
  const { page, assignment, scores } = await recordScale({ backend, openPhone }, { tempoPct: 70 });

  for (const score of Object.values(scores)) expect(score).toBeGreaterThanOrEqual(80);
  await expect(getText(page, 'Played at 70% tempo')).toBeVisible();
  await expect(getFigure(page, 'Still to do: 1 of 3 attempts')).toBeVisible();
  expect(await readStoredAssignment(backend, assignment)).toMatchObject({
    attemptCount: 1,
    bestTotal: scores.total,
    status: 'inProgress',
  });
});

test('acceptance 4: one wrong note is marked, and scores a lower pitch than a clean take', async ({
  backend,
  openPhone,
}) => {
  const clean = await recordScale({ backend, openPhone }, { tempoPct: 100 });
  const { page, scores } = await recordScale({ backend, openPhone }, { tempoPct: 100, errors: { wrong: [6] } });

  expect(scores.pitch).toBeLessThan(clean.scores.pitch);
  await expect(getButton(clean.page, /: wrong note/)).toHaveCount(0);
  await expect(getButton(page, /: wrong note/)).toHaveCount(1);
  await expect(getText(page, 'Bar 2: you played C, not C♯')).toBeVisible();

  await pressButton(page, 'Bar 2: wrong note');
  await expect(getButton(page, 'Pause the recording')).toBeVisible();
  await expect(getText(page, 'Bar 2: C instead of C♯')).toBeVisible();
});
