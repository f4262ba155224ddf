import { normalizeTimeRange } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { formatClock } from '../../utils/dates';
import SliderField from '../forms/SliderField';

/** Chooses whole seconds of a reference. A `value` of null is all of it. */
export default function TimeRangeFields({ durationSec, value, onChange }) {
  const { t } = useTranslation('practice');
  const maxSec = Math.ceil(durationSec);
  const { startSec, endSec } = value ?? { startSec: 0, endSec: maxSec };
  const changeRange = (timeRange) => onChange(normalizeTimeRange(timeRange, durationSec));
  return (
    <>
      <SliderField
        label={t('passage.startTime')}
        value={startSec}
        valueText={formatClock(startSec)}
        min={0}
        max={maxSec - 1}
        onChange={(timeSec) => changeRange({ startSec: timeSec, endSec: Math.max(timeSec + 1, endSec) })}
      />
      <SliderField
        label={t('passage.endTime')}
        value={endSec}
        valueText={formatClock(endSec)}
        min={1}
        max={maxSec}
        onChange={(timeSec) => changeRange({ startSec: Math.min(timeSec - 1, startSec), endSec: timeSec })}
      />
    </>
  );
}
