// The phone has one audio session, which one player or recorder holds at a time.
import { setAudioModeAsync } from 'expo-audio';
import createObservableState from '../../utils/createObservableState';
import { createAppError } from '../../utils/errors';

// setAudioModeAsync resets every field that it is not given.
export const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true, interruptionMode: 'doNotMix' };
export const RECORDING_MODE = { ...PLAYBACK_MODE, allowsRecording: true };

export const audioSuspension = createObservableState({ isSuspended: false });

let suspensionCount = 0;
let interruptHolder = null;

function changeSuspensionCount(change) {
  suspensionCount += change;
  audioSuspension.update({ isSuspended: suspensionCount > 0 });
}

/** Stops the current holder and sets `mode`. `onInterrupt` is called when the caller loses the session. */
export async function acquireAudioSession(mode, onInterrupt) {
  if (audioSuspension.getState().isSuspended) throw createAppError('audio-suspended', 'the audio session is suspended');
  const interruptPreviousHolder = interruptHolder;
  interruptHolder = onInterrupt;
  if (interruptPreviousHolder !== onInterrupt) await interruptPreviousHolder?.();
  if (interruptHolder === onInterrupt) await setAudioModeAsync(mode);
}

export function releaseAudioSession(onInterrupt) {
  if (interruptHolder === onInterrupt) interruptHolder = null;
}

/** Stops the current holder and refuses new ones, until the returned function is called. */
export function suspendAudioSession() {
  changeSuspensionCount(1);
  interruptHolder?.();
  interruptHolder = null;
  return () => changeSuspensionCount(-1);
}
