import { formatClock } from '../../utils/dates';

/** "Bars 3–4", "Bar 3", "Pickup to bar 2" or "0:05–0:11", and null for the whole piece. */
export function formatPassage(t, { barRange, timeRange }) {
  if (timeRange) {
    return t('notation:timeRange', { start: formatClock(timeRange.startSec), end: formatClock(timeRange.endSec) });
  }
  if (!barRange) return null;
  if (barRange.startBar === barRange.endBar) return formatPositions(t, { bar: barRange.startBar }).position;
  return barRange.startBar === 0 ? t('passage.fromPickup', barRange) : t('notation:barRange', barRange);
}

/** Like formatPassage, for use within a sentence. */
export function formatInlinePassage(t, passage) {
  return formatPassage(t, passage)?.toLocaleLowerCase();
}

/** Returns a position as it starts a sentence, and as it stands within one. */
function formatPositions(t, { bar, startSec = 0 }) {
  if (bar === 0) return { position: t('notation:pickup'), inlinePosition: t('positions.pickup') };
  if (bar) return { position: t('notation:bar', { bar }), inlinePosition: t('positions.bar', { bar }) };
  const time = formatClock(startSec);
  return { position: t('positions.atTime', { time }), inlinePosition: time };
}

/** Words a coaching tip or a described mark with the sentence of its kind under `keyPrefix`. */
export function formatFinding(t, keyPrefix, finding) {
  return t(`${keyPrefix}.${finding.kind}`, {
    ...formatPositions(t, finding),
    count: finding.count,
    noteName: finding.noteName ?? t('marks.unnamedNote'),
    playedName: finding.playedName ?? t('marks.unnamedNote'),
  });
}
