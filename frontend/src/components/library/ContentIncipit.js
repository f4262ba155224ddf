import { StyleSheet, View } from 'react-native';
import useIncipit from '../../hooks/library/useIncipit';
import Incipit from '../notation/Incipit';

/** A card's first line of music, in a box that reserves its usual height so that the list does not jump. */
export default function ContentIncipit({ content }) {
  const { incipit, isUnavailable } = useIncipit(content.incipitMediaId);
  if (isUnavailable) return null;
  const boxStyle = content.instrument === 'piano' ? styles.grandStaff : styles.singleStaff;
  return <View style={boxStyle}>{incipit && <Incipit incipit={incipit} />}</View>;
}

const styles = StyleSheet.create({
  singleStaff: { minHeight: 56, justifyContent: 'center' },
  grandStaff: { minHeight: 100, justifyContent: 'center' },
});
