import { useTranslation } from 'react-i18next';
import TextField from './TextField';

/** A shorter list of people needs no search. */
export const MIN_SEARCHABLE_COUNT = 9;

export default function NameSearchField({ label, ...fieldProps }) {
  const { t } = useTranslation('messages');
  const labelText = label ?? t('list.search');
  return <TextField icon="search" aria-label={labelText} placeholder={labelText} autoCorrect={false} {...fieldProps} />;
}
