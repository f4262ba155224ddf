import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, screen } from '@testing-library/react-native';
import { createFakeNotifications } from '../../../tests/adapters/notificationAdapters';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import useUnregisterDevice from '../../hooks/notifications/useUnregisterDevice';
import { setConnected } from '../../store/connectionSlice';
import { AdapterContext } from '../../store/contexts';
import NotificationListener from './NotificationListener';

const FAMILY_PROFILES = [
  { userId: 'parent-1', role: 'parent' },
  { userId: 'student-1', role: 'student' },
];
const THREAD = { teacherId: 'teacher-1', studentId: 'student-1' };
const ASSIGNMENT = { assignmentId: 'target-1' };

function buildPayload(kind, role, fields) {
  return { kind, recipientId: `${role}-1`, targetId: 'target-1', ...THREAD, ...fields };
}

function renderListener(role, { routeName = 'Home', launchTap, permission, ...options } = {}) {
  const adapters = {
    notifications: createFakeNotifications({ launchTap, permission }),
    getClient: (userId) => userId ?? 'guest',
  };
  return renderScreen(role, routeName, { adapters, sibling: <NotificationListener />, ...options });
}

function listCalls(expectedOperation) {
  return callFunction.mock.calls
    .filter(([, operation]) => operation === expectedOperation)
    .map(([client, , input]) => ({ client, ...input }));
}

beforeEach(() => AsyncStorage.clear());

describe('taps', () => {
  const SIBLING_PAYLOAD = buildPayload('comment', 'parent', { studentId: 'student-2' });

  function tapNotification({ notifications }, payload) {
    return act(async () => notifications.watchTaps.mock.lastCall[0](payload));
  }

  // Lets a deferred tap of the previous test expire.
  beforeEach(() => jest.setSystemTime(Date.now() + 180_000));

  test.each([
    ['newAssignment', 'student', { name: 'Practice', params: ASSIGNMENT }],
    ['dueTomorrow', 'student', { name: 'Practice', params: ASSIGNMENT }],
    ['comment', 'student', { name: 'AssignmentProgress', params: ASSIGNMENT }],
    ['liveLesson', 'student', { name: 'Home' }],
    ['newAssignment', 'parent', { name: 'AssignmentProgress', params: ASSIGNMENT }],
    ['liveLesson', 'parent', { name: 'Home' }],
    ['goalMet', 'teacher', { name: 'AttemptReview', params: ASSIGNMENT }],
    ['message', 'teacher', { name: 'Thread', params: THREAD }],
  ])('routes %s for a %s to %j', async (kind, role, expectedRoute) => {
    const { adapters, navigation } = await renderListener(role);

    await tapNotification(adapters, buildPayload(kind, role));

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('opens the screen above the home from a cold start', async () => {
    const { navigation } = await renderListener('parent', { launchTap: buildPayload('message', 'parent') });

    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Home', 'Thread']);
  });

  test("opens the parent's alert about the child in the child's own profile", async () => {
    const { adapters, navigation } = await renderListener('student', { profiles: FAMILY_PROFILES });

    await tapNotification(adapters, buildPayload('newAssignment', 'parent'));

    expect(navigation.getCurrentRoute().name).toBe('Practice');
  });

  test("asks for the PIN before the parent's alert about a sibling", async () => {
    const { navigation, openProfile } = await renderListener('student', {
      profiles: FAMILY_PROFILES,
      launchTap: SIBLING_PAYLOAD,
    });

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'UnlockProfile', params: { userId: 'parent-1' } });
    expect(openProfile).not.toHaveBeenCalled();
  });

  test('says that an alert is for the sibling who shares the phone', async () => {
    const profiles = [FAMILY_PROFILES[1], { userId: 'student-2', role: 'student' }];

    await renderListener('student', { profiles, launchTap: { ...SIBLING_PAYLOAD, recipientId: 'student-2' } });

    expect(screen.getByText(/for someone else on this phone/)).toBeOnTheScreen();
  });

  test.each([
    [0, 'AssignmentProgress'],
    [121_000, 'Home'],
  ])('takes a parent who returns %i ms after that tap to %s', async (delayMs, expectedName) => {
    await renderListener('student', { profiles: FAMILY_PROFILES, launchTap: SIBLING_PAYLOAD });
    await screen.unmountAsync();
    jest.setSystemTime(Date.now() + delayMs);

    const { navigation } = await renderListener('parent', { profiles: FAMILY_PROFILES });

    expect(navigation.getCurrentRoute().name).toBe(expectedName);
  });

  test('ignores a tap after its recipient has signed out', async () => {
    const { navigation } = await renderListener('guest', {
      profiles: [],
      launchTap: buildPayload('message', 'parent'),
    });

    expect(navigation.getCurrentRoute().name).toBe('Home');
  });
});

describe('a push in the foreground', () => {
  test.each([
    ['the open thread', buildPayload('message', 'parent'), { isVisible: false, hasSound: false }],
    [
      'another thread',
      buildPayload('message', 'parent', { teacherId: 'teacher-2' }),
      { isVisible: true, hasSound: false },
    ],
    ['a call that rings on screen', buildPayload('liveLesson', 'parent'), { isVisible: false, hasSound: false }],
    ['a call for another profile', buildPayload('liveLesson', 'student'), { isVisible: true, hasSound: true }],
  ])('about %s gets its own presentation', async (description, payload, expectedPresentation) => {
    const { adapters } = await renderListener('parent', { routeName: 'Thread', params: THREAD });

    const [choosePresentation] = adapters.notifications.watchForegroundPushes.mock.lastCall;

    expect(choosePresentation(payload)).toEqual(expectedPresentation);
  });
});

describe('registration', () => {
  const REMOVAL = { client: 'guest', userId: 'teacher-1', token: 'token-1' };

  test("registers each profile on the phone with that profile's credentials", async () => {
    await renderListener('student', { profiles: FAMILY_PROFILES });

    expect(listCalls('registerDevice')).toEqual([
      { client: 'parent-1', platform: 'ios', token: 'token-1' },
      { client: 'student-1', platform: 'ios', token: 'token-1' },
    ]);
  });

  test.each(['requestable', 'blocked', 'unavailable'])(
    'asks for no token when the permission is %s',
    async (permission) => {
      const { adapters } = await renderListener('teacher', { permission });

      expect(adapters.notifications.getDevice).not.toHaveBeenCalled();
    },
  );

  test('repeats a registration that failed', async () => {
    callFunction.mockRejectedValueOnce(new Error('connection reset'));
    await renderListener('teacher');

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(listCalls('registerDevice')).toHaveLength(2);
  });

  test('replaces a token that the push service has changed', async () => {
    const { adapters } = await renderListener('teacher');

    await act(async () => adapters.notifications.watchDevice.mock.lastCall[0]({ platform: 'ios', token: 'token-2' }));

    expect(listCalls('unregisterDevice')).toEqual([REMOVAL]);
    expect(listCalls('registerDevice').at(-1).token).toBe('token-2');
  });

  test('removes the token at sign-out', async () => {
    const { adapters } = await renderListener('teacher');
    const AdapterProvider = ({ children }) => <AdapterContext value={adapters}>{children}</AdapterContext>;
    const { result } = renderHook(useUnregisterDevice, { wrapper: AdapterProvider });

    await act(async () => result.current('teacher-1'));

    expect(listCalls('unregisterDevice')).toEqual([REMOVAL]);
  });

  test('removes the token of a user who signed out offline once the network is back', async () => {
    await renderListener('teacher');
    await screen.unmountAsync();
    const { session } = await renderListener('guest', { profiles: [], isOnline: false });

    await act(async () => session.store.dispatch(setConnected(true)));

    expect(listCalls('unregisterDevice')).toEqual([REMOVAL]);
  });
});
