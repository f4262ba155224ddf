import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BarRangeFields from '../forms/BarRangeFields';
import SegmentedSwitch from '../ui/SegmentedSwitch';

/** Chooses the whole piece (a null `value`) or a range of its bars. */
export default function AssignedBarsField({ content: { firstBar, lastBar }, value, onChange }) {
  const { t } = useTranslation('homework');
  const [isChoosingBars, setIsChoosingBars] = useState(value !== null);
  if (lastBar === null) return null;
  const options = [
    { value: false, label: t('bars.all') },
    { value: true, label: t('bars.some') },
  ];

  function handleModeChange(choosesBars) {
    setIsChoosingBars(choosesBars);
    if (!choosesBars) onChange(null);
  }

  return (
    <>
      <SegmentedSwitch options={options} value={isChoosingBars} onChange={handleModeChange} />
      {isChoosingBars && <BarRangeFields firstBar={firstBar} lastBar={lastBar} value={value} onChange={onChange} />}
    </>
  );
}
