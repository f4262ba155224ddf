const CIRCLE = 'M2.5 6a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0Z';

/** For each mark type: a key of the theme's `marks`, a symbol in a 12 by 12 box, and a rank where 0 is the worst. */
export const MARK_STYLES = {
  correct: { colorName: 'correct', symbolPath: CIRCLE, isFilled: true, rank: 4 },
  wrongPitch: { colorName: 'wrong', symbolPath: 'M2.5 2.5l7 7m0 -7l-7 7', isFilled: false, rank: 0 },
  early: { colorName: 'timing', symbolPath: 'M9.5 2.5v7l-7 -3.5Z', isFilled: true, rank: 2 },
  late: { colorName: 'timing', symbolPath: 'M2.5 2.5v7l7 -3.5Z', isFilled: true, rank: 2 },
  missed: { colorName: 'missed', symbolPath: CIRCLE, isFilled: false, rank: 1 },
  extra: { colorName: 'wrong', symbolPath: 'M6 3v6m-3 -3h6', isFilled: false, rank: 3 },
};

export function sortWorstFirst(marks) {
  return [...marks].sort((first, second) => MARK_STYLES[first.type].rank - MARK_STYLES[second.type].rank);
}

export function getMarkColor(colors, markType) {
  return colors.marks[MARK_STYLES[markType].colorName];
}
