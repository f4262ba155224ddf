import { fromByteArray } from 'base64-js';
import { useRef, useState } from 'react';
import useSession from '../useSession';

/**
 * The app's side of the PDF viewer page (adapters/library/page), which asks for parts of the file at `uri` as it needs
 * them. `status` is `loading`, `ready` or `failed`.
 */
export default function usePdfBridge(uri) {
  const { files } = useSession();
  const webViewRef = useRef(null);
  const [status, setStatus] = useState('loading');
  const [position, setPosition] = useState(null);

  function sendResponse(requestId, result) {
    webViewRef.current?.postMessage(JSON.stringify({ requestId, result }));
  }

  const handlersByType = {
    getSize: async ({ requestId }) => sendResponse(requestId, await files.getSize(uri)),
    readBytes: async ({ requestId, ...range }) =>
      sendResponse(requestId, fromByteArray(await files.readBytes(uri, range))),
    positionChanged: setPosition,
    pageRendered: () => setStatus('ready'),
    failed: () => setStatus('failed'),
  };

  async function handleMessage({ nativeEvent }) {
    try {
      const { type, ...fields } = JSON.parse(nativeEvent.data);
      await handlersByType[type](fields);
    } catch {
      setStatus('failed');
    }
  }

  return { webViewRef, status, position, handleMessage, handleFailure: handlersByType.failed };
}
