import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useSubscription from '../../hooks/billing/useSubscription';
import PillButton from '../ui/PillButton';
import ScreenLayout from '../ui/ScreenLayout';
import StateMessage from '../ui/StateMessage';

/**
 * Renders the paid screen in `children`, or a screen named `title` that explains why it is locked.
 * It does not wait for the subscription to load: the server checks every paid action.
 */
export default function SubscriptionGate({ title, children }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { data: subscription, status, isEntitled } = useSubscription();
  if (isEntitled || subscription === undefined) return children;
  return (
    <ScreenLayout
      title={title}
      footer={<PillButton label={t('gate.action')} onPress={() => navigation.navigate('Subscription')} />}
    >
      <StateMessage
        icon="lock-closed-outline"
        tone="amber"
        title={t(`gate.titles.${status}`)}
        message={t('gate.message')}
      />
    </ScreenLayout>
  );
}
