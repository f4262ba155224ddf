import { formatClock } from '../../utils/dates';

/** "Bar 3" or "Pickup" for something with a `bar`, and otherwise the time of its `startSec`. */
export function formatPosition(t, { bar, startSec }) {
  if (bar === 0) return t('pickup');
  return bar ? t('bar', { bar }) : formatClock(startSec);
}

/** "Bars 5–8" or "0:06–0:12", from the start of one line to the end of another. */
export function formatLineRange(t, { range: first }, { range: last }) {
  if (first.timeRange) {
    return t('timeRange', { start: formatClock(first.timeRange.startSec), end: formatClock(last.timeRange.endSec) });
  }
  const [startBar, endBar] = [Math.max(1, first.barRange.startBar), last.barRange.endBar];
  return startBar < endBar ? t('barRange', { startBar, endBar }) : formatPosition(t, { bar: endBar });
}
