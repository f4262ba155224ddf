const PITCH_WEIGHT = 0.4;
const RHYTHM_WEIGHT = 0.4;
const TEMPO_WEIGHT = 0.2;

/** Returns the engine's own `total` when it gives one, otherwise the weighted total. Every score is 0-100. */
export function calculateTotalScore({ pitch, rhythm, tempo, total }) {
  return total ?? Math.round(PITCH_WEIGHT * pitch + RHYTHM_WEIGHT * rhythm + TEMPO_WEIGHT * tempo);
}
