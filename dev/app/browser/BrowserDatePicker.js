import BottomSheet from '@etudio/frontend/src/components/ui/BottomSheet';
import PillButton from '@etudio/frontend/src/components/ui/PillButton';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_STYLE = { font: '18px system-ui', padding: 14, borderRadius: 12, border: '1px solid gray' };

export default function BrowserDatePicker({ title, value, minDate, maxDate, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const [calendarDate, setCalendarDate] = useState(value);
  const doneButton = (
    <PillButton label={t('actions.done')} disabled={!calendarDate} onPress={() => onConfirm(calendarDate)} />
  );
  return (
    <BottomSheet visible title={title} onDismiss={onDismiss} footer={doneButton}>
      <input
        type="date"
        aria-label={title}
        value={calendarDate}
        min={minDate}
        max={maxDate}
        onChange={(event) => setCalendarDate(event.target.value)}
        style={INPUT_STYLE}
      />
    </BottomSheet>
  );
}
