import decode from '@audio/decode';
import { decoder as createAacDecoder } from '@audio/decode-aac';
import detectAudioType from 'audio-type';
import { BufferSource, EncodedPacketSink, FLAC, Input, MP3, MP4, QTFF, WEBM } from 'mediabunny';

const CONTAINERS = { m4a: [MP4, QTFF], mp3: [MP3], flac: [FLAC], webm: [WEBM] };
const CHUNK_BYTE_COUNT = 8 * 1024;
const BATCH_PACKET_COUNT = 32;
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

async function* readPacketBatches(track) {
  const batch = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    batch.push(packet.data);
    if (batch.length === BATCH_PACKET_COUNT) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/** Phones write the MP4 index last, which makes a stream decoder return the whole recording as one chunk. */
async function* decodeAacPackets(track) {
  const { description } = await track.getDecoderConfig();
  const gapless = { start: Math.max(0, -(await track.getFirstTimestamp())), duration: await track.computeDuration() };
  const decoder = await createAacDecoder({ asc: description, gapless });
  try {
    for await (const batch of readPacketBatches(track)) {
      const chunk = decoder.decode(batch);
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

/** Without this header the duration is an estimate from the first frame, which is wrong at a variable bit rate. */
const hasMp3FrameCount = (bytes) => ['Xing', 'Info'].some((tag) => Buffer.from(bytes.buffer).includes(`${tag}\0\0\0`));

/** Returns the duration in seconds that the file's header declares, or null if it declares none. */
export async function readDeclaredDuration(bytes) {
  const format = detectAudioType(bytes);
  if (!(format in CONTAINERS) || (format === 'mp3' && !hasMp3FrameCount(bytes))) return null;
  const track = await openAudioTrack(bytes, CONTAINERS[format]);
  return track ? track.getDurationFromMetadata() : null;
}

/** Yields short `{ channelData, sampleRate }` chunks of an encoded file. The format is detected from `bytes`. */
export async function* readPcmChunks(bytes) {
  const format = detectAudioType(bytes);
  if (!format) throw new Error('the content is not in a supported audio format');
  if (format === 'wav') assertCompleteWav(bytes);
  const track = await openAudioTrack(bytes, CONTAINERS.m4a);
  yield* (await track?.getCodec()) === 'aac' ? decodeAacPackets(track) : decode(splitBytes(bytes), format);
}
