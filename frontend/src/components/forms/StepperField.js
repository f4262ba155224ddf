import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';

const BUTTON_COLORS = { color: 'primary', fill: 'primaryTint' };

export default function StepperField({ label, valueText, value, min, max, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap={4}>
      <AppText style={styles.label}>{label}</AppText>
      <IconAction
        icon="remove"
        label={t('forms.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
        {...BUTTON_COLORS}
      />
      <AppText bold centered aria-live="polite" style={styles.value}>
        {valueText ?? value}
      </AppText>
      <IconAction
        icon="add"
        label={t('forms.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
        {...BUTTON_COLORS}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: 32 },
});
