import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import useNow from '../../hooks/useNow';
import { CONTENT_COLUMN } from '../../styles/theme';
import { useColors } from '../../styles/themeHooks';
import ErrorBanner from '../ui/ErrorBanner';
import StateMessage from '../ui/StateMessage';
import MessageRow from './MessageRow';

// A new message scrolls into view only when the reader is near the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function EarlierMessagesStatus({ rows }) {
  const { t } = useTranslation('messages');
  const { primary } = useColors();
  if (rows.isLoadingMore) return <ActivityIndicator color={primary} aria-label={t('thread.loadingEarlier')} />;
  return <ErrorBanner error={rows.loadMoreError} actionLabel={t('actions.retry')} onAction={rows.loadMore} />;
}

/** Shows the paged query `rows` with the newest at the bottom, and loads earlier pages while scrolling up. */
export default function MessageList({ ref, rows, link }) {
  const { t } = useTranslation('messages');
  const now = useNow();
  if (rows.data.length === 0) {
    const text = link.active
      ? { title: t('thread.emptyTitle'), message: t('thread.empty') }
      : { title: t('list.noMessages') };
    return <StateMessage icon="chatbubbles-outline" {...text} />;
  }
  return (
    <FlatList
      ref={ref}
      testID="message-list"
      inverted
      data={rows.data}
      renderItem={({ item }) => <MessageRow row={item} link={link} now={now} />}
      onEndReached={rows.hasMore && !rows.loadMoreError ? rows.loadMore : null}
      ListFooterComponent={<EarlierMessagesStatus rows={rows} />}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted: its end is at the top of the screen, and its top padding at the bottom.
  content: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: 16, paddingTop: 12 },
});
