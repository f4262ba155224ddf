import { formatCalendarDate } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { formatLongDate } from '../../utils/dates';
import DateField from '../forms/DateField';

export default function DueDateField(props) {
  const { t } = useTranslation('homework');
  return (
    <DateField
      label={t('assign.due')}
      minDate={formatCalendarDate(new Date())}
      formatValue={formatLongDate}
      {...props}
    />
  );
}
