import { Pressable } from 'react-native';
import { PRESSED_STYLE } from '../../styles/theme';

/** A Pressable with the button role that dims while it is pressed. */
export default function Touchable({ style, ...props }) {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />;
}
