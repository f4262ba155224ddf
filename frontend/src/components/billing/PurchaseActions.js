import { useTranslation } from 'react-i18next';
import ErrorBanner from '../ui/ErrorBanner';
import PillButton from '../ui/PillButton';

/** `purchase` and `restore` are actions of useAsyncAction. */
export default function PurchaseActions({ plan, purchase, restore, disabled }) {
  const { t } = useTranslation('billing');
  return (
    <>
      <ErrorBanner error={purchase.error ?? restore.error} />
      <PillButton
        label={t('purchase.action')}
        loading={purchase.isPending}
        disabled={disabled || restore.isPending}
        onPress={() => purchase.run(plan)}
      />
      <PillButton
        variant="text"
        label={t('purchase.restore')}
        loading={restore.isPending}
        disabled={disabled || purchase.isPending}
        onPress={restore.run}
      />
    </>
  );
}
