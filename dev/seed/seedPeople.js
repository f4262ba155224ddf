import { addDays, subDays } from 'date-fns';
import { withFixedClock } from '../fixtures/homework.js';
import { createParent, createStudent, createTeacher } from '../fixtures/people.js';

const ACCOUNT_AGE_DAYS = 60;

/** The accounts that can sign in, by the name of each in seedStudio's result. */
export const ACCOUNTS = {
  teacher: { label: 'Teacher', mailbox: 'clara', name: 'Clara Novak' },
  parent: { label: 'Parent', mailbox: 'yuki', name: 'Yuki Tanaka' },
  sofia: { label: 'Student', mailbox: 'sofia', name: 'Sofía Reyes' },
  jonas: { label: 'Student', mailbox: 'jonas', name: 'Jonas Berg' },
  noor: { label: 'Student', mailbox: 'noor', name: 'Noor Haddad' },
  leo: { label: 'Overdue student', mailbox: 'leo', name: 'Leo Okafor' },
  colleague: { label: 'Colleague', mailbox: 'daniel', name: 'Daniel Moreau' },
  newTeacher: { label: 'New teacher', mailbox: 'priya', name: 'Priya Raman' },
  lapsedTeacher: { label: 'Lapsed teacher', mailbox: 'henrik', name: 'Henrik Lund' },
};

export function getAccountEmail({ mailbox }, emailSuffix = '') {
  return `${mailbox}${emailSuffix}@etudio.test`;
}

async function resolveValues(promisesByName) {
  const entries = Object.entries(promisesByName).map(async ([name, promise]) => [name, await promise]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Creates ACCOUNTS and the children `mia` and `ken`, and returns their user records by those names. */
export async function seedPeople(currentContext, emailSuffix) {
  const now = currentContext.getNow();
  const context = withFixedClock(currentContext, subDays(now, ACCOUNT_AGE_DAYS));
  const createAccount = (createUser, account, details) =>
    createUser(context, { name: account.name, email: getAccountEmail(account, emailSuffix), ...details });
  const subscribed = { subscription: { plan: 'annual', periodEnd: addDays(now, 365 - ACCOUNT_AGE_DAYS) } };
  const lapsed = { subscription: { status: 'expired', periodEnd: subDays(now, 9) } };

  const adults = await resolveValues({
    teacher: createAccount(createTeacher, ACCOUNTS.teacher, subscribed),
    colleague: createAccount(createTeacher, ACCOUNTS.colleague, subscribed),
    newTeacher: createAccount(createTeacher, ACCOUNTS.newTeacher, subscribed),
    lapsedTeacher: createAccount(createTeacher, ACCOUNTS.lapsedTeacher, lapsed),
    parent: createAccount(createParent, ACCOUNTS.parent),
  });
  const { teacher, parent } = adults;
  const family = { teacher, parents: [parent] };
  const students = await resolveValues({
    mia: createStudent(context, { ...family, name: 'Mia Tanaka', instrument: 'violin' }),
    ken: createStudent(context, { ...family, name: 'Ken Tanaka', instrument: 'piano', birthDate: '2018-09-21' }),
    sofia: createAccount(createStudent, ACCOUNTS.sofia, { teacher, instrument: 'clarinet' }),
    jonas: createAccount(createStudent, ACCOUNTS.jonas, { teacher, instrument: 'voice' }),
    noor: createAccount(createStudent, ACCOUNTS.noor, { teacher, instrument: 'violin' }),
    leo: createAccount(createStudent, ACCOUNTS.leo, { teacher, instrument: 'piano' }),
    lapsedTeacherStudent: createStudent(context, {
      teacher: adults.lapsedTeacher,
      name: 'Elena Rossi',
      instrument: 'cello',
    }),
  });
  return { ...adults, ...students };
}
