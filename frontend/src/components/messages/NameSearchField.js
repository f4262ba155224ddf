import { useTranslation } from 'react-i18next';
import TextField from '../forms/TextField';

const MIN_SEARCHABLE_ITEM_COUNT = 9;

/** A search field for a list of `itemCount` people, or nothing when the list is short. */
export default function NameSearchField({ itemCount, value, onChange }) {
  const { t } = useTranslation('messages');
  if (itemCount < MIN_SEARCHABLE_ITEM_COUNT) return null;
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
