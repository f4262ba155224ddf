import { useTheme } from 'react-native-paper';
import { Text } from 'react-native-svg';

// Labels were spaced for Times, which is narrower than the system font.
const FONT_SCALE = 0.88;

/** The lyrics, chord names and ending numbers of a system, inside an Svg. `scale` multiplies drawing units. */
export default function SystemLabels({ labels, scale }) {
  const { colors, fonts } = useTheme();
  return labels.map(({ x, y, fontSize, anchor, text }, index) => (
    <Text
      key={index}
      x={scale * x}
      y={scale * y}
      fontFamily={fonts.default.fontFamily}
      fontSize={FONT_SCALE * scale * fontSize}
      textAnchor={anchor}
      fill={colors.text}
    >
      {text}
    </Text>
  ));
}
