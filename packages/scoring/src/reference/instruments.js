const PROFILES = new Map(
  Object.entries({
    piano: { minPitch: 21, maxPitch: 108, isStruck: true, hasFixedPitch: true },
    guitar: { minPitch: 38, maxPitch: 88, isStruck: true },
    ukulele: { minPitch: 55, maxPitch: 88, isStruck: true },
    violin: { minPitch: 55, maxPitch: 103 },
    viola: { minPitch: 48, maxPitch: 93 },
    cello: { minPitch: 36, maxPitch: 84 },
    bass: { minPitch: 23, maxPitch: 72 },
    flute: { minPitch: 59, maxPitch: 98 },
    recorder: { minPitch: 53, maxPitch: 103 },
    oboe: { minPitch: 58, maxPitch: 93 },
    clarinet: { minPitch: 49, maxPitch: 94 },
    saxophone: { minPitch: 36, maxPitch: 89 },
    trumpet: { minPitch: 52, maxPitch: 87 },
    trombone: { minPitch: 34, maxPitch: 77 },
    tuba: { minPitch: 24, maxPitch: 67 },
    voice: { minPitch: 38, maxPitch: 86, isOctaveFree: true },
  }),
);
const DEFAULT_PROFILE = { minPitch: 28, maxPitch: 103, isStruck: false, hasFixedPitch: false, isOctaveFree: false };

/** Returns the sounding range as MIDI numbers and the traits that select the analysis. Any name is accepted. */
export function getInstrumentProfile(instrument) {
  return { ...DEFAULT_PROFILE, ...PROFILES.get(instrument) };
}
