import { SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { assignToNewStudent, recordAttempt, writeCountedInPerformance } from '../support/practice.js';

test('tempo steps: reaching the target score offers the next tempo, which is remembered', async ({
  backend,
  openPhone,
}) => {
  const { student } = await assignToNewStudent(backend, { startTempo: 100, goalTempo: 120 });
  const microphonePath = writeCountedInPerformance(SCALE_ID, { tempoPct: 100 });
  const page = await openPhone(student, { microphonePath });

  await pressButton(page, 'Practice');
  await recordAttempt(page, microphonePath);
  await pressButton(page, 'Go to 110%');
  await expect(getText(page, '110% · 99 bpm')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Practice');
  await expect(getText(page, '110% · 99 bpm')).toBeVisible();
});
