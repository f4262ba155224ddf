import { act, screen } from '@testing-library/react-native';
import { callFunction, renderScreen } from '../../../tests/renderScreen';
import { audioMock } from '../../../tests/mocks/expoAudio';
import { chooseOption, fillField, pressButton } from '../../../tests/userActions';
import createMediaCache from '../../store/media/createMediaCache';
import { sendQueueEntry } from '../../store/queue/queueOperations';

beforeEach(() => audioMock.setPermission('granted'));

async function recordFromLibrary(durationSec) {
  const result = await renderScreen('teacher', 'Library');
  await pressButton('Record');
  await pressButton('Record');
  await act(() => jest.advanceTimersByTimeAsync(1000 * durationSec));
  return result;
}

async function saveRecording() {
  const result = await recordFromLibrary(30);
  await pressButton('Stop');
  await fillField('Title', 'Long bows');
  await chooseOption(/^Instrument/, 'Violin');
  await pressButton('Save to library');
  return result;
}

function listRecordings({ files }) {
  return files.listFiles('profiles/teacher-1/recordings');
}

function sendQueuedRecording(session) {
  return sendQueueEntry({ ...session, mediaCache: createMediaCache(session) }, session.store.getState().queue[0]);
}

test('explains a denied microphone and disables Record', async () => {
  audioMock.setPermission('denied');

  await renderScreen('teacher', 'RecordContent');

  expect(screen.getByText(/^Etudio needs the microphone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
});

test('shows the elapsed time', async () => {
  await recordFromLibrary(30);

  expect(screen.getByRole('timer')).toHaveTextContent('0:30');
});

test('stops at 10 minutes and keeps the recording', async () => {
  await recordFromLibrary(601);

  expect(screen.getByText('0:00 / 9:59')).toBeOnTheScreen();
});

test('keeps the recording when the teacher goes back while recording', async () => {
  await recordFromLibrary(5);

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Play your recording' })).toBeOnTheScreen();
});

test('stores the recording on Retry after the disk refused it', async () => {
  const { session } = await recordFromLibrary(5);
  jest.spyOn(session.files, 'moveToPath').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Stop');

  await pressButton('Retry');

  expect(await listRecordings(session)).toHaveLength(1);
});

test('leads from the library back to an unsaved recording', async () => {
  await recordFromLibrary(5);
  await pressButton('Stop');
  await pressButton('Close');

  await pressButton('Finish');

  expect(screen.getByText('0:00 / 0:05')).toBeOnTheScreen();
});

test('deletes the recording when the teacher confirms starting over', async () => {
  const { session } = await recordFromLibrary(5);
  await pressButton('Stop');

  await pressButton('Record again');
  await pressButton('Delete recording');

  expect(await listRecordings(session)).toEqual([]);
});

test('lists a saved recording in the library before it is sent', async () => {
  await saveRecording();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Long bows, Violin' })).toHaveTextContent(/Not sent yet/);
  expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
});

test('keeps the file when the server fails to create the content', async () => {
  const { session } = await saveRecording();
  callFunction.mockRejectedValueOnce(new Error('network'));

  await expect(sendQueuedRecording(session)).rejects.toThrow('network');

  expect(await listRecordings(session)).toHaveLength(1);
});

test('moves the file to the media cache once the content exists', async () => {
  const { session } = await saveRecording();

  await sendQueuedRecording(session);

  expect(await listRecordings(session)).toEqual([]);
  expect(await session.files.listFiles('profiles/teacher-1/media')).toHaveLength(1);
});
