import { useTranslation } from 'react-i18next';
import FormField from '../forms/FormField';

/** A person's name in `form`: by default the user's own, as the value `name`. */
export default function NameField(props) {
  const { t } = useTranslation('accounts');
  return (
    <FormField
      name="name"
      label={t('fields.name')}
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
