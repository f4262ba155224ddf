import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { describeMark } from './describeMark.js';
import { planDrill } from './drills.js';
import { findSection } from './sections.js';
import { listTempoFindings } from './tempoFindings.js';
import { alignAttemptTimes } from './timeAlignment.js';

const MAX_TIP_COUNT = 3;

/** How much one occurrence matters. Notes come before rhythm, as in a lesson: a wrong note gets learned. */
const WEIGHTS_BY_KIND = {
  stopped: Infinity,
  wrongNote: 6,
  tooHigh: 6,
  tooLow: 6,
  octaveHigh: 6,
  octaveLow: 6,
  spedUp: 5,
  slowedDown: 5,
  tooFast: 5,
  tooSlow: 5,
  missed: 4,
  paused: 4,
  early: 2,
  late: 2,
  extra: 1,
};

function getSectionKey(notation, { kind, bar, startSec }) {
  return startSec === undefined ? kind : (bar ?? findSection(notation, startSec).startSec);
}

/** Describes each error. Missed notes that fill more than the last bar are one finding: the student `stopped`. */
function listNoteFindings(attempt, notation) {
  const alignment = alignAttemptTimes(attempt);
  const describeErrors = (marks) =>
    marks.filter(({ type }) => type !== 'correct').map((mark) => describeMark(mark, notation, alignment));
  // An attempt can be older than the notation, if the publisher has since replaced the score.
  const writtenMarks = attempt.noteMarks.filter((mark) => notation.notes[mark.noteIndex]);
  const extraMarks = attempt.noteMarks.filter(({ type }) => type === 'extra');

  const playedCount = writtenMarks.findLastIndex(({ type }) => type !== 'missed') + 1;
  const unplayed = describeErrors(writtenMarks.slice(playedCount));
  const hasStopped = new Set(unplayed.map((finding) => getSectionKey(notation, finding))).size > 1;
  return [
    ...describeErrors([...writtenMarks.slice(0, playedCount), ...extraMarks]),
    ...(hasStopped ? [{ ...unplayed[0], kind: 'stopped' }] : unplayed),
  ];
}

/** The same wrong note anywhere in the piece is one habit, and so one tip. Other findings are grouped by bar. */
function getTipKey(notation, finding) {
  const { kind, noteName, playedName } = finding;
  return kind === 'wrongNote' ? `${playedName}/${noteName}` : `${kind}/${getSectionKey(notation, finding)}`;
}

function addDrill(tip, attempt, notation) {
  const { barRange, timeRange, tempoPct } = attempt;
  const wholeAttemptDrill = { barRange, timeRange, tempoPct, hasMetronome: true };
  return { ...tip, drill: tip.startSec === undefined ? wholeAttemptDrill : planDrill(attempt, notation, tip.startSec) };
}

/**
 * Returns up to three tips for a scored attempt, most useful first and one a bar at most, and none for a clean attempt.
 * A tip is a finding (see describeMark and listTempoFindings) with its `count` and the `drill` that practices it.
 */
export function listCoachingTips(attempt, notation) {
  const findings = [...listNoteFindings(attempt, notation), ...listTempoFindings(attempt, notation)];
  const groups = Object.values(groupBy(findings, (finding) => getTipKey(notation, finding)));
  const tips = groups.map((group) => ({ ...group[0], count: group.length }));
  const rankedTips = sortBy(tips, ({ kind, count }) => -WEIGHTS_BY_KIND[kind] * count);
  return uniqBy(rankedTips, (tip) => getSectionKey(notation, tip))
    .slice(0, MAX_TIP_COUNT)
    .map((tip) => addDrill(tip, attempt, notation));
}
