import { addComment, assignPiece, submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { createParent, createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const WRONG_NOTES_BY_ATTEMPT = [[2, 6, 9], [2, 6], [2], []];

test("acceptance 8: a parent sees and plays all 4 attempts and reads the teacher's comment", async ({
  backend,
  openPhone,
}) => {
  const [teacher, parent] = await Promise.all([createTeacher(backend), createParent(backend)]);
  const student = await createStudent(backend, { teacher, parents: [parent] });
  const assignment = await assignPiece(backend, { teacher, student, contentId: 'd-major-scale-violin' });
  for (const wrong of WRONG_NOTES_BY_ATTEMPT) await submitAttempt(backend, { assignment, errors: { wrong } });
  await addComment(backend, { assignment, text: 'Lovely tone on the way down!' });
  const page = await openPhone(parent);

  await pressButton(page, /D major scale.*4 attempts/);

  await expect(page.getByRole('heading', { name: 'Comments' })).toBeVisible();
  await expect(getText(page, 'Lovely tone on the way down!')).toBeVisible();
  const playButtons = getButton(page, /^(Play|Pause) recording from/);
  await expect(playButtons).toHaveCount(4);
  for (const playButton of await playButtons.all()) {
    await playButton.click();
    await expect(playButton).toHaveAccessibleName(/^Pause/);
  }
  await expect(getText(page, /^0:0[2-9] \//).last()).toBeVisible();
});
