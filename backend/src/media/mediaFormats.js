/** The audio that both iPhones and Android phones play. `container` and `codecs` are mediabunny's names. */
export const AUDIO_FORMATS = [
  { container: 'MP4', codecs: ['aac'], extension: 'm4a', contentType: 'audio/mp4' },
  { container: 'ADTS', codecs: ['aac'], extension: 'aac', contentType: 'audio/aac' },
  { container: 'MP3', codecs: ['mp3'], extension: 'mp3', contentType: 'audio/mpeg' },
  { container: 'FLAC', codecs: ['flac'], extension: 'flac', contentType: 'audio/flac' },
  {
    container: 'WAVE',
    codecs: ['pcm-u8', 'pcm-s16', 'pcm-s24', 'pcm-s32', 'pcm-f32'],
    extension: 'wav',
    contentType: 'audio/wav',
  },
];

export const PDF_FORMAT = { extension: 'pdf', contentType: 'application/pdf' };

const JSON_FORMAT = { extension: 'json', contentType: 'application/json' };

export function getContentType(extension) {
  const format = [...AUDIO_FORMATS, PDF_FORMAT, JSON_FORMAT].find((candidate) => candidate.extension === extension);
  if (!format) throw new RangeError(`extension must be that of a stored format, received ${extension}`);
  return format.contentType;
}
