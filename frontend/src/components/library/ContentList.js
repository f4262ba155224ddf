import { memo, useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SCREEN_CONTENT } from '../../styles/theme';
import ContentCard from './ContentCard';

function ContentList({ contents, onPressContent }) {
  const renderItem = useCallback(
    ({ item }) => <ContentCard content={item} onPress={onPressContent} />,
    [onPressContent],
  );
  return (
    <FlatList
      testID="content-list"
      data={contents}
      renderItem={renderItem}
      initialNumToRender={8}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

export default memo(ContentList);

const styles = StyleSheet.create({
  list: { ...SCREEN_CONTENT, paddingTop: 4 },
});
