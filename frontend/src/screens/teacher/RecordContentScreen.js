import { useTranslation } from 'react-i18next';
import DiscardGuard from '../../components/forms/DiscardGuard';
import DraftForm from '../../components/library/DraftForm';
import ReferenceRecorder from '../../components/library/ReferenceRecorder';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import useRecordingDraft from '../../hooks/library/useRecordingDraft';

export default function RecordContentScreen() {
  const { t } = useTranslation('library');
  const { draft, storeDraft, retryStore, deleteDraft } = useRecordingDraft();
  const layoutProps = { title: t('record.title'), closable: true, offlineMessage: t('record.offline') };

  if (retryStore) {
    return (
      <ScreenLayout {...layoutProps}>
        <StateMessage
          icon="alert-circle-outline"
          tone="red"
          title={t('record.notStoredTitle')}
          message={t('record.notStored')}
          actionLabel={t('actions.retry')}
          onAction={retryStore}
        />
        <DiscardGuard hasChanges message={t('record.leaveNotStored')} />
      </ScreenLayout>
    );
  }
  if (draft === undefined) return <ScreenLayout {...layoutProps} />;
  if (draft === null) return <ReferenceRecorder onFinish={storeDraft} {...layoutProps} />;
  return <DraftForm draft={draft} onDelete={deleteDraft} {...layoutProps} />;
}
