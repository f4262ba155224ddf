import { act, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { audioMock } from '../../../tests/mocks/expoAudio';
import { advanceSeconds, firePressEvent, getButton, renderPractice, setAppState } from '../../../tests/practiceSupport';
import { suspendAudioSession } from '../../hooks/audio/audioSession';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => audioMock.setPermission('granted'));

async function renderWhileRecording(options) {
  const result = await renderPractice(options);
  await firePressEvent('Record');
  await advanceSeconds(10);
  return result;
}

function listQueuedAttempts(session) {
  return session.store.getState().queue.map(({ payload }) => payload.attempt);
}

describe('a recording', () => {
  test('is queued with its assignment, tempo and assigned bars', async () => {
    const barRange = { startBar: 1, endBar: 2 };
    const { session } = await renderWhileRecording({ assignment: { barRange } });

    await firePressEvent('Stop');

    const keys = {
      studentId: 'student-1',
      teacherId: 'teacher-1',
      assignmentId: 'assignment-1',
      contentId: 'content-1',
    };
    expect(listQueuedAttempts(session)).toEqual([
      { ...keys, durationSec: 10, tempoPct: 70, barRange, timeRange: null, recordedAt: Date.now() },
    ]);
  });

  test('of a library piece has no assignment or teacher', async () => {
    const { session } = await renderWhileRecording({ params: { contentId: 'content-1' } });

    await firePressEvent('Stop');

    expect(listQueuedAttempts(session)).toMatchObject([
      { teacherId: null, assignmentId: null, contentId: 'content-1' },
    ]);
  });

  test('shows the level, and the time since the count-in', async () => {
    await renderWhileRecording();

    expect(screen.getByLabelText('Microphone level')).toBeOnTheScreen();
    expect(screen.getByText('0:06')).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    await renderWhileRecording({ state: { preferences: { hasCountIn: false } } });

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });

  test('uses unprocessed mono audio in the document directory', async () => {
    await renderWhileRecording();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    expect(audioMock.getRecorder().options).toMatchObject({
      numberOfChannels: 1,
      directory: 'document',
      android: { audioSource: 'voice_recognition' },
    });
  });

  test("avoids a Bluetooth headset's microphone, which only iOS would choose", async () => {
    await renderPractice();
    const { getAvailableInputs, setInput } = audioMock.getRecorder();
    getAvailableInputs.mockReturnValue([
      { type: 'BluetoothHFP', uid: 'headset' },
      { type: 'MicrophoneBuiltIn', uid: 'built-in' },
    ]);

    await firePressEvent('Record');

    expect(setInput.mock.calls).toEqual(Platform.select({ ios: [['built-in']], android: [] }));
  });

  test('is reported, and not queued, when Android cannot finish its file', async () => {
    const { session } = await renderWhileRecording();
    jest.spyOn(audioMock.getRecorder(), 'stop').mockResolvedValue({ isRecording: false });

    await firePressEvent('Stop');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't finish/);
    expect(listQueuedAttempts(session)).toEqual([]);
  });

  test('silences the reference', async () => {
    await renderPractice();
    await firePressEvent('Listen');

    await firePressEvent('Record');

    expect(audioMock.listPlayingSources()).toEqual([]);
    expect(getButton('Listen')).toBeDisabled();
  });

  test('is dropped when it is canceled during the count-in', async () => {
    const { session } = await renderPractice();
    await firePressEvent('Record');
    await advanceSeconds(2);

    await firePressEvent('Cancel');

    expect(listQueuedAttempts(session)).toEqual([]);
  });

  test('does not start on a full phone', async () => {
    await renderPractice({ adapters: { getFreeDiskBytes: () => 1000 } });

    await firePressEvent('Record');

    expect(screen.getByRole('alert')).toHaveTextContent(/too full to record/);
  });

  test('explains a microphone that another app holds', async () => {
    await renderPractice();
    jest.spyOn(audioMock.getRecorder(), 'prepareToRecordAsync').mockRejectedValue(new Error('session is busy'));

    await firePressEvent('Record');

    expect(screen.getByRole('alert')).toHaveTextContent(/End any call/);
  });

  test('that could not be stored is queued on Retry', async () => {
    const { session } = await renderWhileRecording();
    jest.spyOn(session.files, 'moveToPath').mockRejectedValueOnce(new Error('no space left on device'));
    await firePressEvent('Stop');

    await firePressEvent('Retry');

    expect(listQueuedAttempts(session)).toHaveLength(1);
  });
});

describe('a recording is kept, with a message,', () => {
  function expectKeptRecording(session, message) {
    expect(listQueuedAttempts(session)).toHaveLength(1);
    expect(screen.getByText(message)).toBeOnTheScreen();
  }

  test('when the app goes to the background', async () => {
    const { session } = await renderWhileRecording();

    await setAppState('background');

    expectKeptRecording(session, /was interrupted/);
  });

  test('when a phone call pauses the recorder', async () => {
    const { session } = await renderWhileRecording();

    audioMock.getRecorder().isRecording = false;
    await advanceSeconds(1);

    expectKeptRecording(session, /was interrupted/);
  });

  test('when a live lesson takes the audio session', async () => {
    const { session } = await renderWhileRecording();

    const resumeAudioSession = await act(async () => suspendAudioSession());
    await act(async () => resumeAudioSession());

    expectKeptRecording(session, /was interrupted/);
  });

  test('when the student goes back', async () => {
    const { session, navigation } = await renderWhileRecording();

    await firePressEvent('Back');

    expectKeptRecording(session, /The recording stopped/);
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  test('when the disk fills', async () => {
    const { session, adapters } = await renderWhileRecording();

    adapters.getFreeDiskBytes.mockReturnValue(1000);
    await advanceSeconds(2);

    expectKeptRecording(session, /out of space/);
  });

  test('when the recorder reports an error', async () => {
    const { session } = await renderWhileRecording();

    await act(async () => audioMock.getRecorder().emitStatus({ hasError: true }));

    expectKeptRecording(session, /microphone stopped working/);
  });

  test('after 10 minutes', async () => {
    const { session } = await renderWhileRecording();

    jest.setSystemTime(Date.now() + 589_000);
    await advanceSeconds(1);

    expectKeptRecording(session, /10 minutes/);
  });
});

describe('the microphone permission', () => {
  test('is requested at the first Record', async () => {
    audioMock.setPermission('undetermined');
    await renderPractice();

    await firePressEvent('Record');

    expect(audioMock.getRecorder().isRecording).toBe(true);
  });

  test('disables Record and links to the settings when it is denied', async () => {
    audioMock.setPermission('denied');
    const { adapters } = await renderPractice();

    await firePressEvent('Open settings');

    expect(getButton('Record')).toBeDisabled();
    expect(adapters.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('can be requested again after a one-time grant expired', async () => {
    audioMock.setPermission('expired');
    await renderPractice();

    await firePressEvent('Allow microphone');

    expect(getButton('Record')).toBeEnabled();
  });

  test('is read again on return from the settings', async () => {
    audioMock.setPermission('denied');
    await renderPractice();

    audioMock.setPermission('granted');
    await setAppState('active');

    expect(getButton('Record')).toBeEnabled();
  });
});
