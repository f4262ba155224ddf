import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { selectIsOnline } from '../../store/connectionSlice';
import useAdapters from '../useAdapters';
import useAsyncAction from '../useAsyncAction';
import useSession from '../useSession';
import useToast from '../useToast';

/** Returns the store's `prices` and the Subscription screen's actions, each in the form of useAsyncAction. */
export default function useBilling() {
  const { t } = useTranslation('billing');
  const { createBilling, openStorePage } = useAdapters();
  const { client, userId } = useSession();
  const showToast = useToast();
  const isOnline = useSelector(selectIsOnline);
  const billing = useMemo(() => createBilling({ client, teacherId: userId }), [createBilling, client, userId]);
  const [prices, setPrices] = useState(null);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  const refresh = useAsyncAction(async () => setPrices((await billing.getPlan()).prices));
  const manage = useAsyncAction(openStorePage);
  const purchase = useAsyncAction(async (plan) => {
    clearErrors();
    await billing.purchase(plan);
  });
  const restore = useAsyncAction(async () => {
    clearErrors();
    await billing.restore();
    showToast(t('purchase.restored'));
  });
  const cancel = useAsyncAction(async () => {
    await billing.cancel();
    setIsConfirmingCancel(false);
  });

  const clearErrors = useLatestCallback(() => {
    for (const action of [refresh, manage, purchase, restore, cancel]) action.clearError();
  });
  const refreshPlan = useLatestCallback(refresh.run);

  // A purchase or cancellation can complete on the server while its error or dialog is still showing.
  const handleStatusChange = useLatestCallback(() => {
    clearErrors();
    setIsConfirmingCancel(false);
  });
  useEffect(() => billing.onStatusChange(handleStatusChange), [billing, handleStatusChange]);

  // A teacher who returns to the app may have changed the subscription on the store's page.
  useEffect(() => {
    if (!isOnline) return undefined;
    refreshPlan();
    const listener = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPlan();
    });
    return () => listener.remove();
  }, [isOnline, refreshPlan]);

  function openCancelDialog() {
    clearErrors();
    setIsConfirmingCancel(true);
  }

  return {
    prices,
    refresh,
    manage,
    purchase,
    restore,
    cancel,
    isOnline,
    isConfirmingCancel,
    openCancelDialog,
    closeCancelDialog: () => setIsConfirmingCancel(false),
  };
}
