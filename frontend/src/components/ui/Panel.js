import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS, CARD_SHADOW } from '../../styles/theme';
import { useStyles } from '../../styles/themeHooks';
import Touchable from './Touchable';

/** The white card. With `onPress` the whole card is a button. */
export default function Panel({ style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.panel, style]} {...props} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { backgroundColor: colors.card, borderRadius: CARD_RADIUS, boxShadow: CARD_SHADOW, padding: 16, gap: 12 },
  });
