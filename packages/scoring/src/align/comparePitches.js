/** Just over a quarter tone, so that a note between two semitones is out of tune and not wrong. */
export const PITCH_TOLERANCE = 0.62;
/** Harmonics 2 to 8, in semitones above the fundamental. */
const OVERTONE_INTERVALS = [2, 3, 4, 5, 6, 7, 8].map((harmonic) => 12 * Math.log2(harmonic));

export const isSamePitch = (a, b) => Math.abs(a.pitch - b.pitch) <= PITCH_TOLERANCE;

export function isOvertoneOf(upper, lower) {
  const interval = upper.pitch - lower.pitch;
  return interval > 11 && OVERTONE_INTERVALS.some((overtone) => Math.abs(interval - overtone) <= 0.5);
}

function measureSupport(note, others) {
  let support = 0;
  for (const other of others) {
    if (isSamePitch(note, other)) support = Math.max(support, 0.7 * other.presence + 0.3 * other.confidence);
    else if (isOvertoneOf(note, other) || isOvertoneOf(other, note))
      support = Math.max(support, 0.4 * other.confidence);
  }
  return support;
}

function measureCoverage(notes, others) {
  let covered = 0;
  let total = 0;
  for (const note of notes) {
    const weight = note.confidence + 0.02 * note.presence;
    covered += weight * measureSupport(note, others);
    total += weight;
  }
  return total > 0 ? covered / total : 0;
}

/** Returns 0-1: the mean of the shares of each event's notes that the other event contains. */
export function measureSimilarity(a, b) {
  return (measureCoverage(a.notes, b.notes) + measureCoverage(b.notes, a.notes)) / 2;
}
