import { useTranslation } from 'react-i18next';
import ParentApprovalList from '../../components/accounts/ParentApprovalList';
import ChildSwitcher from '../../components/homework/ChildSwitcher';
import FamilyAssignmentCard from '../../components/homework/FamilyAssignmentCard';
import NotificationPrompt from '../../components/notifications/NotificationPrompt';
import WeekCard from '../../components/progress/WeekCard';
import HomeLayout from '../../components/ui/HomeLayout';
import NoticeBanner from '../../components/ui/NoticeBanner';
import QueryView from '../../components/ui/QueryView';
import SectionHeading from '../../components/ui/SectionHeading';
import StateMessage from '../../components/ui/StateMessage';
import useChildLinks from '../../hooks/accounts/useChildLinks';
import useOtherProfiles from '../../hooks/accounts/useOtherProfiles';
import { useTeacherLinks } from '../../hooks/homework/homeworkQueries';
import useHomework from '../../hooks/homework/useHomework';
import useUnreadCount from '../../hooks/messages/useUnreadCount';
import usePreference from '../../hooks/usePreference';
import { getFirstName } from '../../utils/names';

function ChildOverview({ studentId, name }) {
  const { t } = useTranslation('homework');
  const unsentCount = useOtherProfiles().find(({ profile }) => profile.userId === studentId)?.queueEntries.length;
  const teacherLinks = useTeacherLinks(studentId).data;
  return (
    <>
      {unsentCount > 0 && (
        <NoticeBanner tone="blue" icon="cloud-upload-outline" message={t('home.childHasUnsent', { name })} />
      )}
      <ParentApprovalList studentId={studentId} />
      <WeekCard studentId={studentId} teacherLinks={teacherLinks} />
    </>
  );
}

export default function ParentHomeScreen({ navigation }) {
  const { t } = useTranslation('homework');
  const childQuery = useChildLinks();
  const [selectedId, setSelectedId] = usePreference('selectedChildId', null);
  const childLinks = [...(childQuery.data ?? [])].sort((first, second) => first.createdAt - second.createdAt);
  const { studentId, studentName } = childLinks.find((link) => link.studentId === selectedId) ?? childLinks[0] ?? {};
  const { query, assignments } = useHomework(studentId);
  const unreadCount = useUnreadCount();

  if (!studentId) {
    const renderEmpty = () => (
      <StateMessage
        icon="people-outline"
        title={t('home.noChildrenTitle')}
        message={t('home.noChildren')}
        actionLabel={t('home.enterCode')}
        onAction={() => navigation.navigate('AcceptInvite')}
      />
    );
    return (
      <HomeLayout shortcuts={[]} items={[]} placeholder={<QueryView queries={[childQuery]}>{renderEmpty}</QueryView>} />
    );
  }

  const name = getFirstName(studentName);
  const shortcuts = [
    {
      icon: 'trending-up',
      label: t('shortcuts.progress'),
      onPress: () => navigation.navigate('Progress', { studentId }),
    },
    {
      icon: 'chatbubbles-outline',
      label: t('shortcuts.messages'),
      badgeCount: unreadCount,
      onPress: () => navigation.navigate('ThreadList'),
    },
    {
      icon: 'swap-horizontal',
      label: t('home.handTo', { name }),
      onPress: () => navigation.navigate('Handover', { studentId }),
    },
  ];

  return (
    <HomeLayout
      summary={<ChildSwitcher childLinks={childLinks} studentId={studentId} onChange={setSelectedId} />}
      topSection={<ChildOverview studentId={studentId} name={name} />}
      shortcuts={shortcuts}
      items={assignments}
      renderItem={({ item }) => <FamilyAssignmentCard assignment={item} />}
      placeholder={
        <QueryView queries={[query]}>
          {() => (
            <StateMessage
              icon="musical-notes-outline"
              title={t('home.noAssignments')}
              message={t('home.noAssignmentsParent', { name })}
            />
          )}
        </QueryView>
      }
      listFooter={<NotificationPrompt />}
    >
      {assignments.length > 0 && <SectionHeading title={t('home.homework')} />}
    </HomeLayout>
  );
}
