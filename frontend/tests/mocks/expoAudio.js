// expo-audio on Jest's fake clock. Tests steer and inspect it through `audioMock`.
import { useEffect, useState } from 'react';

const FILE_DURATION_SEC = 60;

const players = new Set();
let permissionStatus = 'granted';
let latestRecorder = null;
let recordingCount = 0;

const readPermission = async () => ({
  status: permissionStatus === 'expired' ? 'denied' : permissionStatus,
  granted: permissionStatus === 'granted',
  canAskAgain: permissionStatus !== 'denied',
});

class FakePlayer {
  isLoaded = true;
  paused = true;
  currentTime = 0;
  playbackRate = 1;
  listeners = new Set();

  constructor(source, options) {
    Object.assign(this, { source, options });
    players.add(this);
  }

  addListener(eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(fields) {
    const status = { isLoaded: true, playing: !this.paused, currentTime: this.currentTime, ...fields };
    for (const listener of this.listeners) listener(status);
  }

  advancePosition() {
    this.currentTime = Math.round(1000 * this.currentTime + this.playbackRate * this.options.updateInterval) / 1000;
    const didJustFinish = this.currentTime >= FILE_DURATION_SEC;
    if (didJustFinish) this.pause();
    this.emitStatus({ didJustFinish });
  }

  play() {
    clearInterval(this.timer);
    this.paused = false;
    this.timer = setInterval(() => this.advancePosition(), this.options.updateInterval);
  }

  pause() {
    clearInterval(this.timer);
    this.paused = true;
  }

  async seekTo(positionSec) {
    this.currentTime = positionSec;
  }

  setPlaybackRate(playbackRate, pitchCorrectionQuality) {
    Object.assign(this, { playbackRate, pitchCorrectionQuality });
  }

  remove() {
    players.delete(this);
  }

  release() {
    this.pause();
  }
}

class FakeRecorder {
  isRecording = false;
  uri = null;
  getAvailableInputs = jest.fn(() => []);
  setInput = jest.fn();

  constructor(statusListener) {
    this.emitStatus = statusListener;
  }

  async prepareToRecordAsync(options) {
    recordingCount += 1;
    Object.assign(this, { options, uri: `file:///recording-${recordingCount}.m4a` });
  }

  record() {
    Object.assign(this, { isRecording: true, startedAt: Date.now() });
  }

  async stop() {
    this.isRecording = false;
  }

  getStatus() {
    return { isRecording: this.isRecording, durationMillis: Date.now() - this.startedAt, metering: -30 };
  }
}

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a', sampleRate: 44100, android: {} } };
export const setAudioModeAsync = jest.fn(async () => {});
export const getRecordingPermissionsAsync = jest.fn(readPermission);

/** The user allows the microphone at the prompt. */
export const requestRecordingPermissionsAsync = jest.fn(() => {
  if (permissionStatus !== 'denied') permissionStatus = 'granted';
  return readPermission();
});

export function createAudioPlayer(source, options) {
  return new FakePlayer(source, options);
}

/** The app uses this hook only for the metronome's clicks, each of which calls `audioMock.playClick` with the time. */
export function useAudioPlayer(source, options) {
  const [player] = useState(() =>
    Object.assign(new FakePlayer(source, options), { play: () => audioMock.playClick(Date.now()) }),
  );
  useEffect(() => () => player.remove(), [player]);
  return player;
}

export function useAudioRecorder(options, statusListener) {
  [latestRecorder] = useState(() => new FakeRecorder(statusListener));
  return latestRecorder;
}

const listPlayingPlayers = () => [...players].filter((player) => !player.paused);

export const audioMock = {
  playClick: jest.fn(),
  /** `status` is `granted`, `denied`, `undetermined` or `expired` (Android's one-time grant), until it is set again. */
  setPermission(status) {
    permissionStatus = status;
  },
  listPlayingSources: () => listPlayingPlayers().map((player) => player.source),
  getPlayingPlayer: () => listPlayingPlayers()[0],
  getRecorder: () => latestRecorder,
};
