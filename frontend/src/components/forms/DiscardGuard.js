import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../ui/ConfirmDialog';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/**
 * Asks before the user goes back from a screen that `hasChanges`.
 * After saving, leave with `replace`, `popTo` or `popToTop`, which do not ask.
 */
export default function DiscardGuard({ hasChanges, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title={t('discard.title')}
      message={message ?? t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      destructive
      onConfirm={handleDiscard}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
