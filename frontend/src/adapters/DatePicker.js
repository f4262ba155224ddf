import { formatCalendarDate } from '@etudio/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import BottomSheet from '../components/ui/BottomSheet';
import PillButton from '../components/ui/PillButton';
import { useColors } from '../styles/themeHooks';

function convertLimits({ minDate, maxDate }) {
  return { minimumDate: minDate && parseISO(minDate), maximumDate: maxDate && parseISO(maxDate) };
}

function AndroidDateDialog({ value, onConfirm, onDismiss, ...limits }) {
  // The library resets the open dialog whenever a prop changes identity, so the first props are kept.
  const [pickerProps] = useState({
    value: parseISO(value),
    onValueChange: (event, date) => onConfirm(formatCalendarDate(date)),
    onDismiss,
    ...convertLimits(limits),
  });
  return <DateTimePicker mode="date" {...pickerProps} />;
}

function IosDateSheet({ title, value, onConfirm, onDismiss, ...limits }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [date, setDate] = useState(parseISO(value));
  const doneButton = <PillButton label={t('actions.done')} onPress={() => onConfirm(formatCalendarDate(date))} />;
  return (
    <BottomSheet visible title={title} onDismiss={onDismiss} footer={doneButton}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        onValueChange={(event, chosenDate) => setDate(chosenDate)}
        accentColor={colors.primary}
        style={styles.calendar}
        {...convertLimits(limits)}
      />
    </BottomSheet>
  );
}

/** The platform's date picker, open while mounted. Dates are `YYYY-MM-DD`. */
export default function DatePicker(props) {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosDateSheet {...props} />;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
