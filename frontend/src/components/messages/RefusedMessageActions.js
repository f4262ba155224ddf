import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useSession from '../../hooks/useSession';
import ConfirmDialog from '../ui/ConfirmDialog';
import Icon from '../ui/Icon';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';

export default function RefusedMessageActions({ entryId }) {
  const { t } = useTranslation();
  const { writeQueue } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row wrap gap={4} style={styles.actions}>
      <Icon name="alert-circle" color="danger" />
      <PillButton variant="text" label={t('actions.delete')} onPress={() => setIsConfirming(true)} />
      <PillButton variant="text" label={t('actions.retry')} onPress={() => writeQueue.retryEntry(entryId)} />
      <ConfirmDialog
        visible={isConfirming}
        title={t('unsent.deleteTitle')}
        message={t('unsent.deleteMessage')}
        confirmLabel={t('actions.delete')}
        destructive
        onConfirm={() => writeQueue.discardEntry(entryId)}
        onDismiss={() => setIsConfirming(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
});
