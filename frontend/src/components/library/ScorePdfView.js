import { StyleSheet, View } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaFile';
import QueryView from '../ui/QueryView';
import PdfFileView from './PdfFileView';

/** Downloads the score PDF `mediaId` into the app's private storage, and shows it in all the space it is given. */
export default function ScorePdfView({ mediaId, style }) {
  const file = useMediaUri(mediaId);
  return (
    <View style={[styles.frame, style]}>
      <QueryView queries={[file]} padded>
        {(uri) => <PdfFileView key={uri} uri={uri} />}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden' },
});
