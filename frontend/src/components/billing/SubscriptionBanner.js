import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useSubscription from '../../hooks/billing/useSubscription';
import StatusBanner from './StatusBanner';

/** Tells a teacher whose subscription is not active, and links to the Subscription screen. */
export default function SubscriptionBanner() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { data: subscription, status } = useSubscription();
  if (subscription === undefined || status === 'active') return null;
  return (
    <StatusBanner
      subscription={subscription}
      status={status}
      actionLabel={t('manage', { context: status })}
      onAction={() => navigation.navigate('Subscription')}
    />
  );
}
