import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../styles/themeHooks';

const BAR_WIDTH = 3;
const BAR_SPACING = 5;

/** Draws `levels` (0-100, or null for a flat line) as bars, colored up to `playedFraction`. */
export default function Waveform({ levels, playedFraction, width, height }) {
  const colors = useColors();
  const barCount = Math.floor(width / BAR_SPACING);
  const bars = Array.from({ length: barCount }, (unused, index) => {
    const level = levels?.[Math.floor((index * levels.length) / barCount)] ?? 0;
    const length = Math.max(1, ((height - BAR_WIDTH) * level) / 100);
    return `M${(index + 0.5) * BAR_SPACING} ${(height - length) / 2}v${length}`;
  });
  const playedCount = Math.round(playedFraction * barCount);
  const stroke = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' };
  return (
    <Svg width={width} height={height}>
      <Path d={bars.slice(0, playedCount).join('')} stroke={colors.primary} {...stroke} />
      <Path d={bars.slice(playedCount).join('')} stroke={colors.border} {...stroke} />
    </Svg>
  );
}
