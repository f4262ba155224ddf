import { getStandInUrl } from '@etudio/dev/environment.js';
import { createParent, createStudent, createTeacher, TEST_PASSWORD } from '@etudio/dev/fixtures/people.js';
import { formatCalendarDate } from '@etudio/domain';
import { subYears } from 'date-fns';
import { chooseDate, chooseOption, fillField, getText, pressButton } from './actions.js';
import { expect } from './fixtures.js';

export const PARENT_PIN = '2468';

export async function createFamily(backend) {
  const [teacher, parent] = await Promise.all([createTeacher(backend), createParent(backend)]);
  return { teacher, parent, student: await createStudent(backend, { teacher, parents: [parent] }) };
}

/** Waits until the local SMTP server has an email for `address`, and returns the latest. */
export async function waitForEmail(address) {
  const fetchEmails = async () =>
    (await fetch(`${getStandInUrl()}/inbox/emails?to=${encodeURIComponent(address)}`)).json();
  await expect.poll(fetchEmails).not.toHaveLength(0);
  return (await fetchEmails())[0];
}

export function readEmailLink({ text }) {
  return text.match(/^http\S+$/m)[0];
}

/** Fills the Invite screen for Ava Nguyen, a violinist born 12 years ago. */
export async function fillChildInvite(page, parentEmail) {
  await fillField(page, "Student's name", 'Ava Nguyen');
  await chooseDate(page, 'Birth date', formatCalendarDate(subYears(new Date(), 12)));
  await chooseOption(page, 'Instrument', 'Violin');
  await fillField(page, "Parent's email", parentEmail);
}

export async function enterCode(page, code) {
  await pressButton(page, 'I have an invite code');
  await fillField(page, 'Code', code);
  await pressButton(page, 'Continue');
}

export async function createParentAccount(page) {
  await fillField(page, 'Your name', 'Linh Nguyen');
  await fillField(page, 'Password', TEST_PASSWORD);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
  await getText(page, 'Hello, Linh').waitFor();
}

export async function enterPin(page, pin) {
  for (const digit of pin) await pressButton(page, digit);
}

/** Hands the phone from the parent's home to a child for the first time, which sets PARENT_PIN. */
export async function handOverPhone(page, childName) {
  await pressButton(page, `Hand to ${childName}`);
  await enterPin(page, PARENT_PIN);
  await enterPin(page, PARENT_PIN);
  await page.getByRole('heading', { name: `, ${childName}` }).waitFor();
}
