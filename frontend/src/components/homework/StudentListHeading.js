import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import NameSearchField from '../forms/NameSearchField';
import ChoiceChip from '../ui/ChoiceChip';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';
import SectionHeading from '../ui/SectionHeading';

/** The heading of the teacher's student list, with the controls of a `useStudentFilter` result. */
export default function StudentListHeading({ studentFilter: { filter, setFilter, searchText, setSearchText } }) {
  const { t } = useTranslation('homework');
  const isSearching = searchText !== null;
  const searchButton = (
    <View style={styles.searchButton}>
      <IconAction
        icon={isSearching ? 'close' : 'search'}
        label={isSearching ? t('studio.closeSearch') : t('studio.search')}
        color="secondaryText"
        onPress={() => setSearchText(isSearching ? null : '')}
      />
    </View>
  );
  return (
    <>
      <SectionHeading title={t('studio.students')} action={searchButton} />
      {isSearching && (
        <NameSearchField autoFocus label={t('studio.search')} value={searchText} onChange={setSearchText} />
      )}
      {filter !== 'active' && (
        <Row>
          <ChoiceChip
            selected
            trailingIcon="close"
            label={t(`studio.filters.${filter}`)}
            onPress={() => setFilter('active')}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchButton: { marginVertical: -8 },
});
