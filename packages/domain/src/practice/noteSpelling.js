// A spelling is a position on the line of fifths: ... B♭ is -2, F is -1, C is 0, G is 1 ... B is 5, F♯ is 6 ...
const LETTERS_BY_FIFTHS = 'FCGDAEB';
const SEMITONES_PER_FIFTH = 7;

/** Returns the position of `midi` among the `count` positions from `firstPosition`, or undefined. */
function findPosition(midi, firstPosition, count) {
  const positions = Array.from({ length: count }, (unused, index) => firstPosition + index);
  return positions.find((position) => (midi - SEMITONES_PER_FIFTH * position) % 12 === 0);
}

function formatSpelling(position) {
  const letter = LETTERS_BY_FIFTHS.at((position + 1) % 7);
  if (position < -1) return `${letter}♭`;
  return position > 5 ? `${letter}♯` : letter;
}

/**
 * Returns the name of `midi` in a key signature of `keyFifths` sharps (or flats, when negative): the key's own spelling,
 * or else a natural, or else the accidental closest to the key. 66 is F♯ in D major and G♭ in E♭ major.
 */
export function spellNote(midi, keyFifths) {
  const positionInKey = findPosition(midi, keyFifths - 1, 7);
  const naturalPosition = findPosition(midi, -1, 7);
  return formatSpelling(positionInKey ?? naturalPosition ?? findPosition(midi, keyFifths - 3, 12));
}
