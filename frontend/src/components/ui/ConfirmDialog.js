import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import ErrorBanner from './ErrorBanner';
import PillButton from './PillButton';

/** Asks before an action. It stays open with `loading` while the action runs, and shows its `error`. */
export default function ConfirmDialog(props) {
  const { message, confirmLabel, cancelLabel, destructive, loading, error, onConfirm, children, ...sheetProps } = props;
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      <AppText color="secondaryText">{message}</AppText>
      {children}
      <ErrorBanner error={error} />
      <PillButton
        label={confirmLabel}
        variant={destructive ? 'danger' : 'filled'}
        loading={loading}
        onPress={() => onConfirm()}
      />
      <PillButton label={cancelLabel ?? t('actions.cancel')} variant="text" onPress={sheetProps.onDismiss} />
    </BottomSheet>
  );
}
