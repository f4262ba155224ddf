import { normalizeBarRange } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import StepperField from './StepperField';

/** Chooses bars from `firstBar` to `lastBar`. A `value` of null is all of them. */
export default function BarRangeFields({ firstBar, lastBar, value, onChange }) {
  const { t } = useTranslation('practice');
  const { startBar, endBar } = value ?? { startBar: firstBar, endBar: lastBar };
  const changeRange = (barRange) => onChange(normalizeBarRange(barRange, { firstBar, lastBar }));
  const formatBar = (bar) => (bar === 0 ? t('notation:pickup') : bar);
  return (
    <>
      <StepperField
        label={t('passage.startBar')}
        value={startBar}
        valueText={formatBar(startBar)}
        min={firstBar}
        max={lastBar}
        onChange={(bar) => changeRange({ startBar: bar, endBar: Math.max(bar, endBar) })}
      />
      <StepperField
        label={t('passage.endBar')}
        value={endBar}
        valueText={formatBar(endBar)}
        min={firstBar}
        max={lastBar}
        onChange={(bar) => changeRange({ startBar: Math.min(bar, startBar), endBar: bar })}
      />
    </>
  );
}
