import { differenceInCalendarDays } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../utils/text';
import InitialsAvatar from '../ui/InitialsAvatar';
import ListRow from '../ui/ListRow';
import StatusPill from '../ui/StatusPill';

function describeLastPractice(t, { active, lastPracticedAt }, now) {
  if (!active) return t('studio.archived');
  if (lastPracticedAt === null) return t('studio.neverPracticed');
  return t('studio.lastPracticed', { count: Math.max(differenceInCalendarDays(now, lastPracticedAt), 0) });
}

/** A teacher link, with the counts of `summarizeStudents` when it has them. */
export default function StudentRow({ student, now, ...rowProps }) {
  const { t } = useTranslation('homework');
  const { studentName, instrument, reviewCount, overdueCount } = student;
  const pills = (reviewCount > 0 || overdueCount > 0) && (
    <View style={styles.pills}>
      {reviewCount > 0 && <StatusPill tone="blue" label={t('studio.reviewCount', { count: reviewCount })} />}
      {overdueCount > 0 && <StatusPill tone="red" label={t('studio.overdueCount', { count: overdueCount })} />}
    </View>
  );
  return (
    <ListRow
      leading={<InitialsAvatar name={studentName} />}
      title={studentName}
      subtitle={joinDetails(t(`instruments.${instrument}`), describeLastPractice(t, student, now))}
      pill={pills}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  pills: { gap: 4 },
});
