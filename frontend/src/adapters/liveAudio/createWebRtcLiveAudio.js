import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/**
 * Returns the production LiveAudio component, which runs the room's WebRTC page in a hidden `WebView`.
 *
 * A LiveAudio is in the call while it is mounted. It calls `onStateChange` with `connected`, `dropped` (it is trying to
 * reconnect) or `ended` (it cannot continue). The microphone permission must be granted before it mounts.
 */
export default function createWebRtcLiveAudio(WebView) {
  return function WebRtcLiveAudio({ room, isCaller, signaling, isMuted, hasHeadphones, onStateChange }) {
    const webViewRef = useRef(null);
    const [hasJoined, setHasJoined] = useState(false);
    const postToPage = useLatestCallback((message) => webViewRef.current?.postMessage(JSON.stringify(message)));
    const reportEnded = useLatestCallback(() => onStateChange('ended'));

    useEffect(() => {
      if (hasJoined) postToPage({ type: 'settings', settings: { isMuted, hasHeadphones } });
    }, [hasHeadphones, hasJoined, isMuted, postToPage]);

    useEffect(() => {
      if (!hasJoined) return undefined;
      return signaling.watchSignals({
        onSignal: (signal) => postToPage({ type: 'signal', signal }),
        onError: reportEnded,
      });
    }, [hasJoined, postToPage, reportEnded, signaling]);

    function handlePageMessage({ nativeEvent }) {
      const message = JSON.parse(nativeEvent.data);
      if (message.type === 'ready') {
        postToPage({ type: 'join', room, isCaller, settings: { isMuted, hasHeadphones } });
        setHasJoined(true);
      } else if (message.type === 'state') {
        onStateChange(message.state);
      } else if (message.type === 'signal') {
        // The rules refuse a signal once the session has closed, which the session's own listener reports.
        signaling.sendSignal(message.signal).catch(() => {});
      }
    }

    return (
      <View aria-hidden style={styles.hidden}>
        <WebView
          ref={webViewRef}
          testID="live-audio"
          source={{ uri: room.pageUrl }}
          mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
          mediaPlaybackRequiresUserAction={false}
          allowsInlineMediaPlayback
          onMessage={handlePageMessage}
          onError={reportEnded}
          onHttpError={reportEnded}
          onContentProcessDidTerminate={reportEnded}
          onRenderProcessGone={reportEnded}
        />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  // WebKit opens the microphone only for a page that is in the window, so the view is transparent and not removed.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
