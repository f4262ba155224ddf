import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { CONTENT_COLUMN } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';

/** Covers the whole app, any open sheet included, and leaves the screen below as it was. */
export default function CallWindow({ onBack, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const content = (
    <View testID="call" style={[styles.window, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.column}>{children}</View>
    </View>
  );

  // iOS does not present a Modal while another is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      {content}
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    window: { flex: 1, backgroundColor: colors.brandDeep },
    column: { ...CONTENT_COLUMN, flex: 1, padding: 16, gap: 12 },
  });
