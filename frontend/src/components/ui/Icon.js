import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../styles/themeHooks';

/** A decorative Ionicon. `color` is the name of a theme color; `tone` takes a tone's text color instead. */
export default function Icon({ name, size = 22, color = 'text', tone, style }) {
  const colors = useColors();
  const iconColor = tone ? colors.tones[tone].text : colors[color];
  return <Ionicons name={name} size={size} color={iconColor} style={style} aria-hidden />;
}
