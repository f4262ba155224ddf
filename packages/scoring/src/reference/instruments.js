import { hasDecayingNotes } from '../features/classifyAudio.js';

const STRUCK = { isStruck: true, hasChords: true };
const BOWED = { isStruck: false, hasChords: true };
const BLOWN = { isStruck: false, hasChords: false };
/** Plucked or bowed, so each recording decides. */
const EITHER = { isStruck: null, hasChords: true };

// Sounding ranges as MIDI numbers, across the common sizes of each instrument.
const PROFILES = new Map(
  Object.entries({
    piano: { minPitch: 21, maxPitch: 108, ...STRUCK, hasFixedPitch: true },
    guitar: { minPitch: 38, maxPitch: 88, ...STRUCK },
    ukulele: { minPitch: 50, maxPitch: 88, ...STRUCK },
    violin: { minPitch: 55, maxPitch: 103, ...BOWED },
    viola: { minPitch: 48, maxPitch: 93, ...BOWED },
    cello: { minPitch: 36, maxPitch: 84, ...BOWED },
    bass: { minPitch: 23, maxPitch: 72, ...BOWED, hasChords: false },
    flute: { minPitch: 59, maxPitch: 98, ...BLOWN },
    recorder: { minPitch: 53, maxPitch: 103, ...BLOWN },
    oboe: { minPitch: 58, maxPitch: 93, ...BLOWN },
    clarinet: { minPitch: 49, maxPitch: 94, ...BLOWN },
    saxophone: { minPitch: 36, maxPitch: 89, ...BLOWN },
    trumpet: { minPitch: 52, maxPitch: 87, ...BLOWN },
    trombone: { minPitch: 34, maxPitch: 77, ...BLOWN },
    tuba: { minPitch: 24, maxPitch: 67, ...BLOWN },
    voice: { minPitch: 38, maxPitch: 86, ...BLOWN, isVoice: true },
  }),
);
const DEFAULT_PROFILE = { minPitch: 33, maxPitch: 103, ...EITHER };

/** Returns the pitch range and the traits that select the analysis. Any `instrument` value is accepted. */
export const getInstrumentProfile = (instrument) => PROFILES.get(instrument) ?? DEFAULT_PROFILE;

/** Returns `profile` with a null `isStruck` decided from the audio. */
export function resolveProfile(profile, samples) {
  return profile.isStruck === null ? { ...profile, isStruck: hasDecayingNotes(samples) } : profile;
}
