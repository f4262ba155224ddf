import { useTranslation } from 'react-i18next';
import TextField from '../forms/TextField';

/** A shorter list of people needs no search. */
export const MIN_SEARCHABLE_COUNT = 9;

export default function NameSearchField({ value, onChange }) {
  const { t } = useTranslation('messages');
  const label = t('list.search');
  return (
    <TextField
      icon="search"
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      value={value}
      onChange={onChange}
    />
  );
}
