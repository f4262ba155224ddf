import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorReason } from '../../utils/errors';
import ErrorBanner from '../ui/ErrorBanner';

/** An ErrorBanner that links to Subscription when that is what blocked the action. `onLeave` closes a sheet first. */
export default function PaidActionError({ error, onLeave }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();

  function handleOpenSubscription() {
    onLeave?.();
    navigation.navigate('Subscription');
  }

  if (!error || getErrorReason(error) !== 'subscription-required') return <ErrorBanner error={error} />;
  return <ErrorBanner error={error} actionLabel={t('account.subscription')} onAction={handleOpenSubscription} />;
}
