import { useTranslation } from 'react-i18next';
import FormField from '../forms/FormField';
import { EMAIL_INPUT_PROPS } from '../forms/TextField';

/** An address in `form`: by default the user's own, as the value `email`. */
export default function EmailField(props) {
  const { t } = useTranslation('accounts');
  return <FormField name="email" label={t('fields.email')} {...EMAIL_INPUT_PROPS} returnKeyType="send" {...props} />;
}
