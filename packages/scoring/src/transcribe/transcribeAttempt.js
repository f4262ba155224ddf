import { extent, mean } from 'd3-array';
import { transposeToReference } from '../align/followSinger.js';
import { groupEvents } from '../align/groupEvents.js';
import { isProbable } from '../evidence.js';
import { resolveProfile } from '../reference/instruments.js';
import { transcribeAudio } from './transcribeAudio.js';

const MIN_MEAN_CHORD_SIZE = 1.1;
// The search range around the passage, in semitones. It excludes most subharmonics, and includes plausible slips.
const LOWER_MARGIN = 7;
const MIN_LOWER_MARGIN = 2;
const UPPER_MARGIN = 12;

function narrowProfile(profile, expectedNotes) {
  const hasChords = mean(groupEvents(expectedNotes), (event) => event.notes.length) > MIN_MEAN_CHORD_SIZE;
  if (profile.isVoice) return { ...profile, hasChords };
  const [lowest, highest] = extent(expectedNotes, (note) => note.midi);
  const minPitch = Math.min(lowest - MIN_LOWER_MARGIN, Math.max(profile.minPitch, lowest - LOWER_MARGIN));
  return { ...profile, hasChords, minPitch, maxPitch: highest + UPPER_MARGIN };
}

/** Returns `{ playedNotes, profile }`: a transcription, and the profile narrowed to the passage that it used. */
export function transcribeAttempt(samples, instrumentProfile, passageNotes) {
  const expectedNotes = passageNotes.filter(isProbable);
  const profile = narrowProfile(resolveProfile(instrumentProfile, samples), expectedNotes);
  const notes = transcribeAudio(samples, profile);
  return { profile, playedNotes: profile.isVoice ? transposeToReference(notes, expectedNotes) : notes };
}
