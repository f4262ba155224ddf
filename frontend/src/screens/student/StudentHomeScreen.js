import { useTranslation } from 'react-i18next';
import HomeworkCard from '../../components/homework/HomeworkCard';
import NotificationPrompt from '../../components/notifications/NotificationPrompt';
import StreakSummary from '../../components/progress/StreakSummary';
import HomeLayout from '../../components/ui/HomeLayout';
import QueryView from '../../components/ui/QueryView';
import SectionHeading from '../../components/ui/SectionHeading';
import StateMessage from '../../components/ui/StateMessage';
import useHomework from '../../hooks/homework/useHomework';
import useUnreadCount from '../../hooks/messages/useUnreadCount';
import usePinnedAssignmentMedia from '../../hooks/practice/usePinnedAssignmentMedia';
import useSession from '../../hooks/useSession';

export default function StudentHomeScreen({ navigation }) {
  const { t } = useTranslation('homework');
  const { userId: studentId } = useSession();
  const { query, assignments } = useHomework(studentId);
  const unreadCount = useUnreadCount();
  usePinnedAssignmentMedia(query.data);
  const handleLibraryPress = () => navigation.navigate('Library');

  const shortcuts = [
    {
      icon: 'trending-up',
      label: t('shortcuts.progress'),
      onPress: () => navigation.navigate('Progress', { studentId }),
    },
    { icon: 'library-outline', label: t('shortcuts.library'), onPress: handleLibraryPress },
    {
      icon: 'chatbubbles-outline',
      label: t('shortcuts.messages'),
      badgeCount: unreadCount,
      onPress: () => navigation.navigate('ThreadList'),
    },
  ];

  return (
    <HomeLayout
      summary={<StreakSummary studentId={studentId} />}
      shortcuts={shortcuts}
      items={assignments}
      renderItem={({ item, index }) => <HomeworkCard assignment={item} featured={index === 0 && item.open} />}
      placeholder={
        <QueryView queries={[query]}>
          {() => (
            <StateMessage
              icon="musical-notes-outline"
              title={t('home.noAssignments')}
              message={t('home.noAssignmentsStudent')}
              actionLabel={t('home.browseLibrary')}
              onAction={handleLibraryPress}
            />
          )}
        </QueryView>
      }
      listFooter={<NotificationPrompt />}
    >
      {assignments.length > 0 && <SectionHeading title={t('home.yourHomework')} />}
    </HomeLayout>
  );
}
