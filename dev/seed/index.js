import { deleteUser } from '@etudio/backend/src/accounts/deletion/deleteUser.js';
import { importBuiltCatalog } from '../fixtures/catalog.js';
import { submitAttempt } from '../fixtures/homework.js';
import { inviteStudent } from '../fixtures/invites.js';
import { HOMEWORK_PLANS, LIBRARY_PRACTICE } from './homeworkPlans.js';
import { seedConversations } from './seedConversations.js';
import { seedHomework } from './seedHomework.js';
import { ACCOUNTS, getAccountEmail, seedPeople } from './seedPeople.js';
import { seedUploads } from './seedUploads.js';
import { withoutTriggers } from './withoutTriggers.js';

export const TEST_LOGINS = Object.values(ACCOUNTS).map((account) => ({
  label: account.label,
  email: getAccountEmail(account),
}));

function listAssignedPieceIds() {
  return Object.values(HOMEWORK_PLANS).flatMap(({ assignments }) =>
    assignments.flatMap((plan) => plan.contentId ?? []),
  );
}

/** Creates the catalog and a studio in use, and returns its people (see seedPeople). `emailSuffix` allows several. */
export async function seedStudio(context, { emailSuffix } = {}) {
  const people = await seedPeople(context, emailSuffix);
  const { teacher } = people;
  // One attempt goes first, so that with triggers on, the emulator has an idle process for the events of the rest.
  await submitAttempt(context, { student: people.ken, ...LIBRARY_PRACTICE });
  const [uploads] = await Promise.all([
    seedUploads(context, people),
    importBuiltCatalog(context, listAssignedPieceIds()),
  ]);
  await Promise.all([
    importBuiltCatalog(context),
    ...Object.entries(HOMEWORK_PLANS).map(([studentName, plan]) =>
      seedHomework(context, { teacher, student: people[studentName], uploads }, plan),
    ),
    seedConversations(context, people),
    inviteStudent(context, { teacher, email: getAccountEmail({ mailbox: 'linh' }, emailSuffix) }),
  ]);
  return people;
}

/** Frees the test logins of an interrupted seed. Its other documents stay, but no login can reach them. */
async function deleteTestLogins(context) {
  const { users } = await context.auth.getUsers(TEST_LOGINS.map(({ email }) => ({ email })));
  await Promise.all(users.map(({ uid }) => deleteUser(context, uid)));
}

/** Seeds the emulators, unless an earlier run finished. */
export async function seedOnce(context) {
  const markerReference = context.db.doc('dev/seed');
  if ((await markerReference.get()).exists) return;

  console.log('Seeding the catalog and a studio…');
  await deleteTestLogins(context);
  await withoutTriggers(() => seedStudio(context));
  await markerReference.set({ finishedAt: new Date(context.getNow()) });
}
