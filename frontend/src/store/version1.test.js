// tests/fixtures/version1 is data as the first release stored it. Never regenerate it: a later release must open it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { doc } from 'firebase/firestore';
import { callFunction, renderScreen } from '../../tests/renderScreen';
import notation from '../../../tests/fixtures/version1/notation.json';
import storedRows from '../../../tests/fixtures/version1/phone.json';
import createFakeFiles from '../../tests/fakeFiles';
import { pressButton } from '../../tests/userActions';
import { readProfileList, readProfileState } from './profileStorage';
import { sendQueueEntry } from './queue/queueOperations';

jest.mock('firebase/firestore', () => ({
  doc: jest.fn(),
  setDoc: jest.fn(),
  updateDoc: jest.fn(),
  deleteDoc: jest.fn(),
  serverTimestamp: jest.fn(),
}));

beforeEach(() => AsyncStorage.multiSet(Object.entries(storedRows).map(([key, value]) => [key, JSON.stringify(value)])));

async function openPracticeOffline() {
  const state = await readProfileState('student-1');
  const [assignment] = Object.values(state.cache.entries)[0].data;
  const mediaJson = { [assignment.content.notationMediaId]: notation };
  await renderScreen('student', 'Home', { state, mediaJson, isOnline: false, watchQuery: () => () => {} });
  await pressButton('Practice');
}

/** Sends a profile's stored queue, and returns the documents that it wrote and the operations that it called. */
async function sendStoredQueue(userId) {
  const session = { userId, client: {}, files: createFakeFiles(), mediaStore: { upload: jest.fn() } };
  for (const entry of (await readProfileState(userId)).queue) await sendQueueEntry(session, entry);
  return {
    documentPaths: doc.mock.calls.map(([, collection, id]) => `${collection}/${id}`),
    operations: callFunction.mock.calls.map(([, operation]) => operation),
  };
}

test('opens the stored profile', async () => {
  expect((await readProfileList()).activeUserId).toBe('student-1');
});

test('shows the cached homework with its notation', async () => {
  await openPracticeOffline();

  expect(screen.getByTestId('notation')).toBeOnTheScreen();
});

test('restores the remembered tempo', async () => {
  await openPracticeOffline();

  expect(screen.getByText(/^85%/)).toBeOnTheScreen();
});

test("sends each kind of a student's stored writes", async () => {
  const { documentPaths } = await sendStoredQueue('student-1');

  expect(documentPaths).toEqual([
    'attempts/attempt-2',
    'attempts/attempt-2',
    'attempts/attempt-3',
    'attempts/attempt-4',
    'messages/message-1',
    'users/student-1',
  ]);
});

test("sends each kind of a teacher's stored writes", async () => {
  expect(await sendStoredQueue('teacher-1')).toEqual({
    documentPaths: ['comments/comment-1', 'content/content-2'],
    operations: ['markAssignmentReviewed', 'createContent'],
  });
});
