import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useRecordingDraft from '../../hooks/library/useRecordingDraft';
import NoticeBanner from '../ui/NoticeBanner';

/** Leads back to a recording that the teacher left without saving. */
export default function DraftNotice() {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { draft } = useRecordingDraft();
  const openDraft = () => navigation.navigate('RecordContent');
  if (!draft) return null;
  return (
    <NoticeBanner
      tone="blue"
      icon="mic-outline"
      message={t('list.draft')}
      actionLabel={t('list.openDraft')}
      onAction={openDraft}
    />
  );
}
