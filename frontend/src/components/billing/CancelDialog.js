import { calculateCancellation, isStoreSubscription } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import useNow from '../../hooks/useNow';
import { formatFullDate } from '../../utils/dates';
import ConfirmDialog from '../ui/ConfirmDialog';
import NoticeBanner from '../ui/NoticeBanner';

// The 24-hour limit can pass while the dialog is open.
const CLOCK_INTERVAL_MS = 1000;

function describeCancellation(t, { subscription, status, now }) {
  if (status === 'pastDue') return t('cancel.pastDue');
  const { periodEnd, finalRenewalAt } = calculateCancellation(subscription, now);
  const endDate = formatFullDate(periodEnd);
  if (!finalRenewalAt) return t('cancel.inTime', { endDate });
  const dates = { endDate, renewalDate: formatFullDate(finalRenewalAt) };
  if (!isStoreSubscription(subscription)) return t('cancel.late', dates);
  return t('cancel.lateInStore', { ...dates, seller: t(`sellers.${subscription.source}`) });
}

/** States the real end date before a cancellation. `cancel` is an action of useAsyncAction. */
export default function CancelDialog({ subscription, status, cancel, onDismiss }) {
  const { t } = useTranslation('billing');
  const now = useNow(CLOCK_INTERVAL_MS);
  const isAppStore = subscription.source === 'appStore';
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('cancel.title')}
      message={describeCancellation(t, { subscription, status, now })}
      confirmLabel={isAppStore ? t('cancel.confirmInAppStore') : t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      loading={cancel.isPending}
      error={cancel.error}
      onConfirm={cancel.run}
      onDismiss={onDismiss}
    >
      {isAppStore && <NoticeBanner tone="blue" icon="open-outline" message={t('cancel.appStoreHint')} />}
    </ConfirmDialog>
  );
}
