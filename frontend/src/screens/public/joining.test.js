import { act, screen, userEvent } from '@testing-library/react-native';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { CHILD_PROFILE, PARENT_PROFILE } from '../../../tests/accountSupport';
import { fillField, pressButton } from '../../../tests/userActions';
import { signInWithPassword, signInWithToken } from '../../api/credentialService';
import AccountListener from '../../navigation/listeners/AccountListener';
import { createAppError } from '../../utils/errors';

jest.mock('../../api/credentialService', () => ({ signInWithPassword: jest.fn(), signInWithToken: jest.fn() }));

const CODE = 'ACDE2345';
const INVITE = {
  kind: 'invite',
  role: 'parent',
  email: 'yuki@example.com',
  teacherName: 'Clara Novak',
  studentName: 'Ken Tanaka',
  instrument: 'piano',
  hasStudent: false,
  account: 'none',
};

function renderInvite(role, previewFields) {
  callFunction.mockResolvedValue({ ...INVITE, ...previewFields });
  return renderScreen(role, 'AcceptInvite', { params: { code: CODE } });
}

async function submitSignIn(email) {
  await fillField('Email', email);
  await fillField('Password', 'secret');
  await pressButton('Sign in');
}

describe('Sign in', () => {
  test('ignores letter case and surrounding spaces in the email', async () => {
    await renderScreen('guest', 'Home');

    await submitSignIn(' Name@Example.COM ');

    expect(signInWithPassword.mock.lastCall[1]).toEqual({ email: 'name@example.com', password: 'secret' });
  });

  test('opens the profile that signed in', async () => {
    signInWithPassword.mockResolvedValue(PARENT_PROFILE);
    const { openProfile } = await renderScreen('guest', 'Home');

    await submitSignIn('yuki@example.com');

    expect(openProfile).toHaveBeenCalledWith(PARENT_PROFILE);
  });

  test.each([
    ['auth/invalid-credential', /email or password isn't right/],
    ['auth/network-request-failed', /You're offline/],
  ])('explains %s inline', async (code, expectedText) => {
    signInWithPassword.mockRejectedValue({ code });
    await renderScreen('guest', 'Home');

    await submitSignIn('yuki@example.com');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('Reset password does not say whether the email has an account', async () => {
  callFunction.mockResolvedValue(null);
  await renderScreen('guest', 'ResetPassword', { params: { email: 'yuki@example.com' } });

  await pressButton('Send link');

  expect(screen.getByText(/If yuki@example.com has an Etudio account/)).toBeOnTheScreen();
});

describe('Accept invite', () => {
  test.each([
    ['code-unknown', /don't know that code/],
    ['code-replaced', /newer invite/],
    ['invite-used', /already used/],
    ['invite-revoked', /was canceled/],
    ['invite-expired', /expired after 14 days/],
    ['invite-role-conflict', /different kind of Etudio account/],
  ])('has its own words for %s', async (reason, expectedText) => {
    callFunction.mockRejectedValue(createAppError(reason));

    await renderScreen('guest', 'AcceptInvite', { params: { code: CODE } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("requires a parent's consent", async () => {
    await renderInvite('guest');

    await pressButton('Create account');

    expect(screen.getByText('Check the box to give your permission.')).toBeOnTheScreen();
  });

  test("creates an adult student's account with the invited name", async () => {
    await renderInvite('guest', { role: 'student' });

    await fillField('Password', 'practice-daily');
    await pressButton('Create account');

    const expectedInput = {
      code: CODE,
      name: 'Ken Tanaka',
      password: 'practice-daily',
      hasConsent: false,
      timeZone: 'UTC',
    };
    expect(callFunction).toHaveBeenLastCalledWith({}, 'acceptInviteWithNewAccount', expectedInput);
  });

  test('makes a signed-in parent say whether the child is new', async () => {
    await renderInvite('parent', { account: 'caller' });

    await pressButton('Accept invite');

    expect(screen.getByText('Choose who this invite is for.')).toBeOnTheScreen();
  });

  test.each([
    ['Mia Tanaka', 'student-1'],
    ['Add Ken as a new child', null],
  ])('accepts for the choice "%s"', async (option, childId) => {
    await renderInvite('parent', { account: 'caller' });

    await userEvent.press(screen.getByRole('radio', { name: option }));
    await userEvent.press(screen.getByRole('checkbox'));
    await pressButton('Accept invite');

    expect(callFunction).toHaveBeenLastCalledWith({}, 'acceptInviteWithOwnAccount', {
      code: CODE,
      childId,
      hasConsent: true,
    });
  });

  test('tells a signed-in user that the invite is for another account', async () => {
    await renderInvite('teacher');

    expect(screen.getByText(/isn't the account that's open/)).toBeOnTheScreen();
  });

  test("opens a child's profile with a sign-in code", async () => {
    signInWithToken.mockResolvedValue(CHILD_PROFILE);
    const { openProfile } = await renderInvite('guest', { kind: 'childSignIn' });

    await pressButton('Start practicing');

    expect(openProfile).toHaveBeenCalledWith(CHILD_PROFILE);
  });

  test.each(['guest', 'parent'])('opens from a deep link while a %s uses the app', async (role) => {
    callFunction.mockResolvedValue(INVITE);
    const { adapters, navigation } = await renderScreen(role, 'Home', { sibling: <AccountListener /> });
    const [onUrl] = adapters.watchAppLinks.mock.lastCall;

    await act(async () => onUrl('etudio://invite/WXY23456'));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'AcceptInvite', params: { code: 'WXY23456' } });
  });
});
