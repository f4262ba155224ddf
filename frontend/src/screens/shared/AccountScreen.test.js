import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { FAMILY_PROFILES } from '../../../tests/accountSupport';
import { fillField, pressButton } from '../../../tests/userActions';
import { buildSubscription, STUDIO_RECORDS } from '../../../tests/records';
import { confirmPassword } from '../../api/credentialService';
import AccountListener from '../../navigation/listeners/AccountListener';
import { getRecordingPath } from '../../store/media/mediaPaths';
import { readQueueEntries, writeQueueEntries } from '../../store/queue/queueStorage';

const mockUnregisterDevice = jest.fn();

jest.mock('../../api/credentialService', () => ({ confirmPassword: jest.fn() }));
jest.mock('../../hooks/notifications/useUnregisterDevice', () => () => mockUnregisterDevice);

const QUEUED_RECORDING = {
  id: 'attempt-1',
  kind: 'attempt',
  state: 'waiting',
  failureCount: 0,
  payload: { attempt: {} },
};

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

async function deleteAccount() {
  await pressButton('Delete account');
  await fillField('Password', 'secret');
  await pressButton('Delete for good');
}

beforeEach(() => AsyncStorage.clear());

test.each([
  ['teacher', 'Subscription', 'Subscription'],
  ['teacher', 'Notifications', 'NotificationSettings'],
  ['student', 'Notifications', 'NotificationSettings'],
  ['parent', 'Notifications', 'NotificationSettings'],
  ['parent', 'Reset password', 'ResetPassword'],
])('leads a %s to %s', async (role, label, expectedRoute) => {
  const { navigation } = await renderScreen(role, 'Account');

  await pressButton(label);

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});

test('shows a new name while it waits to be sent', async () => {
  await renderScreen('parent', 'Account', { isOnline: false });

  await pressButton('Edit name');
  await fillField('Your name', ' Yuki  Berg ');
  await pressButton('Save');

  expect(screen.getByText('Yuki Berg')).toBeOnTheScreen();
});

test('shows what another profile has waiting', async () => {
  await writeQueueEntries('student-1', [QUEUED_RECORDING]);

  await renderScreen('parent', 'Account', { profiles: FAMILY_PROFILES });

  expect(screen.getByText('1 waiting to send')).toBeOnTheScreen();
});

describe('signing out', () => {
  test('warns about an unsent recording', async () => {
    await renderScreen('student', 'Account', { state: { queue: [QUEUED_RECORDING] } });

    await pressButton('Sign out');

    expect(screen.getByText(/1 recording hasn't been sent/)).toBeOnTheScreen();
  });

  test('keeps an unsent recording', async () => {
    await writeQueueEntries('student-1', [QUEUED_RECORDING]);
    await renderScreen('student', 'Account');

    await signOut();

    expect(await readQueueEntries('student-1')).toEqual([QUEUED_RECORDING]);
  });

  test('removes the push token', async () => {
    await renderScreen('teacher', 'Account');

    await signOut();

    expect(mockUnregisterDevice).toHaveBeenCalledWith('teacher-1');
  });

  test("takes a parent's children off the phone too", async () => {
    const { removeProfile } = await renderScreen('parent', 'Account', { profiles: FAMILY_PROFILES });

    await signOut();

    expect(removeProfile.mock.calls).toEqual([['student-1'], ['parent-1']]);
  });
});

describe('deleting', () => {
  test("erases a deleted child's queued audio", async () => {
    callFunction.mockResolvedValue({ deletedUserIds: ['parent-1', 'student-1'] });
    const { adapters } = await renderScreen('parent', 'Account', { profiles: FAMILY_PROFILES });
    const recordingPath = getRecordingPath('student-1', 'attempt-1');
    await adapters.files.moveToPath('file:///recording.m4a', recordingPath);

    await deleteAccount();

    expect(await adapters.files.findUri(recordingPath)).toBeNull();
  });

  test('stops at a wrong password', async () => {
    confirmPassword.mockRejectedValueOnce({ code: 'auth/invalid-credential' });
    await renderScreen('teacher', 'Account');

    await deleteAccount();

    expect(screen.getByText("That password isn't right.")).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('warns that Apple keeps charging', async () => {
    await renderScreen('teacher', 'Account', {
      records: { subscriptions: [buildSubscription({ source: 'appStore' })] },
    });

    await pressButton('Delete account');

    expect(screen.getByText(/Apple keeps charging/)).toBeOnTheScreen();
  });

  test('is not offered to a child', async () => {
    await renderScreen('student', 'Account');

    expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
  });
});

describe('AccountListener', () => {
  const usersInTokyo = STUDIO_RECORDS.users.map((user) => ({ ...user, timeZone: 'Asia/Tokyo' }));
  const renderListener = (options) => renderScreen('student', 'Home', { sibling: <AccountListener />, ...options });

  test("stores the phone's time zone", async () => {
    const { session } = await renderListener({ records: { users: usersInTokyo } });

    expect(session.store.getState().queue).toMatchObject([{ kind: 'userUpdate', payload: { timeZone: 'UTC' } }]);
  });

  test("keeps another phone's later time zone", async () => {
    const state = { preferences: { reportedTimeZone: 'UTC' } };

    const { session } = await renderListener({ records: { users: usersInTokyo }, state });

    expect(session.store.getState().queue).toEqual([]);
  });

  test.each([
    { isDeleted: true, expectedQueue: [] },
    { isDeleted: false, expectedQueue: [QUEUED_RECORDING] },
  ])(
    "erases a signed-out user's queue only for a deleted account: $isDeleted",
    async ({ isDeleted, expectedQueue }) => {
      callFunction.mockResolvedValue({ isDeleted });
      await writeQueueEntries('student-2', [QUEUED_RECORDING]);

      await renderListener();

      expect(await readQueueEntries('student-2')).toEqual(expectedQueue);
    },
  );

  test('removes a profile whose account was deleted on another phone', async () => {
    const { database, removeProfile } = await renderListener();

    await act(async () => database.setRecords('users', []));

    expect(removeProfile).toHaveBeenCalledWith('student-1');
  });
});
