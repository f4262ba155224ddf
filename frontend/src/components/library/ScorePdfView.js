import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaFile';
import QueryView from '../ui/QueryView';
import PdfFileView from './PdfFileView';

/** Downloads the score PDF `mediaId` into the app's private storage, and shows it in all the space it is given. */
export default function ScorePdfView({ mediaId, style }) {
  const file = useMediaUri(mediaId);
  const [retryCount, setRetryCount] = useState(0);
  return (
    <View style={[styles.frame, style]}>
      <QueryView queries={[file]} padded>
        {(uri) => <PdfFileView key={`${uri}#${retryCount}`} uri={uri} onRetry={() => setRetryCount(retryCount + 1)} />}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden' },
});
