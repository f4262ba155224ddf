import { readRecords } from '@etudio/backend/src/core/firestoreRecords.js';
import { SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { inviteStudent, readInviteCode } from '@etudio/dev/fixtures/invites.js';
import { createTeacher, createTestEmail } from '@etudio/dev/fixtures/people.js';
import { createParentAccount, enterCode, fillChildInvite, handOverPhone, waitForEmail } from '../support/accounts.js';
import { getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { listStoredAttempts, readShownScores, recordAttempt, writeCountedInPerformance } from '../support/practice.js';

async function readOnlyChild({ auth, db }, parentEmail) {
  const { uid } = await auth.getUserByEmail(parentEmail);
  const [{ studentId }] = await readRecords(db.collection('links').where('parentId', '==', uid));
  return { id: studentId, ...(await db.doc(`users/${studentId}`).get()).data() };
}

test('acceptance 2: an under-18 invite goes to the parent and links parent and child', async ({
  backend,
  openPhone,
}) => {
  const parentEmail = createTestEmail('parent');
  const teacherPhone = await openPhone(await createTeacher(backend));
  await pressButton(teacherPhone, 'Invite');
  await fillChildInvite(teacherPhone, ` ${parentEmail.toUpperCase()} `);
  await pressButton(teacherPhone, 'Send invite');
  await expect(getButton(teacherPhone, /Ava Nguyen.*Pending/)).toBeVisible();

  const parentPhone = await openPhone();
  const code = readInviteCode(await waitForEmail(parentEmail));
  await enterCode(parentPhone, code.toLowerCase().replace('-', ' '));
  await expect(getText(parentPhone, 'Clara Novak invited you')).toBeVisible();
  await expect(getText(parentPhone, 'Join as a parent')).toBeVisible();
  await createParentAccount(parentPhone);

  await expect(getButton(parentPhone, 'Hand to Ava')).toBeVisible();
  expect(await readOnlyChild(backend, parentEmail)).toMatchObject({ role: 'student', name: 'Ava Nguyen', email: null });
  await pressButton(teacherPhone, 'Back');
  await expect(getButton(teacherPhone, /Ava Nguyen.*Violin/)).toBeVisible();
});

test('the child of an accepted invite practices on the family phone', async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  const { email } = await inviteStudent(backend, { teacher });
  const microphonePath = writeCountedInPerformance(SCALE_ID);
  const page = await openPhone(null, { microphonePath });
  await enterCode(page, readInviteCode(await waitForEmail(email)));
  await createParentAccount(page);
  const student = await readOnlyChild(backend, email);
  await assignPiece(backend, { teacher, student, contentId: SCALE_ID, startTempo: 100 });

  await handOverPhone(page, 'Ava');
  await pressButton(page, 'Practice');
  await recordAttempt(page, microphonePath);

  const { total } = await readShownScores(page);
  expect(await listStoredAttempts(backend, student)).toMatchObject([{ state: 'scored', total }]);
});
