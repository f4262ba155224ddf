import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTeacherLinks } from '../../hooks/homework/homeworkQueries';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

function ChildOption({ link, selected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const activeLinks = useTeacherLinks(link.studentId).data?.filter(({ active }) => active) ?? [];
  const instruments = new Set(activeLinks.map(({ instrument }) => t(`instruments.${instrument}`)));
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, selected && styles.selected]}
    >
      <AppText size="small" bold color={selected ? 'brand' : 'onBrand'} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {joinDetails(getFirstName(link.studentName), [...instruments].join(', '))}
      </AppText>
    </Touchable>
  );
}

export default function ChildSwitcher({ childLinks, studentId, onChange }) {
  return (
    <Row role="radiogroup" wrap gap={8}>
      {childLinks.map((link) => (
        <ChildOption
          key={link.id}
          link={link}
          selected={link.studentId === studentId}
          onPress={() => onChange(link.studentId)}
        />
      ))}
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    option: {
      minHeight: MIN_TARGET_SIZE,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: 16,
      borderRadius: 22,
      borderWidth: 1,
      borderColor: colors.onBrand,
    },
    selected: { backgroundColor: colors.onBrand },
  });
