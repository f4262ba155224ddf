import { useTranslation } from 'react-i18next';
import ContentIcon from '../../components/library/ContentIcon';
import { describeContentDetails } from '../../components/library/contentLabels';
import LessonShareList from '../../components/library/LessonShareList';
import TeacherSearch from '../../components/library/TeacherSearch';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import QueryScreen from '../../components/ui/QueryScreen';
import ScreenLayout from '../../components/ui/ScreenLayout';
import useLibraryItem from '../../hooks/library/useLibraryItem';

export default function ShareLessonScreen({ route }) {
  const { t } = useTranslation('library');
  const query = useLibraryItem(route.params.contentId);
  return (
    <QueryScreen query={query} title={t('share.title')}>
      {(content) => (
        <ScreenLayout title={t('share.title')} offlineMessage={t('share.offline')}>
          <Panel>
            <ListRow
              leading={<ContentIcon content={content} />}
              title={content.title}
              subtitle={describeContentDetails(content)}
            />
          </Panel>
          <TeacherSearch contentId={content.id} />
          <LessonShareList contentId={content.id} />
        </ScreenLayout>
      )}
    </QueryScreen>
  );
}
