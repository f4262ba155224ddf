import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import NameSearchField, { MIN_SEARCHABLE_COUNT } from '../../components/forms/NameSearchField';
import ThreadCard from '../../components/messages/ThreadCard';
import QueryView from '../../components/ui/QueryView';
import ScreenLayout from '../../components/ui/ScreenLayout';
import StateMessage from '../../components/ui/StateMessage';
import buildThreadSummaries from '../../hooks/messages/buildThreadSummaries';
import useThreads from '../../hooks/messages/useThreads';
import useNow from '../../hooks/useNow';
import useSession from '../../hooks/useSession';
import { SCREEN_CONTENT } from '../../styles/theme';

function NoThreads({ onInvite }) {
  const { t } = useTranslation('messages');
  const isTeacher = useSession().role === 'teacher';
  return (
    <StateMessage
      icon="chatbubbles-outline"
      title={t('list.emptyTitle')}
      message={isTeacher ? t('list.emptyForTeacher') : t('list.emptyForFamily')}
      actionLabel={t('list.invite')}
      onAction={isTeacher && onInvite}
    />
  );
}

function ThreadList({ links, threads, onOpen }) {
  const { t } = useTranslation('messages');
  const { userId } = useSession();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  return (
    <FlatList
      data={buildThreadSummaries({ links, threads, userId, searchText })}
      renderItem={({ item }) => <ThreadCard summary={item} now={now} onPress={() => onOpen(item.link)} />}
      ListHeaderComponent={
        links.length >= MIN_SEARCHABLE_COUNT && <NameSearchField value={searchText} onChange={setSearchText} />
      }
      ListEmptyComponent={
        <StateMessage icon="search" tone="gray" title={t('list.noMatchTitle')} message={t('list.noMatch')} />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT}
    />
  );
}

export default function ThreadListScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const queries = useThreads();
  const handleOpen = ({ teacherId, studentId }) => navigation.navigate('Thread', { teacherId, studentId });
  return (
    <ScreenLayout title={t('list.title')} offlineMessage={t('thread.offline')} scrollable={false}>
      <QueryView queries={[queries.links, queries.threads]} padded>
        {(links, threads) =>
          links.length === 0 ? (
            <NoThreads onInvite={() => navigation.navigate('Invite')} />
          ) : (
            <ThreadList links={links} threads={threads} onOpen={handleOpen} />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
