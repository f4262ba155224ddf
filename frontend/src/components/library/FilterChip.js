import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceChip from '../ui/ChoiceChip';
import OptionSheet from '../ui/OptionSheet';

/** A chip that chooses one of `options` in a sheet. Once a value is chosen, pressing the chip clears it. */
export default function FilterChip({ label, options, value, onChange }) {
  const { t } = useTranslation('library');
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = options.find((option) => option.value === value);

  if (chosenOption) {
    return (
      <ChoiceChip
        selected
        label={chosenOption.label}
        aria-label={t('filters.clear', { label: chosenOption.label })}
        trailingIcon="close"
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <>
      <ChoiceChip label={label} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        onChange={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
