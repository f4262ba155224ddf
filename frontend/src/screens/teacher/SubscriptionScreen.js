import { canPurchasePlan, isRenewingStatus } from '@etudio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CancelDialog from '../../components/billing/CancelDialog';
import IncludedFeatures from '../../components/billing/IncludedFeatures';
import PlanManagement from '../../components/billing/PlanManagement';
import PlanPicker from '../../components/billing/PlanPicker';
import PlanSummary from '../../components/billing/PlanSummary';
import PurchaseActions from '../../components/billing/PurchaseActions';
import StatusBanner from '../../components/billing/StatusBanner';
import ErrorBanner from '../../components/ui/ErrorBanner';
import PillButton from '../../components/ui/PillButton';
import QueryView from '../../components/ui/QueryView';
import ScreenLayout from '../../components/ui/ScreenLayout';
import useBilling from '../../hooks/billing/useBilling';
import useSubscription from '../../hooks/billing/useSubscription';

export default function SubscriptionScreen() {
  const { t } = useTranslation('billing');
  const { status, ...query } = useSubscription();
  const billing = useBilling();
  const { refresh, manage, purchase, restore, cancel, isOnline } = billing;
  const [plan, setPlan] = useState('monthly');
  const canPurchase = query.data !== undefined && canPurchasePlan(status);
  const canCancel = isRenewingStatus(status);

  return (
    <ScreenLayout
      title={t('title')}
      offlineMessage={t('offline')}
      footer={canPurchase && <PurchaseActions plan={plan} purchase={purchase} restore={restore} disabled={!isOnline} />}
    >
      <QueryView queries={[query]}>
        {(subscription) => (
          <>
            <StatusBanner subscription={subscription} status={status} />
            {isOnline && <ErrorBanner error={refresh.error} actionLabel={t('actions.retry')} onAction={refresh.run} />}
            {subscription && (
              <PlanSummary subscription={subscription} status={status}>
                <ErrorBanner error={manage.error} />
                <PlanManagement subscription={subscription} status={status} onOpenStore={manage.run} />
              </PlanSummary>
            )}
            {canPurchase && <PlanPicker prices={billing.prices} value={plan} onChange={setPlan} />}
            <IncludedFeatures />
            {canCancel && (
              <PillButton
                variant="danger"
                label={t('cancel.action')}
                disabled={!isOnline}
                onPress={billing.openCancelDialog}
              />
            )}
            {canCancel && billing.isConfirmingCancel && (
              <CancelDialog
                subscription={subscription}
                status={status}
                cancel={cancel}
                onDismiss={billing.closeCancelDialog}
              />
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
