import { useTranslation } from 'react-i18next';
import PinSetup from '../../components/accounts/PinSetup';
import ScreenLayout from '../../components/ui/ScreenLayout';
import useParentPin from '../../hooks/accounts/useParentPin';
import useSession from '../../hooks/useSession';
import useToast from '../../hooks/useToast';

export default function ParentPinScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const { replacePin } = useParentPin(useSession().userId);
  const showToast = useToast();

  async function handleChosen(pin) {
    await replacePin(pin);
    showToast(t('pin.saved'));
    navigation.goBack();
  }

  return (
    <ScreenLayout title={t('pin.title')}>
      <PinSetup onChosen={handleChosen} />
    </ScreenLayout>
  );
}
