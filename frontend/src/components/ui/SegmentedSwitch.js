import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import AppText from './AppText';
import Touchable from './Touchable';

/** Chooses one of a few `options`, each `{ value, label }`. */
export default function SegmentedSwitch({ options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText size="small" bold={isSelected} color={isSelected ? 'primary' : 'text'} centered numberOfLines={1}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: 22, backgroundColor: colors.divider },
    segment: {
      flex: 1,
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      paddingHorizontal: 8,
      borderRadius: 22,
      borderWidth: 3,
      borderColor: colors.divider,
    },
    selected: { backgroundColor: colors.card },
  });
