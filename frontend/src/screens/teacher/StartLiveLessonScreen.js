import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SubscriptionGate from '../../components/billing/SubscriptionGate';
import JoinNotices from '../../components/live/JoinNotices';
import LessonStudentPicker from '../../components/live/LessonStudentPicker';
import PillButton from '../../components/ui/PillButton';
import QueryView from '../../components/ui/QueryView';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import { useStudentLinks } from '../../hooks/homework/homeworkQueries';
import { useStartLesson } from '../../hooks/live/useJoinLesson';
import { selectIsOnline } from '../../store/connectionSlice';
import { getFirstName } from '../../utils/names';

export default function StartLiveLessonScreen({ navigation, route }) {
  const { t } = useTranslation('live');
  const isOnline = useSelector(selectIsOnline);
  const linksQuery = useStudentLinks();
  const links = linksQuery.data?.filter((link) => link.active) ?? [];
  const [studentId, setStudentId] = useState(route.params?.studentId);
  const selected = links.length === 1 ? links[0] : links.find((link) => link.studentId === studentId);
  const start = useStartLesson(() => navigation.isFocused() && navigation.goBack());

  const footer = links.length > 0 && (
    <>
      <JoinNotices action={start} />
      <PillButton
        icon="call"
        label={selected ? t('start.call', { name: getFirstName(selected.studentName) }) : t('start.choose')}
        disabled={!selected || !isOnline}
        loading={start.isPending}
        onPress={() => start.run(selected.studentId)}
      />
    </>
  );

  return (
    <SubscriptionGate title={t('start.title')}>
      <ScreenLayout title={t('start.title')} offlineMessage={t('start.offline')} scrollable={false} footer={footer}>
        <QueryView queries={[linksQuery]} padded>
          {() =>
            links.length > 0 ? (
              <LessonStudentPicker links={links} value={selected?.studentId} onChange={setStudentId} />
            ) : (
              <StateMessage
                icon="call-outline"
                title={t('start.emptyTitle')}
                message={t('start.empty')}
                actionLabel={t('start.invite')}
                onAction={() => navigation.navigate('Invite')}
              />
            )
          }
        </QueryView>
      </ScreenLayout>
    </SubscriptionGate>
  );
}
