import { compareByStudentName } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import useStudentFilter from '../../hooks/homework/useStudentFilter';
import { SCREEN_CONTENT } from '../../styles/theme';
import NameSearchField, { MIN_SEARCHABLE_COUNT } from '../forms/NameSearchField';
import InitialsAvatar from '../ui/InitialsAvatar';
import NoticeBanner from '../ui/NoticeBanner';
import OptionRow from '../ui/OptionRow';
import PanelItem from '../ui/PanelItem';
import SectionHeading from '../ui/SectionHeading';
import StateMessage from '../ui/StateMessage';

/** Chooses the id of one student from a teacher's `links`. */
export default function LessonStudentPicker({ links, value, onChange }) {
  const { t } = useTranslation('live');
  const sortedLinks = [...links].sort(compareByStudentName);
  const { students, searchText, setSearchText } = useStudentFilter(sortedLinks);
  return (
    <FlatList
      data={students}
      renderItem={({ item: { studentId, studentName }, index }) => (
        <PanelItem index={index} count={students.length}>
          <OptionRow
            label={studentName}
            leading={<InitialsAvatar name={studentName} />}
            checked={studentId === value}
            onPress={() => onChange(studentId)}
          />
        </PanelItem>
      )}
      ListHeaderComponent={
        <View style={styles.heading}>
          <NoticeBanner icon="headset-outline" message={t('start.tip')} />
          <SectionHeading title={t('start.heading')} />
          {links.length >= MIN_SEARCHABLE_COUNT && (
            <NameSearchField value={searchText ?? ''} onChange={setSearchText} />
          )}
        </View>
      }
      ListEmptyComponent={<StateMessage icon="search" tone="gray" title={t('start.noMatch')} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT, gap: 0 },
  heading: { gap: 12, paddingBottom: 12 },
});
