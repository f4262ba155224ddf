import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** `postWebViewMessage` receives what the app posts to a page; a test answers with the WebView's `message` event. */
export default function createFakeLibraryAdapters() {
  const postWebViewMessage = jest.fn();

  function FakeWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: postWebViewMessage }));
    return <View {...props} />;
  }

  return { WebView: FakeWebView, postWebViewMessage, chooseFile: jest.fn(), pdfViewerHtml: '' };
}
