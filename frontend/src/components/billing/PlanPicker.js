import { SUBSCRIPTION_PLANS } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import SectionHeading from '../ui/SectionHeading';

function PlanOption({ plan, price, checked, onPress }) {
  const { t } = useTranslation('billing');
  const styles = useStyles(createStyles);
  const icon = checked
    ? { name: 'checkmark-circle', color: 'primary' }
    : { name: 'ellipse-outline', color: 'secondaryText' };
  return (
    <Panel role="radio" aria-checked={checked} onPress={onPress} style={[styles.option, checked && styles.checked]}>
      <ListRow
        title={t(`plans.${plan}`)}
        subtitle={price ? t(`purchase.prices.${plan}`, { price }) : t(`purchase.intervals.${plan}`)}
        trailing={<Icon size={26} {...icon} />}
      />
    </Panel>
  );
}

/** `prices` has the store's localized price of each plan, or is null. */
export default function PlanPicker({ prices, value, onChange }) {
  const { t } = useTranslation('billing');
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" style={styles.picker}>
      <SectionHeading title={t('purchase.title')} />
      {SUBSCRIPTION_PLANS.map((plan) => (
        <PlanOption
          key={plan}
          plan={plan}
          price={prices?.[plan]}
          checked={plan === value}
          onPress={() => onChange(plan)}
        />
      ))}
      <AppText size="small" color="secondaryText">
        {t('purchase.terms')}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    picker: { gap: 12 },
    option: { padding: 14, borderWidth: 2, borderColor: colors.card },
    checked: { borderColor: colors.primary },
  });
