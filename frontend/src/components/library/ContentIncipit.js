import { StyleSheet, View } from 'react-native';
import { useMediaJson } from '../../hooks/useMediaFile';
import useTimeout from '../../hooks/useTimeout';
import Incipit from '../notation/Incipit';

/** A card that a fast scroll mounts only briefly downloads nothing. */
const DOWNLOAD_DELAY_MS = 200;

/** A card's first line of music, in a box whose height does not change when it arrives. */
export default function ContentIncipit({ mediaId }) {
  const { hasElapsed } = useTimeout(DOWNLOAD_DELAY_MS);
  const { data: incipit, error } = useMediaJson(hasElapsed ? mediaId : null);
  if (error) return null;
  return <View style={styles.box}>{incipit && <Incipit incipit={incipit} />}</View>;
}

const styles = StyleSheet.create({
  box: { minHeight: 56, justifyContent: 'center' },
});
