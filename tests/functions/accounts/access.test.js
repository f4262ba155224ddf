// Every case is a refusal and changes nothing, so the tests share one studio.
import { test } from 'node:test';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createTeacher } from '@etudio/dev/fixtures/people.js';
import { ROLES } from '@etudio/domain';
import { ADULT_BIRTH_DATE, createAccountStudio } from '../../support/testAccounts.js';
import { assertRefused } from '../../support/testContext.js';

const ROLES_BY_OPERATION = {
  acceptInviteWithOwnAccount: ['student', 'parent'],
  approveParentInvite: ['parent'],
  archiveStudent: ['teacher'],
  createChildCode: ['parent'],
  createChildToken: ['parent'],
  createInvite: ['teacher'],
  declineParentInvite: ['parent'],
  deleteAccount: ROLES,
  deleteChildAccount: ['parent'],
  requestParentInvite: ['teacher'],
  resendInvite: ['teacher'],
  restoreStudent: ['teacher'],
  revokeInvite: ['teacher'],
  signOutChild: ['parent'],
};
const PUBLIC_OPERATIONS = [
  'acceptInviteWithNewAccount',
  'getAccountStatus',
  'previewCode',
  'redeemChildCode',
  'requestPasswordReset',
];

const UNRELATED_CALLER_CASES = [
  ['approveParentInvite', 'otherParent', 'not-linked'],
  ['archiveStudent', 'otherTeacher', 'not-linked'],
  ['createChildCode', 'otherParent', 'not-linked'],
  ['createChildToken', 'otherParent', 'not-linked'],
  ['declineParentInvite', 'otherParent', 'not-linked'],
  ['deleteChildAccount', 'otherParent', 'not-linked'],
  ['requestParentInvite', 'otherTeacher', 'not-linked'],
  ['resendInvite', 'otherTeacher', 'not-found'],
  ['restoreStudent', 'otherTeacher', 'not-linked'],
  ['revokeInvite', 'otherTeacher', 'not-found'],
  ['signOutChild', 'otherParent', 'not-linked'],
];

const studio = await createAccountStudio();
const { context } = studio;
const validInput = {
  ...(await studio.requestParentInvite()),
  requestId: 'request-1',
  studentId: studio.student.id,
  studentName: 'Ava Nguyen',
  birthDate: ADULT_BIRTH_DATE,
  instrument: 'violin',
  email: 'ava@example.com',
  code: 'ACDE2345',
};

for (const [operation, allowedRoles] of Object.entries(ROLES_BY_OPERATION)) {
  test(`${operation} refuses a signed-out caller`, () =>
    assertRefused(callAs(context, null, operation, validInput), 'signed-out'));

  test(`${operation} refuses an account with no role`, () =>
    assertRefused(callAs(context, { id: 'bare-user' }, operation, validInput), 'wrong-role'));

  for (const role of ROLES.filter((candidate) => !allowedRoles.includes(candidate))) {
    test(`${operation} refuses a ${role}`, () =>
      assertRefused(callAs(context, studio[role], operation, validInput), 'wrong-role'));
  }

  test(`${operation} refuses malformed input`, () =>
    assertRefused(callAs(context, studio[allowedRoles[0]], operation, 'text'), 'invalid-input'));
}

for (const operation of PUBLIC_OPERATIONS) {
  test(`${operation} refuses malformed input`, () =>
    assertRefused(callAs(context, null, operation, { code: 'A'.repeat(5000), email: 'a@' }), 'invalid-input'));
}

for (const [operation, caller, expectedReason] of UNRELATED_CALLER_CASES) {
  test(`${operation} refuses an unrelated caller`, () =>
    assertRefused(callAs(context, studio[caller], operation, validInput), expectedReason));
}

for (const operation of ['createInvite', 'requestParentInvite', 'resendInvite']) {
  test(`${operation} refuses a teacher whose subscription has lapsed`, async () => {
    const lapsedTeacher = await createTeacher(context, { subscription: { status: 'expired' } });

    await assertRefused(callAs(context, lapsedTeacher, operation, validInput), 'subscription-required');
  });
}
