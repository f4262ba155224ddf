import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import AppText from './AppText';
import IconAction from './IconAction';
import Row from './Row';

export default function TopBar({ title, closable, onBack, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Row gap={4} style={styles.content}>
        <IconAction
          icon={closable ? 'close' : 'arrow-back'}
          label={closable ? t('actions.close') : t('actions.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <AppText
          role="heading"
          size="heading"
          bold
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action && <IconAction {...action} />}</View>
      </Row>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.divider },
    content: { minHeight: 56, paddingHorizontal: 6 },
    title: { flex: 1 },
    action: { width: MIN_TARGET_SIZE },
  });
