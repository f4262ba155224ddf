import { formatAccessCode } from '@etudio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useChildCode from '../../hooks/accounts/useChildCode';
import { CARD_RADIUS } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import { formatTimeOfDay } from '../../utils/dates';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import ErrorBanner from '../ui/ErrorBanner';
import NoticeBanner from '../ui/NoticeBanner';
import PillButton from '../ui/PillButton';

export default function ChildCodeSheet({ studentId, name, onDismiss }) {
  const { t } = useTranslation('accounts');
  const styles = useStyles(createStyles);
  const { signInCode, isExpired, renew, isPending, error } = useChildCode(studentId);
  return (
    <BottomSheet visible title={t('child.codeTitle', { name })} onDismiss={onDismiss}>
      <AppText color="secondaryText">{t('child.codeSteps', { name })}</AppText>
      {signInCode && !isExpired && (
        <View style={styles.codeBox}>
          <AppText
            size="display"
            color="primary"
            bold
            centered
            selectable
            maxFontSizeMultiplier={1.2}
            style={styles.code}
          >
            {formatAccessCode(signInCode.code)}
          </AppText>
          <AppText size="small" centered>
            {t('child.codeExpiry', { time: formatTimeOfDay(signInCode.expiresAt) })}
          </AppText>
        </View>
      )}
      {isExpired && <NoticeBanner tone="amber" message={t('child.codeExpired')} />}
      <ErrorBanner error={error} />
      <PillButton variant="outlined" label={t('child.newCode')} loading={isPending} onPress={renew} />
    </BottomSheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    codeBox: {
      paddingVertical: 20,
      paddingHorizontal: 8,
      gap: 4,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.primaryTint,
    },
    code: { letterSpacing: 3 },
  });
