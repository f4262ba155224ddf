const DISPLAY_FIELDS = ['source', 'title', 'composer', 'publisher', 'instrument', 'level', 'feedbackEnabled'];
const PLAYBACK_FIELDS = ['bpm', 'beatsPerBar', 'durationSec', 'firstBar', 'lastBar', 'waveform'];
const MEDIA_FIELDS = ['referenceMediaId', 'scorePdfMediaId', 'notationMediaId', 'incipitMediaId'];

/** Returns the fields of a content record that an assignment keeps a copy of. */
export function pickAssignedContent(content) {
  const fields = [...DISPLAY_FIELDS, ...PLAYBACK_FIELDS, ...MEDIA_FIELDS];
  return Object.fromEntries(fields.map((field) => [field, content[field] ?? null]));
}

/** Returns whether attempts on `content`, a content record or an assignment's copy, get automatic scores. */
export function isScoredContent(content) {
  return content.source !== 'audioOnly' && content.feedbackEnabled;
}
