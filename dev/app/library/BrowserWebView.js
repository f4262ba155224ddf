import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(String(data), '*') };
</script>`;

async function fetchHtml(uri) {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`loading ${uri} failed with HTTP status ${response.status}`);
  return `<base href="${uri}">${await response.text()}`;
}

/**
 * The part of react-native-webview's API that the app uses, on an iframe. A `source.uri` is fetched and must allow
 * that with CORS, because a script cannot be added to a frame of another origin.
 */
export default function BrowserWebView({ ref, source, style, containerStyle, testID, onLoadEnd, ...handlers }) {
  const frameRef = useRef(null);
  const handlersRef = useRef(handlers);
  const [fetchedHtml, setFetchedHtml] = useState(null);
  const html = source.html ?? fetchedHtml;

  useImperativeHandle(ref, () => ({ postMessage: (data) => frameRef.current?.contentWindow.postMessage(data, '*') }));

  useEffect(() => {
    handlersRef.current = handlers;
  });

  useEffect(() => {
    if (!source.uri) return;
    fetchHtml(source.uri).then(setFetchedHtml, (error) =>
      handlersRef.current.onError?.({ nativeEvent: { description: error.message } }),
    );
  }, [source.uri]);

  useEffect(() => {
    function handleMessage(event) {
      if (event.source !== frameRef.current?.contentWindow) return;
      handlersRef.current.onMessage?.({ nativeEvent: { data: event.data } });
    }

    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <View testID={testID} style={[{ flex: 1, overflow: 'hidden' }, style, containerStyle]}>
      {html && (
        <iframe
          ref={frameRef}
          srcDoc={`<!doctype html>${BRIDGE_SCRIPT}${html}`}
          allow="microphone; autoplay"
          onLoad={onLoadEnd}
          style={FRAME_STYLE}
        />
      )}
    </View>
  );
}
