import { SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import {
  assignToNewStudent,
  listStoredAttempts,
  readShownScores,
  readStoredAssignment,
  recordAttempt,
  writeCountedInPerformance,
} from '../support/practice.js';

test('passage practice: two bars are scored alone, and cannot meet a whole-piece goal', async ({
  backend,
  openPhone,
}) => {
  const { student, assignment } = await assignToNewStudent(backend, {
    targetScore: 70,
    minAttempts: 1,
    startTempo: 100,
  });
  const barRange = { startBar: 2, endBar: 3 };
  const microphonePath = writeCountedInPerformance(SCALE_ID, { barRange });
  const page = await openPhone(student, { microphonePath });

  await pressButton(page, 'Practice');
  await pressButton(page, 'All bars');
  await pressButton(page, 'Bar 2');
  await pressButton(page, 'Bar 3');
  await pressButton(page, 'Done');
  await expect(getButton(page, 'Bars 2–3')).toBeVisible();
  await recordAttempt(page, microphonePath);

  expect((await readShownScores(page)).total).toBeGreaterThanOrEqual(70);
  await expect(getText(page, "A passage doesn't count toward the goal.")).toBeVisible();
  const [attempt] = await listStoredAttempts(backend, student);
  expect(attempt.barRange).toEqual(barRange);
  expect(attempt.noteMarks.flatMap((mark) => mark.noteIndex ?? [])).toEqual([4, 5, 6, 7, 8, 9, 10, 11]);
  expect(await readStoredAssignment(backend, assignment)).toMatchObject({
    status: 'inProgress',
    attemptCount: 0,
    bestTotal: null,
  });
});
