import { emailSchema, MAX_NAME_LENGTH, nameSchema, SUBSCRIPTION_PLANS, SUBSCRIPTION_STATUSES } from '@etudio/domain';
import commander from 'commander';
import { z } from 'zod';
import { findUserByEmail } from '../src/accounts/authUsers.js';
import { setWebSubscription } from '../src/billing/setWebSubscription.js';
import { createTeacher } from './createTeacher.js';
import { importCatalog } from './importCatalog.js';

const { Command, InvalidOptionArgumentError, Option } = commander;

function createOptionParser(schema, expectedForm) {
  return (value) => {
    const result = schema.safeParse(value);
    if (!result.success) throw new InvalidOptionArgumentError(`Expected ${expectedForm}.`);
    return result.data;
  };
}

const parseEmail = createOptionParser(emailSchema, 'an email address');
const parseName = createOptionParser(nameSchema, `1 to ${MAX_NAME_LENGTH} characters`);
const parseInstant = createOptionParser(
  z.union([z.iso.date(), z.iso.datetime({ offset: true })]).transform(Date.parse),
  'YYYY-MM-DD, or an ISO 8601 time with a zone',
);

async function handleCreateTeacher(context, { email, name }) {
  await createTeacher(context, { email, name });
  console.log(`Emailed ${email} a link to set a password.`);
}

async function handleSetSubscription(context, { email, ...fields }) {
  const user = await findUserByEmail(context, email);
  if (user?.role !== 'teacher') throw new Error(`no teacher has the email ${email}`);
  const { plan, status, periodEnd } = await setWebSubscription(context, { teacherId: user.id, ...fields });
  console.log(`${email}: ${plan}, ${status}, period ends ${new Date(periodEnd).toISOString()}`);
}

async function handleImportCatalog(context, directory) {
  const { importedIds, unchangedIds, failures } = await importCatalog(context, directory);
  for (const { id, message } of failures) console.error(`${id}: ${message}`);
  console.log(`${importedIds.length} imported, ${unchangedIds.length} unchanged, ${failures.length} failed.`);
  if (failures.length > 0) process.exitCode = 1;
}

function createProgram(createContext) {
  const program = new Command('npm run admin --');
  program
    .command('create-teacher')
    .description('create a teacher and email a link to set the password')
    .requiredOption('--email <address>', 'the address that the teacher signs in with', parseEmail)
    .requiredOption('--name <name>', 'the name that families see', parseName)
    .action((options) => handleCreateTeacher(createContext(['mailer']), options));
  program
    .command('set-subscription')
    .description("record a teacher's subscription from the web service")
    .requiredOption('--email <address>', "the teacher's address", parseEmail)
    .addOption(new Option('--plan <plan>').choices(SUBSCRIPTION_PLANS).default('monthly'))
    .addOption(new Option('--status <status>').choices(SUBSCRIPTION_STATUSES).default('active'))
    .option('--period-end <date>', 'the end of the paid period (default: one period from now)', parseInstant)
    .action((options) => handleSetSubscription(createContext([]), options));
  program
    .command('import-catalog <directory>')
    .description('import or update publisher content')
    .action((directory) => handleImportCatalog(createContext(['storage']), directory));
  // An unquoted name would otherwise lose its last word without notice.
  for (const command of program.commands) command.allowExcessArguments(false);
  return program;
}

/** Runs the command line. `createContext(adapterNames)` returns a backend context with at least those adapters. */
export async function runAdminCommand(createContext) {
  try {
    await createProgram(createContext).parseAsync();
  } catch (error) {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  }
}
