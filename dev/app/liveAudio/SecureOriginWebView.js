import { useEffect, useState } from 'react';
import { WebView } from 'react-native-webview';

/**
 * A WebView that shows a page from the emulator under a secure origin. A phone reaches the emulator over plain HTTP,
 * where a page gets no microphone.
 */
export default function SecureOriginWebView({ source: { uri }, onError, ...props }) {
  const [html, setHtml] = useState(null);

  useEffect(() => {
    fetch(uri)
      .then((response) => response.text())
      .then(setHtml, onError);
  }, [onError, uri]);

  return html && <WebView source={{ html, baseUrl: 'https://localhost/' }} onError={onError} {...props} />;
}
