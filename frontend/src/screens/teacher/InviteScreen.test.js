import { screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { chooseOption, fillField, pressButton } from '../../../tests/userActions';
import { buildSubscription, buildTeacherLink } from '../../../tests/records';
import { createAppError } from '../../utils/errors';

const INVITE = {
  id: 'invite-1',
  teacherId: 'teacher-1',
  studentId: null,
  studentName: 'Ava Nguyen',
  role: 'parent',
  email: 'linh@example.com',
  status: 'pending',
  delivery: 'sent',
  expiresAt: Date.parse('2027-01-20T12:00:00Z'),
  createdAt: 0,
};

async function renderWithBirthDate(birthDate, records) {
  const DatePicker = ({ onConfirm }) => <Button title="Pick" onPress={() => onConfirm(birthDate)} />;
  await renderScreen('teacher', 'Invite', { adapters: { DatePicker }, records });
  await pressButton(/^Birth date/);
  await pressButton(/^Pick$/i);
}

async function submitChildInvite(records) {
  await renderWithBirthDate('2015-01-13', records);
  await fillField("Student's name", 'Ava Nguyen');
  await chooseOption(/^Instrument/, 'Violin');
  await fillField("Parent's email", 'linh@example.com');
  await pressButton('Send invite');
}

async function openInvite() {
  await renderScreen('teacher', 'Invite', { records: { invites: [INVITE] } });
  await pressButton(/Ava Nguyen/);
}

function renderStudentDetail(records) {
  return renderScreen('teacher', 'StudentDetail', { params: { studentId: 'student-1' }, records });
}

beforeEach(() => {
  callFunction.mockResolvedValue({ inviteId: INVITE.id });
});

test.each([
  ['2009-01-13', "Student's email"],
  ['2009-01-14', "Parent's email"],
])('a birth date of %s asks for "%s"', async (birthDate, expectedLabel) => {
  await renderWithBirthDate(birthDate);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('says when the email did not go out', async () => {
  await submitChildInvite({ invites: [{ ...INVITE, delivery: 'failed' }] });

  expect(screen.getByText(/the email to linh@example.com didn't go out/)).toBeOnTheScreen();
});

test('repeats the same request after a failure', async () => {
  callFunction.mockRejectedValue(createAppError('slow'));
  await submitChildInvite();

  await pressButton('Send invite');

  expect(callFunction).toHaveBeenNthCalledWith(2, ...callFunction.mock.calls[0]);
});

test('offers no form without a subscription', async () => {
  await renderScreen('teacher', 'Invite', { records: { subscriptions: [buildSubscription({ status: 'expired' })] } });

  expect(screen.queryByRole('button', { name: 'Send invite' })).toBeNull();
});

test.each([
  ['Pending', {}],
  ['Expired', { expiresAt: 1 }],
  ['Not sent', { delivery: 'failed' }],
  ['Needs approval', { status: 'awaitingApproval', studentId: 'student-1' }],
  ['Declined', { status: 'declined', studentId: 'student-1' }],
])('lists an invite as %s', async (expectedLabel, fields) => {
  await renderScreen('teacher', 'Invite', { records: { invites: [{ ...INVITE, ...fields }] } });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('resends an invite', async () => {
  await openInvite();

  await pressButton('Resend invite');

  expect(callFunction).toHaveBeenCalledWith({}, 'resendInvite', { inviteId: 'invite-1' });
});

test('links to Subscription when that blocks a resend', async () => {
  callFunction.mockRejectedValue(createAppError('subscription-required'));
  await openInvite();

  await pressButton('Resend invite');

  expect(screen.getByRole('button', { name: 'Subscription' })).toBeOnTheScreen();
});

test('revokes an invite after confirmation', async () => {
  await openInvite();

  await pressButton('Revoke invite');
  await pressButton('Revoke');

  expect(callFunction.mock.calls).toEqual([[{}, 'revokeInvite', { inviteId: 'invite-1' }]]);
});

test('asks to invite another parent', async () => {
  await renderStudentDetail();

  await pressButton('Invite another parent');
  await fillField("Parent's email", 'hiro@example.com');
  await pressButton('Ask for approval');

  const expectedInput = { requestId: expect.any(String), studentId: 'student-1', email: 'hiro@example.com' };
  expect(callFunction).toHaveBeenCalledWith({}, 'requestParentInvite', expectedInput);
});

test('archives a student after confirmation', async () => {
  await renderStudentDetail();

  await pressButton('Archive student');
  await pressButton('Archive');

  expect(callFunction.mock.calls).toEqual([[{}, 'archiveStudent', { studentId: 'student-1' }]]);
});

test('restores an archived student', async () => {
  await renderStudentDetail({ links: [buildTeacherLink({ active: false })] });

  await pressButton('Restore student');

  expect(callFunction).toHaveBeenCalledWith({}, 'restoreStudent', { studentId: 'student-1' });
});
