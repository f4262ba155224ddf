import { FlatList, StyleSheet } from 'react-native';
import { SCREEN_CONTENT } from '../../styles/theme';
import LoadMoreButton from '../lists/LoadMoreButton';
import PanelItem from '../ui/PanelItem';

/** A screen's body: `children`, then the virtualized rows of a `useAttemptHistory` result. */
export default function AttemptHistoryList({ history, renderAttempt, placeholder, children }) {
  const attempts = history.data ?? [];
  return (
    <FlatList
      data={attempts}
      renderItem={({ item, index }) => (
        <PanelItem index={index} count={attempts.length}>
          {renderAttempt(item)}
        </PanelItem>
      )}
      ListHeaderComponent={<>{children}</>}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={<LoadMoreButton query={history} />}
      onEndReached={history.loadMoreError ? null : history.loadMore}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT, gap: 0 },
  header: { gap: 12, marginBottom: 12 },
});
