import { useTranslation } from 'react-i18next';
import PendingInviteList from '../../components/accounts/PendingInviteList';
import SubscriptionBanner from '../../components/billing/SubscriptionBanner';
import StudentListHeading from '../../components/homework/StudentListHeading';
import StudentRow from '../../components/homework/StudentRow';
import StudioCounts from '../../components/homework/StudioCounts';
import NotificationPrompt from '../../components/notifications/NotificationPrompt';
import HomeLayout from '../../components/ui/HomeLayout';
import PanelItem from '../../components/ui/PanelItem';
import PillButton from '../../components/ui/PillButton';
import QueryView from '../../components/ui/QueryView';
import StateMessage from '../../components/ui/StateMessage';
import useOpenInvites from '../../hooks/accounts/useOpenInvites';
import useStudentFilter from '../../hooks/homework/useStudentFilter';
import useStudio from '../../hooks/homework/useStudio';
import useUnreadCount from '../../hooks/messages/useUnreadCount';
import useNow from '../../hooks/useNow';

function NoStudentsMessage({ studentFilter: { filter, searchText }, onInvite }) {
  const { t } = useTranslation('homework');
  const hasInvites = useOpenInvites().data?.length > 0;
  if (searchText) return <StateMessage icon="search" title={t('studio.empty.search')} />;
  if (filter !== 'active')
    return <StateMessage icon="checkmark-done" tone="green" title={t(`studio.empty.${filter}`)} />;
  if (hasInvites)
    return (
      <StateMessage icon="mail-outline" title={t('studio.empty.invitedTitle')} message={t('studio.empty.invited')} />
    );
  return (
    <StateMessage
      icon="person-add-outline"
      title={t('studio.empty.firstTitle')}
      message={t('studio.empty.first')}
      actionLabel={t('studio.empty.action')}
      onAction={onInvite}
    />
  );
}

export default function TeacherHomeScreen({ navigation }) {
  const { t } = useTranslation('homework');
  const studio = useStudio();
  const studentFilter = useStudentFilter(studio.students);
  const unreadCount = useUnreadCount();
  const now = useNow();
  const { students, filter, setFilter } = studentFilter;
  const hasActiveStudents = studio.students.some((student) => student.active);
  const hasArchivedStudents = studio.students.some((student) => !student.active);
  const handleInvite = () => navigation.navigate('Invite');

  const shortcuts = [
    { icon: 'person-add-outline', label: t('home.invite'), onPress: handleInvite },
    { icon: 'call-outline', label: t('home.liveLesson'), onPress: () => navigation.navigate('StartLiveLesson') },
    { icon: 'library-outline', label: t('shortcuts.library'), onPress: () => navigation.navigate('Library') },
    {
      icon: 'chatbubbles-outline',
      label: t('shortcuts.messages'),
      badgeCount: unreadCount,
      onPress: () => navigation.navigate('ThreadList'),
    },
  ];

  return (
    <HomeLayout
      summary={
        <StudioCounts
          studio={studio}
          onReviewPress={() => navigation.navigate('ReviewQueue')}
          onFilterChange={setFilter}
        />
      }
      topSection={<SubscriptionBanner />}
      shortcuts={shortcuts}
      items={students}
      itemGap={0}
      renderItem={({ item, index }) => (
        <PanelItem index={index} count={students.length}>
          <StudentRow
            student={item}
            now={now}
            onPress={() => navigation.navigate('StudentDetail', { studentId: item.studentId })}
          />
        </PanelItem>
      )}
      placeholder={
        <QueryView queries={studio.queries}>
          {() => <NoStudentsMessage studentFilter={studentFilter} onInvite={handleInvite} />}
        </QueryView>
      }
      listFooter={
        <>
          <PendingInviteList />
          {hasActiveStudents && <NotificationPrompt />}
          {hasArchivedStudents && filter === 'active' && (
            <PillButton variant="text" label={t('studio.showArchived')} onPress={() => setFilter('archived')} />
          )}
        </>
      }
      footer={<PillButton icon="add" label={t('assign.title')} onPress={() => navigation.navigate('Assign')} />}
    >
      {studio.students.length > 0 && <StudentListHeading studentFilter={studentFilter} />}
    </HomeLayout>
  );
}
