import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OptionSheet from '../ui/OptionSheet';
import PickerBox from './PickerBox';

/** Chooses one of `options`, each `{ value, label }`, in a sheet. */
export default function SelectField({ options, value, onChange, ...boxProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerBox placeholder={t('forms.choose')} valueText={valueText} onPress={() => setIsOpen(true)} {...boxProps} />
      <OptionSheet
        visible={isOpen}
        title={boxProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
