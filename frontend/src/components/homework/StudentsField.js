import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import useStudentFilter from '../../hooks/homework/useStudentFilter';
import { getFirstName } from '../../utils/names';
import FieldFrame from '../forms/FieldFrame';
import NameSearchField from '../forms/NameSearchField';
import BottomSheet from '../ui/BottomSheet';
import ChoiceChip from '../ui/ChoiceChip';
import InitialsAvatar from '../ui/InitialsAvatar';
import OptionRow from '../ui/OptionRow';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';

const MAX_INLINE_STUDENT_COUNT = 8;

/** Returns the student's first name, or the full name when another student shares it. */
function getShortName({ studentName }, links) {
  const firstName = getFirstName(studentName);
  return links.filter((link) => getFirstName(link.studentName) === firstName).length > 1 ? studentName : firstName;
}

function StudentSheet({ links, selectedIds, onToggle, onDismiss }) {
  const { t } = useTranslation('homework');
  const { students, searchText, setSearchText } = useStudentFilter(links);
  return (
    <BottomSheet
      visible
      scrollable={false}
      title={t('studio.students')}
      onDismiss={onDismiss}
      footer={<PillButton label={t('actions.done')} onPress={onDismiss} />}
    >
      <FlatList
        data={students}
        renderItem={({ item: { studentId, studentName } }) => (
          <OptionRow
            role="checkbox"
            label={studentName}
            leading={<InitialsAvatar name={studentName} size={36} />}
            checked={selectedIds.includes(studentId)}
            onPress={() => onToggle(studentId)}
          />
        )}
        ListHeaderComponent={
          <NameSearchField label={t('studio.search')} value={searchText ?? ''} onChange={setSearchText} />
        }
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
      />
    </BottomSheet>
  );
}

/** Chooses students from `links`. A small studio is shown whole; a larger one is chosen in a searchable sheet. */
export default function StudentsField({ links, value: selectedIds, error, onChange }) {
  const { t } = useTranslation('homework');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const needsSheet = links.length > MAX_INLINE_STUDENT_COUNT;
  const isSelected = (link) => selectedIds.includes(link.studentId);

  function handleToggle(studentId) {
    onChange(
      selectedIds.includes(studentId) ? selectedIds.filter((id) => id !== studentId) : [...selectedIds, studentId],
    );
  }

  return (
    <FieldFrame label={t('studio.students')} error={error}>
      <Row wrap gap={0} style={styles.chips}>
        {(needsSheet ? links.filter(isSelected) : links).map((link) => (
          <ChoiceChip
            key={link.id}
            label={getShortName(link, links)}
            selected={isSelected(link)}
            icon={isSelected(link) ? 'checkmark' : 'add'}
            onPress={() => handleToggle(link.studentId)}
          />
        ))}
        {needsSheet && <ChoiceChip icon="add" label={t('assign.addStudents')} onPress={() => setIsSheetOpen(true)} />}
      </Row>
      {isSheetOpen && (
        <StudentSheet
          links={links}
          selectedIds={selectedIds}
          onToggle={handleToggle}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 8 },
  list: { paddingHorizontal: 16, paddingBottom: 8, gap: 4 },
});
