import { INSTRUMENTS } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import SelectField from './SelectField';

export default function InstrumentField(props) {
  const { t } = useTranslation();
  const options = INSTRUMENTS.map((instrument) => ({ value: instrument, label: t(`instruments.${instrument}`) }));
  return <SelectField label={t('forms.instrument')} icon="musical-notes-outline" options={options} {...props} />;
}
