import { createFileRefusal } from './mediaRefusals.js';

/** Encoder delay and padding make complete audio slightly shorter than its header declares. */
const TRUNCATION_TOLERANCE_SEC = 0.5;
const RIFF_SIZE_OFFSET = 4;
/** A recorder that streams a WAV file writes 2 or 4 GiB in place of the size that it does not know yet. */
const MIN_PLACEHOLDER_RIFF_SIZE = 0x7fff0000;

async function readDeclaredDuration({ input, bytes, container, durationSec }) {
  // mediabunny limits a WAV file's declared duration to the bytes that are present.
  if (container === 'WAVE') {
    const riffSize = bytes.readUInt32LE(RIFF_SIZE_OFFSET);
    return riffSize < MIN_PLACEHOLDER_RIFF_SIZE ? (durationSec * riffSize) / bytes.length : null;
  }
  // Without a Xing header mediabunny extrapolates from the first frame, which is wrong at a variable bit rate.
  if (container === 'MP3') {
    const { parseBuffer } = await import('music-metadata');
    return (await parseBuffer(bytes, 'audio/mpeg', { skipCovers: true })).format.duration;
  }
  return input.getDurationFromMetadata();
}

/** Returns null when `bytes` are in no known container or hold no audio track. */
async function readAudioProperties(bytes) {
  const { ALL_FORMATS, BufferSource, Input } = await import('mediabunny');
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const track = (await input.canRead()) ? await input.getPrimaryAudioTrack() : null;
  if (!track) return null;

  const container = (await input.getFormat()).name;
  const durationSec = await input.computeDuration();
  const declaredDurationSec = (await readDeclaredDuration({ input, bytes, container, durationSec })) ?? durationSec;
  return { container, codec: await track.getCodec(), durationSec, declaredDurationSec };
}

/** Returns the entry of `acceptedFormats` that the audio in `bytes` has, or throws the refusal that names the cause. */
export async function inspectAudioFormat(bytes, acceptedFormats) {
  const properties = await readAudioProperties(bytes).catch((error) => {
    // mediabunny has no error class for a compressed WAV file.
    const reason = error.message.startsWith('Unsupported') ? 'audio-unsupported' : 'file-damaged';
    throw createFileRefusal(reason, `audio parsing failed: ${error.message}`);
  });
  if (!properties) throw createFileRefusal('audio-unsupported', 'the file has no audio track in a known container');

  const { container, codec, durationSec, declaredDurationSec } = properties;
  const format = acceptedFormats.find(
    (accepted) => accepted.container === container && accepted.codecs.includes(codec),
  );
  if (!format) throw createFileRefusal('audio-unsupported', `codec ${codec} in container ${container} is not accepted`);
  if (durationSec <= 0 || durationSec < declaredDurationSec - TRUNCATION_TOLERANCE_SEC) {
    throw createFileRefusal('file-damaged', `the audio ends at ${durationSec} of ${declaredDurationSec} seconds`);
  }
  return format;
}
