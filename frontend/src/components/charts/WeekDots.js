import { format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** The seven `days` of a week, with a check on each practiced one. Color props are names of theme colors. */
export default function WeekDots({ days, labelColor = 'text', emptyColor = 'divider' }) {
  const { t } = useTranslation('progress');
  const colors = useColors();
  const weekdays = days.filter((day) => day.isPracticed).map((day) => format(parseISO(day.date), 'EEEE'));
  const label = weekdays.length > 0 ? t('week.practicedOn', { weekdays: weekdays.join(', ') }) : t('week.notPracticed');
  return (
    <Row spread gap={0} accessible role="img" aria-label={label}>
      {days.map(({ date, isPracticed }) => (
        <View key={date} style={styles.day}>
          <View style={[styles.dot, { backgroundColor: isPracticed ? colors.accent : colors[emptyColor] }]}>
            {isPracticed && <Icon name="checkmark" size={18} color="onAccent" />}
          </View>
          <AppText size="caption" color={labelColor} maxFontSizeMultiplier={1.5}>
            {format(parseISO(date), 'EEEEE')}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', gap: 4 },
  dot: { width: 34, height: 34, borderRadius: 17, alignItems: 'center', justifyContent: 'center' },
});
