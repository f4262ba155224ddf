// Feeds and measures the production WebRTC page, which the preview runs in an iframe.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '@etudio/dev/fixtures/temporaryDirectory.js';
import wavefile from 'wavefile';

const SAMPLE_RATE = 8000;
const TONE_DURATION_SEC = 180;

/** Writes a sine tone at -12 dBFS and returns the path of its WAV file. */
export function writeToneFile(frequencyHz) {
  const samples = new Int16Array(SAMPLE_RATE * TONE_DURATION_SEC).map(
    (sample, index) => 8192 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', samples);
  const filePath = path.join(createTemporaryDirectory(), `${frequencyHz}.wav`);
  writeFileSync(filePath, wav.toBuffer());
  return filePath;
}

/** Stores the peer connection of each later call in `window.peerConnection` of its frame. */
export function exposePeerConnection(phone) {
  return phone.addInitScript(() => {
    window.RTCPeerConnection = class extends window.RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnection = this;
      }
    };
  });
}

function getAudioElement(phone) {
  return phone.getByTestId('live-audio').frameLocator('iframe').locator('audio');
}

/** Returns the strongest frequency that `phone` is playing, to the nearest 10 Hz, or null for silence. */
export function measureReceivedFrequency(phone) {
  return getAudioElement(phone).evaluate(async (audio) => {
    const SILENCE_THRESHOLD_DB = -60;
    if (audio.paused || audio.muted) return null;

    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 16_384, smoothingTimeConstant: 0 });
    context.createMediaStreamSource(audio.srcObject).connect(analyser);
    while (context.currentTime < 0.6) await new Promise((resolve) => setTimeout(resolve, 50));
    const levelsDb = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levelsDb);
    await context.close();

    const peakDb = Math.max(...levelsDb);
    const frequencyHz = (levelsDb.indexOf(peakDb) * context.sampleRate) / analyser.fftSize;
    return peakDb < SILENCE_THRESHOLD_DB ? null : Math.round(frequencyHz / 10) * 10;
  });
}

function readStats(phone) {
  return getAudioElement(phone).evaluate(async () => [...(await window.peerConnection.getStats()).values()]);
}

/** Returns the codec of the audio that `phone` receives, and its payload's bitrate over two seconds. */
export async function measureReceivedStream(phone) {
  const findInbound = (stats) => stats.find(({ type }) => type === 'inbound-rtp');
  const first = findInbound(await readStats(phone));
  await phone.waitForTimeout(2000);
  const stats = await readStats(phone);
  const last = findInbound(stats);
  // An Opus packet holds 20 ms of audio, so the result does not depend on the machine's load.
  const durationMs = 20 * (last.packetsReceived - first.packetsReceived);
  const bitrateKbps = (8 * (last.bytesReceived - first.bytesReceived)) / durationMs;
  return { mimeType: stats.find(({ id }) => id === last.codecId).mimeType, bitrateKbps };
}

/** Returns the types, such as `host` or `relay`, of the local and remote candidates that carry the call. */
export async function readCandidateTypes(phone) {
  const stats = await readStats(phone);
  const findStat = (statId) => stats.find(({ id }) => id === statId);
  const pair = findStat(stats.find(({ type }) => type === 'transport').selectedCandidatePairId);
  return [pair.localCandidateId, pair.remoteCandidateId].map((candidateId) => findStat(candidateId).candidateType);
}

export function readMicrophoneSettings(phone) {
  return getAudioElement(phone).evaluate(() => window.peerConnection.getSenders()[0].track.getSettings());
}
