import { Text } from 'react-native-paper';
import { FONT_SIZES } from '../../styles/theme';
import { useColors } from '../../styles/themeHooks';

const LINE_HEIGHT_RATIO = 1.35;

/** `size` is a key of FONT_SIZES and `color` the name of a theme color. */
export default function AppText({ size = 'body', color = 'text', bold = false, centered = false, style, ...props }) {
  const colors = useColors();
  const textStyle = {
    color: colors[color],
    fontSize: FONT_SIZES[size],
    lineHeight: Math.round(FONT_SIZES[size] * LINE_HEIGHT_RATIO),
    fontWeight: bold ? '700' : '400',
    textAlign: centered ? 'center' : 'left',
  };
  return <Text maxFontSizeMultiplier={2} style={[textStyle, style]} {...props} />;
}
