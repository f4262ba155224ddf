import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createInviteFormSchema, getInviteDisplayStatus } from './invites.js';

const formSchema = createInviteFormSchema('2027-01-13');
const CHILD_VALUES = { studentName: 'Ava', birthDate: '2015-01-13', instrument: 'violin', email: '', parentEmail: '' };
const SENT_INVITE = { status: 'pending', delivery: 'sent', sentAt: 0, expiresAt: 1_000_000 };

function listInvalidFields(values) {
  return formSchema.safeParse(values).error.issues.map(({ path }) => path[0]);
}

test('reports every empty field at once', () => {
  const emptyValues = { studentName: '', birthDate: null, instrument: null, email: '', parentEmail: '' };

  assert.deepEqual(listInvalidFields(emptyValues), ['studentName', 'birthDate', 'instrument', 'email']);
});

test("requires the parent's email for a child", () => {
  assert.deepEqual(listInvalidFields({ ...CHILD_VALUES, email: 'ava@example.com' }), ['parentEmail']);
});

test("keeps only the parent's email for a child", () => {
  const { email, parentEmail } = formSchema.parse({
    ...CHILD_VALUES,
    email: 'ava@',
    parentEmail: ' Name@Example.COM ',
  });

  assert.deepEqual({ email, parentEmail }, { email: null, parentEmail: 'name@example.com' });
});

test('turns a line break in the name into a space', () => {
  const values = { ...CHILD_VALUES, studentName: 'Ava\r\nNguyen', parentEmail: 'linh@example.com' };

  assert.equal(formSchema.parse(values).studentName, 'Ava Nguyen');
});

test('shows a pending invite as expired from expiresAt', () => {
  assert.equal(getInviteDisplayStatus(SENT_INVITE, 1_000_000), 'expired');
});

test('shows an invite as undelivered when sending never finished', () => {
  assert.equal(getInviteDisplayStatus({ ...SENT_INVITE, delivery: 'sending' }, 60_000), 'undelivered');
});
