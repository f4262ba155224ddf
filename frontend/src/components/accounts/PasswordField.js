import { useTranslation } from 'react-i18next';
import FormField from '../forms/FormField';

/** The `password` value of `form`. */
export default function PasswordField(props) {
  const { t } = useTranslation('accounts');
  return (
    <FormField
      name="password"
      label={t('fields.password')}
      icon="lock-closed-outline"
      secret
      autoComplete="current-password"
      returnKeyType="done"
      {...props}
    />
  );
}
