import beatSound from '@etudio/frontend/assets/sounds/beat.wav';
import downbeatSound from '@etudio/frontend/assets/sounds/downbeat.wav';
import { preload } from 'expo-audio';

const UNPROCESSED_AUDIO = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

/** expo-audio asks for `{ audio: true }`, and a browser's default voice processing fades sustained notes. */
function disableVoiceProcessing() {
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = (constraints) =>
    getUserMedia(constraints.audio === true ? { ...constraints, audio: UNPROCESSED_AUDIO } : constraints);
}

/** expo-audio drops the promise of `play`, which rejects when the element is paused before it starts. */
function ignoreAbortedPlayback() {
  const { play } = HTMLAudioElement.prototype;
  HTMLAudioElement.prototype.play = function playUnlessAborted() {
    return play.call(this).catch((error) => {
      if (error.name !== 'AbortError') throw error;
    });
  };
}

/** A phone has these in its bundle; the preview must fetch them before it goes offline. */
function preloadClicks() {
  preload(beatSound);
  preload(downbeatSound);
}

export default function configureBrowserAudio() {
  disableVoiceProcessing();
  ignoreAbortedPlayback();
  preloadClicks();
}
