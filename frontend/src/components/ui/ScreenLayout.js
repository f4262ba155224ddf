import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_CONTENT } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import ActionFooter from './ActionFooter';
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
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TopBar {...topBarProps} />
      <OfflineBanner message={offlineMessage} style={styles.offlineBanner} />
      {scrollable ? (
        <ScrollView ref={scrollRef} contentContainerStyle={SCREEN_CONTENT} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      <ActionFooter>{footer}</ActionFooter>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    offlineBanner: { borderRadius: 0 },
    body: { flex: 1 },
  });
