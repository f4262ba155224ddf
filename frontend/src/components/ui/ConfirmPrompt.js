import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import ErrorBanner from './ErrorBanner';
import PillButton from './PillButton';

/**
 * The message and buttons of a confirmation. A sheet that is already open shows it as its own next step, because iOS
 * cannot close two modals at once.
 */
export default function ConfirmPrompt(props) {
  const { message, confirmLabel, cancelLabel, destructive, loading, error, onConfirm, onDismiss, children } = props;
  const { t } = useTranslation();
  return (
    <>
      <AppText color="secondaryText">{message}</AppText>
      {children}
      <ErrorBanner error={error} />
      <PillButton
        label={confirmLabel}
        variant={destructive ? 'danger' : 'filled'}
        loading={loading}
        onPress={() => onConfirm()}
      />
      <PillButton label={cancelLabel ?? t('actions.cancel')} variant="text" onPress={onDismiss} />
    </>
  );
}
