import decode from '@audio/decode';
import { decoder as createAacDecoder } from '@audio/decode-aac';
import detectAudioType from 'audio-type';
import { BufferSource, EncodedPacketSink, FLAC, Input, MP3, MP4, QTFF, WEBM } from 'mediabunny';

const CHUNK_BYTE_COUNT = 8 * 1024;
/** A writer that cannot seek leaves a RIFF size at or above this value. */
const UNKNOWN_RIFF_SIZE = 0x7fff0000;

async function* splitBytes(bytes) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield bytes.slice(offset, offset + CHUNK_BYTE_COUNT);
  }
}

async function openAudioTrack(bytes, formats) {
  const container = new Input({ source: new BufferSource(bytes), formats });
  return (await container.canRead()) ? container.getPrimaryAudioTrack() : null;
}

/** Phones write the MP4 index last, which makes a stream decoder return the whole recording as one chunk. */
async function* decodeAacPackets(track) {
  const { description } = await track.getDecoderConfig();
  const gapless = { start: Math.max(0, -(await track.getFirstTimestamp())), duration: await track.computeDuration() };
  const decoder = await createAacDecoder({ asc: description, gapless });
  try {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      const chunk = decoder.decode(packet.data);
      if (chunk.channelData.length > 0) yield chunk;
    }
  } finally {
    decoder.free();
  }
}

/** WAV readers derive the duration from the file size, so only the RIFF size shows a truncation. */
function assertCompleteWav(bytes) {
  const riffSize = new DataView(bytes.buffer).getUint32(4, true);
  if (riffSize > bytes.length && riffSize < UNKNOWN_RIFF_SIZE) {
    throw new Error(`the file is truncated at ${bytes.length} of ${riffSize} bytes`);
  }
}

/** Returns the duration in seconds that the file's header declares, or null if it declares none. */
export async function readDeclaredDuration(bytes) {
  const container = { m4a: [MP4, QTFF], mp3: [MP3], flac: [FLAC], webm: [WEBM] }[detectAudioType(bytes)];
  const track = container && (await openAudioTrack(bytes, container));
  return track ? track.getDurationFromMetadata() : null;
}

/** Yields short `{ channelData, sampleRate }` chunks of an encoded file. The format is detected from `bytes`. */
export async function* readPcmChunks(bytes) {
  const format = detectAudioType(bytes);
  if (!format) throw new Error('the content is not in a supported audio format');
  if (format === 'wav') assertCompleteWav(bytes);
  const track = await openAudioTrack(bytes, [MP4, QTFF]);
  yield* (await track?.getCodec()) === 'aac' ? decodeAacPackets(track) : decode(splitBytes(bytes), format);
}
