// Transcription gives each note two measures from 0 to 1. Written notes have 1 for both.
//   presence:   the evidence that the pitch sounds.
//   confidence: the evidence that it is a new note, and not an overtone, reverberation, vibrato or noise.
// A faint presence acquits a note, and only a high confidence gives an error mark.

export const MIN_PRESENCE = 0.1;
export const STRONG_PRESENCE = 0.75;
/** Enough to count as a note when other evidence agrees. */
export const PROBABLE_CONFIDENCE = 0.4;
/** Enough to mark a note as missed or extra with no other evidence. */
export const CERTAIN_CONFIDENCE = 0.95;

export const isProbable = ({ confidence }) => confidence >= PROBABLE_CONFIDENCE;

export const isCertain = ({ confidence }) => confidence >= CERTAIN_CONFIDENCE;
