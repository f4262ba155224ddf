import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import UnsentWriteCard from '../../components/lists/UnsentWriteCard';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import useAsyncAction from '../../hooks/useAsyncAction';
import useSession from '../../hooks/useSession';
import { discardQueuedWrite } from '../../store/queue/queuedRecordings';
import { selectQueueEntries } from '../../store/queue/queueSlice';
import { SCREEN_CONTENT } from '../../styles/theme';

export default function UnsentWritesScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const entries = useSelector(selectQueueEntries);
  const [entryToDelete, setEntryToDelete] = useState(null);
  const deletion = useAsyncAction(async () => {
    await discardQueuedWrite(session, entryToDelete);
    setEntryToDelete(null);
  });

  return (
    <ScreenLayout title={t('unsent.title')} scrollable={false}>
      <FlatList
        data={entries}
        renderItem={({ item }) => (
          <UnsentWriteCard
            entry={item}
            onRetry={() => session.writeQueue.retryEntry(item.id)}
            onDelete={() => setEntryToDelete(item)}
          />
        )}
        ListEmptyComponent={
          <StateMessage icon="cloud-done-outline" title={t('unsent.emptyTitle')} message={t('unsent.empty')} />
        }
        contentContainerStyle={SCREEN_CONTENT}
      />
      <ConfirmDialog
        visible={entryToDelete !== null}
        title={t('unsent.deleteTitle')}
        message={t('unsent.deleteMessage')}
        confirmLabel={t('actions.delete')}
        destructive
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.run}
        onDismiss={() => setEntryToDelete(null)}
      />
    </ScreenLayout>
  );
}
