import { formatDistanceStrict } from 'date-fns';

/** "40 seconds" under a minute, otherwise whole minutes: "75 minutes". */
export default function formatLessonLength(durationSec) {
  return formatDistanceStrict(0, durationSec * 1000, { unit: durationSec < 60 ? 'second' : 'minute' });
}
