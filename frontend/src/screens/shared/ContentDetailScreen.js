import { getLibrarySource } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import AudioOnlyExplanation from '../../components/library/AudioOnlyExplanation';
import ContentStatusNotice from '../../components/library/ContentStatusNotice';
import ContentSummary from '../../components/library/ContentSummary';
import RemoveContentButton from '../../components/library/RemoveContentButton';
import ScorePanel from '../../components/library/ScorePanel';
import TeacherContentActions from '../../components/library/TeacherContentActions';
import PillButton from '../../components/ui/PillButton';
import QueryScreen from '../../components/ui/QueryScreen';
import ScreenLayout from '../../components/ui/ScreenLayout';
import useLibraryItem from '../../hooks/library/useLibraryItem';
import useSession from '../../hooks/useSession';

export default function ContentDetailScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const { userId, role } = useSession();
  const { contentId } = route.params;
  const query = useLibraryItem(contentId);

  const openEditor = () => navigation.navigate('EditContent', { contentId });
  const openPractice = () => navigation.navigate('Practice', { contentId });

  function renderDetail(content) {
    const canEdit = content.ownerId === userId && !content.isUnsent;
    const editAction = canEdit && { icon: 'create-outline', label: t('detail.edit'), onPress: openEditor };
    const footer =
      role === 'teacher' ? (
        <TeacherContentActions content={content} />
      ) : (
        <PillButton icon="mic-outline" label={t('detail.practice')} onPress={openPractice} />
      );
    return (
      <ScreenLayout title={t('detail.title')} action={editAction} footer={footer}>
        <ContentStatusNotice content={content} />
        <ContentSummary content={content} />
        {content.scorePdfMediaId && <ScorePanel content={content} />}
        {content.source === 'audioOnly' && <AudioOnlyExplanation />}
        {getLibrarySource(content, userId) === 'shared' && <RemoveContentButton content={content} variant="text" />}
      </ScreenLayout>
    );
  }

  return (
    <QueryScreen query={query} title={t('detail.title')}>
      {renderDetail}
    </QueryScreen>
  );
}
