import { SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { getText, pressButton, setSlider } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import {
  assignToNewStudent,
  getFigure,
  readShownScores,
  readStoredAssignment,
  recordAttempt,
  writeCountedInPerformance,
} from '../support/practice.js';

test('acceptance 5: a third attempt of 85 or more at the goal tempo submits the assignment', async ({
  backend,
  openPhone,
}) => {
  const { student, assignment } = await assignToNewStudent(backend, {
    targetScore: 80,
    minAttempts: 3,
    goalTempo: 100,
  });
  await submitAttempt(backend, { assignment, tempoPct: 70, errors: { wrong: [1, 5, 9] } });
  await submitAttempt(backend, { assignment, tempoPct: 80, errors: { wrong: [1, 5] } });
  const microphonePath = writeCountedInPerformance(SCALE_ID, { tempoPct: 100 });
  const page = await openPhone(student, { microphonePath });

  await pressButton(page, 'Practice');
  await setSlider(page, 'Tempo', 100);
  await expect(getText(page, '100% · 90 bpm')).toBeVisible();
  await recordAttempt(page, microphonePath);

  expect((await readShownScores(page)).total).toBeGreaterThanOrEqual(85);
  await expect(getText(page, 'Goal met!')).toBeVisible();
  await expect(getFigure(page, 'Done: 3 of 3 attempts')).toBeVisible();
  await expect(getFigure(page, 'Done: Score 80 at 100% tempo')).toBeVisible();
  expect((await readStoredAssignment(backend, assignment)).status).toBe('submitted');
});
