import { BYTES_PER_MEGABYTE, MAX_RECORDING_SEC } from '@etudio/domain';
import { Platform } from 'react-native';
import createObservableState from '../../utils/createObservableState';
import { createAppError } from '../../utils/errors';
import { acquireAudioSession, RECORDING_MODE, releaseAudioSession } from './audioSession';
import { RECORDING_OPTIONS } from './recordingOptions';

const POLL_INTERVAL_MS = 100;
const DISK_CHECK_INTERVAL_MS = 2000;
const METER_FLOOR_DB = -60;

// The server refuses a recording over the limit, so the recorder stops before a late poll can exceed it.
const TIME_LIMIT_SEC = MAX_RECORDING_SEC - 0.5;

// An MP4 file is playable only once its index is written, so a recording ends while there is room for that.
const MIN_FREE_BYTES_TO_CONTINUE = 3 * BYTES_PER_MEGABYTE;
const MIN_FREE_BYTES_TO_START = 5 * BYTES_PER_MEGABYTE;

const IDLE_STATE = { phase: 'idle', elapsedSec: 0, level: 0, error: null };

function convertToLevel(meteringDb = METER_FLOOR_DB) {
  return Math.min(1, Math.max(0, 1 - meteringDb / METER_FLOOR_DB));
}

/** iOS prefers the microphone of a Bluetooth headset, which is narrow-band and processed for speech. */
function avoidBluetoothInput(recorder) {
  const inputs = recorder.getAvailableInputs();
  const builtInInput = inputs.find(({ type }) => type === 'MicrophoneBuiltIn');
  if (builtInInput && inputs.some(({ type }) => type === 'BluetoothHFP')) recorder.setInput(builtInInput.uid);
}

/** Runs an expo-audio `recorder`. `onStop` receives `{ uri, durationSec, stopReason }` however a recording ends. */
export default function createRecording({ recorder, getFreeDiskBytes, onStop }) {
  const state = createObservableState(IDLE_STATE);
  let timers = [];
  let startPromise = null;
  let stopPromise = null;

  const interruptRecording = () => stopRecording('interrupted');

  function pollRecorder() {
    const { durationMillis, metering } = recorder.getStatus();
    // iOS resets the duration when it stops the recorder itself.
    const elapsedSec = Math.max(state.getState().elapsedSec, durationMillis / 1000);
    state.update({ elapsedSec, level: convertToLevel(metering) });
    // A phone call pauses the recorder and sends no event.
    if (!recorder.isRecording) interruptRecording();
    else if (elapsedSec >= TIME_LIMIT_SEC) stopRecording('time-limit');
  }

  function checkDiskSpace() {
    if (getFreeDiskBytes() < MIN_FREE_BYTES_TO_CONTINUE) stopRecording('storage-low');
  }

  function resetState(error = null) {
    releaseAudioSession(interruptRecording);
    const isNativeError = error && !error.details;
    state.update({ ...IDLE_STATE, error: isNativeError ? createAppError('recording-failed', error.message) : error });
  }

  async function startRecorder() {
    if (getFreeDiskBytes() < MIN_FREE_BYTES_TO_START) {
      throw createAppError('no-space-to-record', `a recording needs ${MIN_FREE_BYTES_TO_START} free bytes`);
    }
    await acquireAudioSession(RECORDING_MODE, interruptRecording);
    // Without the options, iOS overwrites the previous file. It also starts a merely prepared recorder when the app
    // returns to the foreground, so `record` follows at once.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    if (Platform.OS === 'ios') avoidBluetoothInput(recorder);
    recorder.record();
    timers = [setInterval(pollRecorder, POLL_INTERVAL_MS), setInterval(checkDiskSpace, DISK_CHECK_INTERVAL_MS)];
    state.update({ phase: 'recording' });
  }

  async function handleStartFailure(error) {
    // Android refuses to prepare a recorder again until it is stopped; one that was never prepared may reject.
    await Promise.allSettled([recorder.stop()]);
    resetState(error);
  }

  async function startRecording() {
    if (state.getState().phase !== 'idle') return;
    state.update({ phase: 'starting', error: null });
    startPromise = startRecorder().catch(handleStartFailure);
    await startPromise;
  }

  async function stopRecorder(stopReason) {
    const { elapsedSec } = state.getState();
    timers.forEach(clearInterval);
    state.update({ phase: 'saving', level: 0 });
    try {
      // Only Android resolves with a status, which lacks `url` when the file could not be finished.
      const status = await recorder.stop();
      if (status && !status.url) throw createAppError('recording-unfinished', 'recorder.stop() returned no url');
      await onStop({ uri: recorder.uri, durationSec: Math.min(elapsedSec, MAX_RECORDING_SEC), stopReason });
      resetState();
    } catch (error) {
      resetState(error);
    }
  }

  async function stopRecording(stopReason) {
    await startPromise;
    if (state.getState().phase === 'recording') stopPromise = stopRecorder(stopReason);
    await stopPromise;
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    start: startRecording,
    stop: stopRecording,
    interrupt: interruptRecording,
  };
}
