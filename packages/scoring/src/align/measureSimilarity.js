import { isHarmonicallyRelated, isSamePitch } from '../pitch.js';

const PRESENCE_WEIGHT = 0.7;
const HARMONIC_SUPPORT = 0.4;

function measureSupport(note, { notes, salientNotes }) {
  let support = 0;
  for (const other of notes) {
    if (!isSamePitch(note, other)) continue;
    support = Math.max(support, PRESENCE_WEIGHT * other.presence + (1 - PRESENCE_WEIGHT) * other.confidence);
  }
  for (const other of salientNotes) {
    if (isHarmonicallyRelated(note, other)) support = Math.max(support, HARMONIC_SUPPORT * other.confidence);
  }
  return support;
}

function measureCoverage({ salientNotes }, otherEvent) {
  let coveredWeight = 0;
  let totalWeight = 0;
  for (const note of salientNotes) {
    const weight = note.confidence + Number.EPSILON;
    coveredWeight += weight * measureSupport(note, otherEvent);
    totalWeight += weight;
  }
  return coveredWeight / totalWeight;
}

/** Returns 0-1: the mean of the shares of each event's notes that the other event contains. */
export const measureSimilarity = (a, b) => (measureCoverage(a, b) + measureCoverage(b, a)) / 2;
