import { getEndOfDay, normalizeBarRange, resolveTimeZone } from '@etudio/domain';
import { createRefusal } from '../core/errors.js';

/** Returns the end of `dueDate` for the student of `link`, or throws when it has passed. */
export function requireFutureDueAt(dueDate, link, now) {
  const dueAt = getEndOfDay(dueDate, resolveTimeZone(link.studentTimeZone));
  if (dueAt < now) {
    throw createRefusal(
      'invalid-argument',
      'due-date-past',
      `dueDate ${dueDate} has passed in ${link.studentTimeZone}`,
    );
  }
  return dueAt;
}

/** Returns `barRange`, or null when it is the whole piece. Throws when `content` has no such bars. */
export function requireBarRange(barRange, { firstBar, lastBar }) {
  if (!barRange) return null;
  const { startBar, endBar } = barRange;
  if (lastBar === null || startBar < firstBar || endBar > lastBar) {
    const message = `barRange must be within bars ${firstBar}-${lastBar}, received ${startBar}-${endBar}`;
    throw createRefusal('invalid-argument', 'bar-range-invalid', message);
  }
  return normalizeBarRange(barRange, { firstBar, lastBar });
}
