import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../styles/themeHooks';
import ActionFooter from './ActionFooter';
import FormScrollView from './FormScrollView';
import KeyboardFrame from './KeyboardFrame';
import OfflineBanner from './OfflineBanner';
import TopBar from './TopBar';

/**
 * The frame of every screen but the homes: top bar, offline banner, body and `footer`, all above the keyboard.
 * The body scrolls, unless `scrollable` is false because it brings its own list. The other props go to TopBar:
 * `title`, `closable`, `onBack` and `action` (`{ icon, label, onPress }`).
 */
export default function ScreenLayout({
  scrollable = true,
  scrollRef,
  offlineMessage,
  footer,
  children,
  ...topBarProps
}) {
  const styles = useStyles(createStyles);
  return (
    <KeyboardFrame style={styles.screen}>
      <TopBar {...topBarProps} />
      <OfflineBanner message={offlineMessage} style={styles.offlineBanner} />
      {scrollable ? (
        <FormScrollView ref={scrollRef}>{children}</FormScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      <ActionFooter>{footer}</ActionFooter>
    </KeyboardFrame>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    offlineBanner: { borderRadius: 0 },
    body: { flex: 1 },
  });
