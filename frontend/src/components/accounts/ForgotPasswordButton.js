import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import PillButton from '../ui/PillButton';

export default function ForgotPasswordButton({ email }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  return (
    <PillButton
      variant="text"
      label={t('signIn.forgotPassword')}
      onPress={() => navigation.navigate('ResetPassword', { email })}
    />
  );
}
