import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useSubscription from '../../hooks/billing/useSubscription';
import PillButton from '../ui/PillButton';
import ScreenLayout from '../ui/ScreenLayout';
import StateMessage from '../ui/StateMessage';

function LockedScreen({ title, status }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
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

/**
 * Renders the paid screen in `children`, or a screen named `title` that explains why it is locked.
 * It does not wait for the subscription to load: the server checks every paid action.
 */
export default function SubscriptionGate({ title, children }) {
  const { data: subscription, status, isEntitled } = useSubscription();
  const isOpen = isEntitled || subscription === undefined;
  // A form that is open when the subscription lapses stays mounted, so that its text is there after renewing.
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen && !wasOpen) setWasOpen(true);

  return (
    <>
      {wasOpen && <View style={isOpen ? styles.open : styles.hidden}>{children}</View>}
      {!isOpen && <LockedScreen title={title} status={status} />}
    </>
  );
}

const styles = StyleSheet.create({
  open: { flex: 1 },
  hidden: { display: 'none' },
});
