import { isStoreSubscription } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import PillButton from '../ui/PillButton';

/** Leads to where the plan and payment method are changed: the store's page, or the website. */
export default function PlanManagement({ subscription, status, onOpenStore }) {
  const { t } = useTranslation('billing');
  if (status === 'expired') return null;
  if (isStoreSubscription(subscription)) {
    return (
      <PillButton
        variant="outlined"
        icon="open-outline"
        label={t(`storeActions.${status}`)}
        onPress={() => onOpenStore(subscription.source)}
      />
    );
  }
  return (
    <AppText size="small" color="secondaryText">
      {t(`webHints.${status}`)}
    </AppText>
  );
}
