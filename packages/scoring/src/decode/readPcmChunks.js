import decode from '@audio/decode';
import { decoder as createAacDecoder } from '@audio/decode-aac';
import detectAudioType from 'audio-type';
import { BufferSource, EncodedPacketSink, Input, MP4, QTFF } from 'mediabunny';

const CHUNK_BYTE_COUNT = 16 * 1024;
/** Encoder delay and padding make a complete track slightly shorter than its header declares. */
const TRUNCATION_TOLERANCE_SEC = 0.25;

async function* splitBytes(bytes) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield bytes.slice(offset, offset + CHUNK_BYTE_COUNT);
  }
}

/** Phones write the MP4 index last, which makes a stream decoder return the whole recording as one chunk. */
async function* decodeAacTrack(track) {
  const { description } = await track.getDecoderConfig();
  const declaredSec = await track.computeDuration();
  const primingSec = Math.max(0, -(await track.getFirstTimestamp()));
  const decoder = await createAacDecoder({ asc: description, gapless: { start: primingSec, duration: declaredSec } });
  let decodedSec = 0;
  try {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      decodedSec = packet.timestamp + packet.duration;
      const chunk = decoder.decode(packet.data);
      if (chunk.channelData.length > 0) yield chunk;
    }
  } finally {
    decoder.free();
  }
  if (decodedSec < declaredSec - TRUNCATION_TOLERANCE_SEC) {
    throw new Error(`the file is truncated at ${decodedSec.toFixed(1)} of ${declaredSec.toFixed(1)} seconds`);
  }
}

/** Yields short `{ channelData, sampleRate }` chunks of an encoded file. The format is detected from `bytes`. */
export async function* readPcmChunks(bytes) {
  const container = new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF] });
  const track = (await container.canRead()) ? await container.getPrimaryAudioTrack() : null;
  if (track && (await track.getCodec()) === 'aac') {
    yield* decodeAacTrack(track);
    return;
  }
  const format = detectAudioType(bytes);
  if (!format) throw new Error('the content is not in a supported audio format');
  yield* decode(splitBytes(bytes), format);
}
