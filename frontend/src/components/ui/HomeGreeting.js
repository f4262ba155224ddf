import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useCurrentUser from '../../hooks/useCurrentUser';
import useNow from '../../hooks/useNow';
import { CONTENT_COLUMN } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import { formatLongDate } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import AppText from './AppText';
import IconAction from './IconAction';
import Row from './Row';

export default function HomeGreeting({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const user = useCurrentUser().data;
  const now = useNow();
  const greeting = user ? t('greeting', { context: user.role, name: getFirstName(user.name) }) : t('appName');
  return (
    <View style={styles.area}>
      <View style={styles.content}>
        <Row>
          <View style={styles.text}>
            <AppText size="small" color="onBrand">
              {formatLongDate(now)}
            </AppText>
            <AppText role="heading" size="title" color="onBrand" bold numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {greeting}
            </AppText>
          </View>
          <IconAction
            icon="person-circle-outline"
            label={t('actions.account')}
            color="onBrand"
            size={56}
            onPress={() => navigation.navigate('Account')}
          />
        </Row>
        {children}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    area: { backgroundColor: colors.brand, borderBottomLeftRadius: 24, borderBottomRightRadius: 24 },
    content: { ...CONTENT_COLUMN, paddingHorizontal: 20, paddingTop: 12, paddingBottom: 16, gap: 12 },
    text: { flex: 1 },
  });
