import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import ActionFooter from './ActionFooter';
import IconAction from './IconAction';
import KeyboardFrame from './KeyboardFrame';
import SectionHeading from './SectionHeading';

/** A modal sheet. Its body scrolls, unless `scrollable` is false because it brings its own list. */
export default function BottomSheet({ visible, title, onDismiss, scrollable = true, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onDismiss}>
      <KeyboardFrame style={styles.scrim}>
        <Pressable accessible={false} onPress={onDismiss} style={styles.dismissArea} />
        <View style={styles.sheet}>
          <View style={styles.heading}>
            <SectionHeading
              title={title}
              action={<IconAction icon="close" label={t('actions.close')} onPress={onDismiss} />}
            />
          </View>
          {scrollable ? (
            <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <ActionFooter>{footer}</ActionFooter>
        </View>
      </KeyboardFrame>
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    dismissArea: { flexGrow: 1, minHeight: 72 },
    sheet: {
      ...CONTENT_COLUMN,
      flexShrink: 1,
      borderTopLeftRadius: 24,
      borderTopRightRadius: 24,
      backgroundColor: colors.card,
    },
    heading: { paddingLeft: 16, paddingRight: 8, paddingVertical: 8 },
    body: { paddingHorizontal: 16, paddingBottom: 16, gap: 12 },
  });
