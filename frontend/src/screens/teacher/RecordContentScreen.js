import { useTranslation } from 'react-i18next';
import DraftForm from '../../components/library/DraftForm';
import ReferenceRecorder from '../../components/library/ReferenceRecorder';
import ScreenLayout from '../../components/ui/ScreenLayout';
import useRecordingDraft from '../../hooks/library/useRecordingDraft';

export default function RecordContentScreen() {
  const { t } = useTranslation('library');
  const { draft, storeDraft, deleteDraft } = useRecordingDraft();
  const layoutProps = { title: t('record.title'), closable: true, offlineMessage: t('record.offline') };

  if (draft === undefined) return <ScreenLayout {...layoutProps} />;
  if (draft === null) return <ReferenceRecorder onFinish={storeDraft} {...layoutProps} />;
  return <DraftForm draft={draft} onDelete={deleteDraft} {...layoutProps} />;
}
