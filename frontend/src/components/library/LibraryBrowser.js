import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLibrarySearch from '../../hooks/library/useLibrarySearch';
import { CONTENT_COLUMN, SCREEN_CONTENT } from '../../styles/theme';
import StateMessage from '../ui/StateMessage';
import ContentList from './ContentList';
import LibraryFilters from './LibraryFilters';
import SearchBox from './SearchBox';

/** The search box, filters and results for a library `index`. `children` are notices above the results. */
export default function LibraryBrowser({ index, onPressContent, children }) {
  const { t } = useTranslation('library');
  const search = useLibrarySearch(index);
  const emptyState =
    index.length === 0
      ? { icon: 'library-outline', title: t('list.emptyTitle'), message: t('list.empty') }
      : {
          icon: 'search-outline',
          title: t('list.noMatchTitle'),
          message: t('list.noMatch'),
          actionLabel: t('list.showAll'),
          onAction: search.clearSearch,
        };

  return (
    <>
      <View style={styles.controls}>
        <SearchBox label={t('list.search')} value={search.text} onChange={search.changeText} />
        <LibraryFilters index={index} filters={search.filters} onChange={search.changeFilter} />
        {children}
      </View>
      {search.results.length > 0 ? (
        // The key starts each search at the top, while a change in the library keeps the scroll position.
        <ContentList key={search.criteriaKey} contents={search.results} onPressContent={onPressContent} />
      ) : (
        <ScrollView contentContainerStyle={SCREEN_CONTENT} keyboardShouldPersistTaps="handled">
          <StateMessage {...emptyState} />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { ...CONTENT_COLUMN, paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4, gap: 8 },
});
