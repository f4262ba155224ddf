import { formatCalendarDate } from '@etudio/domain';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAdapters from '../../hooks/useAdapters';
import { formatFullDate } from '../../utils/dates';
import PickerBox from './PickerBox';

/** Chooses a day with the platform's picker. `value`, `initialDate`, `minDate` and `maxDate` are `YYYY-MM-DD`. */
export default function DateField({
  value,
  onChange,
  initialDate,
  minDate,
  maxDate,
  formatValue = formatFullDate,
  ...boxProps
}) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(calendarDate) {
    setIsOpen(false);
    onChange(calendarDate);
  }

  return (
    <>
      <PickerBox
        icon="calendar-outline"
        placeholder={t('forms.chooseDate')}
        valueText={value && formatValue(parseISO(value))}
        onPress={() => setIsOpen(true)}
        {...boxProps}
      />
      {isOpen && (
        <DatePicker
          title={boxProps.label}
          value={value || initialDate || formatCalendarDate(new Date())}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
