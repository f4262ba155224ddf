import AsyncStorage from '@react-native-async-storage/async-storage';
import createFakeFiles from '../../tests/fakeFiles';
import { watchSignOut } from '../api/credentialService';
import { selectQueryData, storeQueryResult } from './cache/cacheSlice';
import createProfileManager from './createProfileManager';

jest.mock('../api/documentService', () => ({ watchReachability: () => () => {} }));
jest.mock('../api/credentialService', () => ({ signOutClient: jest.fn(), watchSignOut: jest.fn(() => () => {}) }));

const PARENT = { userId: 'parent-1', role: 'parent' };
const CHILD = { userId: 'student-1', role: 'student' };
const HOMEWORK = { collection: 'assignments', filters: [] };

function watchOfflineConnection(onChange) {
  onChange(false);
  return () => {};
}

async function startManager(...profiles) {
  const manager = createProfileManager({
    getClient: (userId) => ({ userId }),
    createMediaStore: () => ({}),
    files: createFakeFiles(),
    watchConnection: watchOfflineConnection,
  });
  await manager.start();
  for (const profile of profiles) await manager.openProfile(profile);
  const getSession = () => manager.getSnapshot().session;
  return {
    ...manager,
    getSession,
    cacheHomework: () => getSession().store.dispatch(storeQueryResult(HOMEWORK, [{ id: 'assignment-1' }])),
    readHomework: () => selectQueryData(getSession().store.getState(), HOMEWORK),
  };
}

function revokeCredentials({ userId }) {
  const [, reportSignOut] = watchSignOut.mock.calls.findLast(([client]) => client.userId === userId);
  return reportSignOut();
}

beforeEach(() => AsyncStorage.clear());

test('opens the last profile with its cache after a restart', async () => {
  const manager = await startManager(CHILD);
  manager.cacheHomework();
  await jest.advanceTimersByTimeAsync(1000);

  const restartedManager = await startManager();

  expect(restartedManager.readHomework()).toEqual([{ id: 'assignment-1' }]);
});

test("shows nothing of one profile's cache in another", async () => {
  const manager = await startManager(PARENT);
  manager.cacheHomework();

  await manager.openProfile(CHILD);

  expect(manager.readHomework()).toBeUndefined();
});

test('removes the cache at sign-out', async () => {
  const manager = await startManager(CHILD);
  manager.cacheHomework();

  await manager.removeProfile(CHILD.userId);
  await manager.openProfile(CHILD);

  expect(manager.readHomework()).toBeUndefined();
});

test('keeps unsent writes for the next sign-in', async () => {
  const manager = await startManager(CHILD);
  await manager.getSession().writeQueue.enqueue({ id: 'attempt-1', kind: 'attempt', payload: {} });

  await manager.removeProfile(CHILD.userId);
  await manager.openProfile(CHILD);

  expect(manager.getSession().store.getState().queue).toMatchObject([{ id: 'attempt-1' }]);
});

test('tells the user when a full disk cannot store a queued write', async () => {
  const manager = await startManager(CHILD);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await manager.getSession().writeQueue.enqueue({ kind: 'attempt', payload: {} });

  expect(manager.getSession().store.getState().toast.message).toMatch(/Free up some space/);
});

test("does not open the parent's profile when the child's credentials are revoked", async () => {
  const manager = await startManager(PARENT, CHILD);

  await revokeCredentials(CHILD);

  expect(manager.getSession().userId).toBeNull();
});

test('removes a closed profile whose credentials are revoked, and stays in the open one', async () => {
  const manager = await startManager(CHILD, PARENT);

  await revokeCredentials(CHILD);

  expect(manager.getSnapshot()).toMatchObject({ profiles: [PARENT], session: { userId: PARENT.userId } });
});
