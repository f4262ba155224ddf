import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../styles/themeHooks';
import SystemLabels from './SystemLabels';

/** The first line of a piece, from an incipit file. It decorates a library card, so screen readers skip it. */
function Incipit({ incipit }) {
  const colors = useColors();
  const { width, height, paths, labels = [] } = incipit;
  return (
    <View aria-hidden testID="incipit" style={[styles.frame, { aspectRatio: width / height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {paths.map((path, index) => (
          <Path key={index} d={path} fill={colors.text} />
        ))}
        <SystemLabels labels={labels} scale={1} />
      </Svg>
    </View>
  );
}

export default memo(Incipit);

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 420 },
});
