import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import ActionFooter from './ActionFooter';
import FocusedStatusBar from './FocusedStatusBar';
import HomeGreeting from './HomeGreeting';
import KeyboardFrame from './KeyboardFrame';
import OfflineBanner from './OfflineBanner';
import ShortcutRow from './ShortcutRow';
import UnsentWritesBanner from './UnsentWritesBanner';

/**
 * The frame of each role's home: the teal greeting with its `summary`, `shortcuts`, then `children` above a
 * virtualized list of `items`. `topSection` goes above the shortcuts, `placeholder` shows while `items` is empty, and
 * `listFooter` follows the list.
 */
export default function HomeLayout(props) {
  const {
    summary,
    topSection,
    shortcuts,
    children,
    items,
    renderItem,
    itemGap = 12,
    placeholder,
    listFooter,
    footer,
  } = props;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  const listHeader = (
    <>
      <HomeGreeting>{summary}</HomeGreeting>
      <View style={[styles.column, styles.sections]}>
        <OfflineBanner />
        <UnsentWritesBanner />
        {topSection}
        <ShortcutRow shortcuts={shortcuts} />
        {children}
      </View>
    </>
  );

  return (
    <KeyboardFrame style={styles.screen}>
      <FocusedStatusBar style="light" />
      <View style={[styles.statusBarFill, { height: insets.top }]} />
      <FlatList
        data={items}
        renderItem={(row) => <View style={[styles.column, { paddingBottom: itemGap }]}>{renderItem(row)}</View>}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<View style={[styles.column, styles.placeholder]}>{placeholder}</View>}
        ListFooterComponent={<View style={[styles.column, styles.sections]}>{listFooter}</View>}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
      />
      <ActionFooter>{footer}</ActionFooter>
    </KeyboardFrame>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    statusBarFill: { backgroundColor: colors.brand },
    list: { flexGrow: 1 },
    column: { ...CONTENT_COLUMN, paddingHorizontal: 16 },
    sections: { paddingVertical: 12, gap: 12 },
    placeholder: { flexGrow: 1 },
  });
