import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

export default function CommentBubble({ authorName, detail, text, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bubble}>
      <Row spread wrap gap={0}>
        <AppText size="small" bold style={styles.text}>
          {authorName}
        </AppText>
        <AppText size="caption" style={styles.text}>
          {detail}
        </AppText>
      </Row>
      <AppText size="small" selectable style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bubble: { backgroundColor: colors.tones.teal.fill, borderRadius: CARD_RADIUS, padding: 12, gap: 2 },
    text: { flexShrink: 1, color: colors.tones.teal.text },
  });
