import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CARD_RADIUS } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import { NO_VALUE_TEXT } from '../../utils/text';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

/** The three figures of the teacher's home. Each opens what it counts. */
export default function StudioCounts({ studio, onReviewPress, onFilterChange }) {
  const { t } = useTranslation('homework');
  const styles = useStyles(createStyles);
  const activeStudents = studio.students.filter((student) => student.active);
  const overdueCount = activeStudents.reduce((sum, student) => sum + student.overdueCount, 0);
  const practicedCount = activeStudents.filter((student) => student.hasPracticedThisWeek).length;
  const counts = [
    { label: t('studio.toReview'), value: studio.assignmentsToReview.length, onPress: onReviewPress },
    { label: t('studio.overdue'), value: overdueCount, onPress: () => onFilterChange('overdue') },
    {
      label: t('studio.practiced'),
      value: `${practicedCount}/${activeStudents.length}`,
      onPress: () => onFilterChange('notPracticed'),
    },
  ];
  return (
    <Row gap={8}>
      {counts.map(({ label, value, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.tile}>
          <AppText size="title" bold color="onBrand" maxFontSizeMultiplier={1.25}>
            {studio.isLoaded ? value : NO_VALUE_TEXT}
          </AppText>
          <AppText size="small" color="onBrand" maxFontSizeMultiplier={1.25}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: { flexGrow: 1, flexShrink: 1, padding: 12, borderRadius: CARD_RADIUS, backgroundColor: colors.brandInset },
  });
