import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../styles/themeHooks';
import { getMarkColor, MARK_STYLES } from './markStyles';

export const SYMBOL_SIZE = 12;

export default function MarkSymbol({ type }) {
  const color = getMarkColor(useColors(), type);
  const { symbolPath, isFilled } = MARK_STYLES[type];
  return (
    <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
      <Path
        d={symbolPath}
        fill={isFilled ? color : 'none'}
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
