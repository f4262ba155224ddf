import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import AppText from '../ui/AppText';

function MessageBubble({ text, senderName, caption, isOwn }) {
  const styles = useStyles(createStyles);
  return (
    <View testID="message" style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      {senderName && (
        <AppText size="caption" color="primary" bold numberOfLines={1}>
          {senderName}
        </AppText>
      )}
      <AppText selectable color={isOwn ? 'onPrimary' : 'text'} style={styles.text}>
        {text}
      </AppText>
      <AppText size="caption" color={isOwn ? 'onPrimary' : 'secondaryText'} style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

export default memo(MessageBubble);

const createStyles = (colors) =>
  StyleSheet.create({
    bubble: { maxWidth: '82%', borderRadius: 16, paddingHorizontal: 14, paddingVertical: 10, gap: 2 },
    own: { alignSelf: 'flex-end', backgroundColor: colors.primary, borderBottomRightRadius: 4 },
    received: {
      alignSelf: 'flex-start',
      backgroundColor: colors.card,
      borderBottomLeftRadius: 4,
      boxShadow: CARD_SHADOW,
    },
    // A right-to-left script starts at the right.
    text: { textAlign: 'auto' },
    caption: { alignSelf: 'flex-end' },
  });
