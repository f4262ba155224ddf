import { useTranslation } from 'react-i18next';
import FormField from '../forms/FormField';
import InstrumentField from '../forms/InstrumentField';
import SelectField from '../forms/SelectField';
import { listLevelOptions } from './contentLabels';

/** The fields of contentDetailsSchema. */
export default function ContentDetailsFields({ form, instrumentHint }) {
  const { t } = useTranslation('library');
  const levelOptions = [{ value: null, label: t('fields.noLevel') }, ...listLevelOptions()];
  return (
    <>
      <FormField form={form} name="title" label={t('fields.title')} autoCapitalize="sentences" enterKeyHint="done" />
      <FormField form={form} name="instrument" component={InstrumentField} hint={instrumentHint} />
      <FormField
        form={form}
        name="level"
        component={SelectField}
        label={t('fields.level')}
        icon="stats-chart-outline"
        options={levelOptions}
      />
    </>
  );
}
