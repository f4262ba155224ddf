import { getThreadId } from '@etudio/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MessageComposer from '../../components/messages/MessageComposer';
import MessageList from '../../components/messages/MessageList';
import { describeMembers, getThreadTitle } from '../../components/messages/threadLabels';
import AppText from '../../components/ui/AppText';
import NoticeBanner from '../../components/ui/NoticeBanner';
import QueryView from '../../components/ui/QueryView';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import useThreadMessages from '../../hooks/messages/useThreadMessages';
import useThreads from '../../hooks/messages/useThreads';
import useSession from '../../hooks/useSession';
import { useStyles } from '../../styles/themeHooks';

function Thread({ link, navigation }) {
  const { t } = useTranslation('messages');
  const styles = useStyles(createStyles);
  const { userId, role } = useSession();
  const { rows, sendMessage } = useThreadMessages(link);
  const listRef = useRef(null);

  function handleSend(text) {
    sendMessage(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const callAction = {
    icon: 'call-outline',
    label: t('thread.startLesson'),
    onPress: () => navigation.navigate('StartLiveLesson', { studentId: link.studentId }),
  };
  const footer = link.active ? (
    <MessageComposer threadId={getThreadId(link)} onSend={handleSend} />
  ) : (
    <NoticeBanner tone="gray" icon="archive-outline" message={t('thread.archived')} />
  );

  return (
    <ScreenLayout
      title={getThreadTitle(link, role)}
      action={role === 'teacher' && link.active && callAction}
      offlineMessage={t('thread.offline')}
      scrollable={false}
      footer={footer}
    >
      <AppText
        size="small"
        color="secondaryText"
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.members}
      >
        {describeMembers(link, userId)}
      </AppText>
      <QueryView queries={[rows]} padded>
        {() => <MessageList ref={listRef} rows={rows} link={link} />}
      </QueryView>
    </ScreenLayout>
  );
}

export default function ThreadScreen({ navigation, route }) {
  const { t } = useTranslation('messages');
  const { links } = useThreads();
  const link = links.data?.find((candidate) => getThreadId(candidate) === getThreadId(route.params));
  if (link) return <Thread key={link.id} link={link} navigation={navigation} />;
  return (
    <ScreenLayout title={t('list.title')}>
      <QueryView queries={[links]}>
        {() => <StateMessage icon="chatbubbles-outline" tone="gray" title={t('thread.unavailable')} />}
      </QueryView>
    </ScreenLayout>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    members: { paddingHorizontal: 16, paddingVertical: 8, borderBottomWidth: 1, borderBottomColor: colors.divider },
  });
