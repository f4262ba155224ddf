import { act, screen } from '@testing-library/react-native';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { CHILD_PROFILE, enterPin, FAMILY_PROFILES, PARENT_PROFILE } from '../../../tests/accountSupport';
import { fillField, pressButton } from '../../../tests/userActions';
import { createFakeSecureStorage } from '../../../tests/adapters/accountAdapters';
import { buildParentLink } from '../../../tests/records';
import { checkCredentials, signInWithPassword, signInWithToken } from '../../api/credentialService';
import NotificationListener from '../../navigation/listeners/NotificationListener';
import { readPinRecord, savePin, verifyPin } from '../../store/accounts/parentPin';
import { createAppError } from '../../utils/errors';

jest.mock('../../api/credentialService', () => ({
  checkCredentials: jest.fn(async () => true),
  confirmPassword: jest.fn(),
  signInWithPassword: jest.fn(),
  signInWithToken: jest.fn(),
}));

const PIN = '2468';
const CHILD_PARAMS = { studentId: 'student-1' };

async function createStorageWithPin(wrongAttemptCount = 0) {
  const secureStorage = createFakeSecureStorage();
  await savePin(secureStorage, 'parent-1', PIN);
  for (let count = 0; count < wrongAttemptCount; count += 1) await verifyPin(secureStorage, 'parent-1', '1111');
  return secureStorage;
}

beforeEach(() => {
  callFunction.mockResolvedValue({});
  signInWithToken.mockResolvedValue(CHILD_PROFILE);
  signInWithPassword.mockResolvedValue(PARENT_PROFILE);
});

describe('Handover', () => {
  const renderHandover = (options) => renderScreen('parent', 'Handover', { params: CHILD_PARAMS, ...options });

  test("opens the child's profile once a PIN is chosen and repeated", async () => {
    const { openProfile } = await renderHandover();

    await enterPin(PIN + PIN);

    expect(openProfile).toHaveBeenCalledWith(CHILD_PROFILE);
  });

  test('opens nothing when the repeated PIN differs', async () => {
    const { openProfile } = await renderHandover();

    await enterPin(`${PIN}1111`);

    expect(screen.getByText(/didn't match/)).toBeOnTheScreen();
    expect(openProfile).not.toHaveBeenCalled();
  });

  test('needs no network for a child who is already on the phone', async () => {
    callFunction.mockRejectedValue(createAppError('offline'));
    const adapters = { secureStorage: await createStorageWithPin() };

    const { openProfile } = await renderHandover({ adapters, profiles: FAMILY_PROFILES });

    expect(openProfile).toHaveBeenCalledWith(CHILD_PROFILE);
  });

  test('signs the child in again when the stored profile was revoked', async () => {
    checkCredentials.mockResolvedValueOnce(false);
    callFunction.mockResolvedValue({ customToken: 'new-token' });
    const adapters = { secureStorage: await createStorageWithPin() };

    await renderHandover({ adapters, profiles: FAMILY_PROFILES });

    expect(signInWithToken).toHaveBeenCalledWith(expect.any(Function), 'new-token');
  });

  test('offers Retry when the first handover fails', async () => {
    callFunction.mockRejectedValue(createAppError('offline'));

    await renderHandover({ adapters: { secureStorage: await createStorageWithPin() } });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

test('Parent PIN replaces the PIN', async () => {
  const secureStorage = await createStorageWithPin();
  await renderScreen('parent', 'ParentPin', { adapters: { secureStorage } });

  await enterPin('13571357');

  expect(await verifyPin(secureStorage, 'parent-1', '1357')).toBe(true);
});

test("does not register the parent for alerts again while a child's registration fails", async () => {
  callFunction.mockImplementation(async ({ userId }) => {
    if (userId === 'student-1') throw createAppError('signed-out');
  });
  const adapters = { getClient: (userId) => ({ userId }) };
  await renderScreen('parent', 'Home', { adapters, profiles: FAMILY_PROFILES, sibling: <NotificationListener /> });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(callFunction.mock.calls.filter(([{ userId }]) => userId === 'parent-1')).toHaveLength(1);
});

describe('Unlock profile', () => {
  function renderUnlock(secureStorage) {
    const options = { params: { userId: 'parent-1' }, profiles: FAMILY_PROFILES, adapters: { secureStorage } };
    return renderScreen('student', 'UnlockProfile', options);
  }

  test("opens the parent's profile with the PIN", async () => {
    const { openProfile } = await renderUnlock(await createStorageWithPin(4));

    await enterPin(PIN);

    expect(openProfile).toHaveBeenCalledWith(PARENT_PROFILE);
  });

  test('asks for the password after the fifth wrong PIN, counting earlier launches', async () => {
    const { openProfile } = await renderUnlock(await createStorageWithPin(4));

    await enterPin('1111');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
    expect(openProfile).not.toHaveBeenCalled();
  });

  test('asks for the password of a profile that has no PIN', async () => {
    await renderUnlock(createFakeSecureStorage());

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  test('says when the profile has been signed out', async () => {
    await renderScreen('student', 'UnlockProfile', { params: { userId: 'parent-1' } });

    expect(screen.getByText('That profile was signed out')).toBeOnTheScreen();
  });

  test('removes a blocked PIN once the password opens the profile', async () => {
    const secureStorage = await createStorageWithPin(5);
    await renderUnlock(secureStorage);

    await fillField('Password', 'secret');
    await pressButton('Open profile');

    expect(await readPinRecord(secureStorage, 'parent-1')).toBeNull();
  });
});

describe('Child settings', () => {
  const approval = {
    id: 'invite-1',
    studentId: 'student-1',
    studentName: 'Mia Tanaka',
    teacherName: 'Clara Novak',
    email: 'hiro@example.com',
    approvedBy: null,
    acceptedBy: null,
  };
  const renderSettings = (records) => renderScreen('parent', 'ChildSettings', { params: CHILD_PARAMS, records });

  async function requestCode() {
    callFunction.mockResolvedValue({ code: 'ACDE2345', expiresAt: Date.now() + 15 * 60_000 });
    await renderSettings();
    await pressButton(/Get a sign-in code/);
  }

  test('shows a sign-in code', async () => {
    await requestCode();

    expect(screen.getByText('ACDE-2345')).toBeOnTheScreen();
  });

  test('says when the sign-in code has expired', async () => {
    await requestCode();

    await act(async () => jest.advanceTimersByTime(15 * 60_000));

    expect(screen.getByText('This code has expired.')).toBeOnTheScreen();
  });

  test("signs the child's phones out, this one included", async () => {
    const { removeProfile } = await renderSettings();

    await pressButton("Sign out Mia's phones");
    await pressButton('Sign out everywhere');

    expect(callFunction).toHaveBeenCalledWith({}, 'signOutChild', CHILD_PARAMS);
    expect(removeProfile).toHaveBeenCalledWith('student-1');
  });

  test.each([
    ['Approve', null, 'approveParentInvite'],
    ['Decline', null, 'declineParentInvite'],
    ['Undo', 'parent-1', 'declineParentInvite'],
  ])("answers a teacher's request with %s", async (label, approvedBy, expectedOperation) => {
    await renderSettings({ parentApprovals: [{ ...approval, approvedBy }] });

    await pressButton(label);

    expect(callFunction).toHaveBeenCalledWith({}, expectedOperation, { inviteId: 'invite-1' });
  });

  test('removes a parent whom the viewer approved', async () => {
    const secondLink = buildParentLink({ id: 'link-2', parentId: 'parent-2', parentName: 'Hiro Tanaka' });
    const parentApprovals = [{ ...approval, approvedBy: 'parent-1', acceptedBy: 'parent-2' }];
    await renderSettings({ links: [buildParentLink(), secondLink], parentApprovals });

    await pressButton('Remove Hiro Tanaka');
    await pressButton('Remove');

    expect(callFunction).toHaveBeenCalledWith({}, 'declineParentInvite', { inviteId: 'invite-1' });
  });

  test("deletes the child's profile with the parent's password", async () => {
    await renderSettings();

    await pressButton("Delete Mia's profile");
    await fillField('Password', 'secret');
    await pressButton('Delete for good');

    expect(callFunction).toHaveBeenCalledWith({}, 'deleteChildAccount', CHILD_PARAMS, expect.any(Number));
  });
});
