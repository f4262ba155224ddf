// The page's side of the messages that hooks/library/usePdfBridge.js answers.
const resolversByRequestId = new Map();

// Android dispatches on the document and iOS on the window; a capturing listener on the window receives both.
window.addEventListener(
  'message',
  (event) => {
    const { requestId, result } = JSON.parse(event.data);
    resolversByRequestId.get(requestId)?.(result);
    resolversByRequestId.delete(requestId);
  },
  { capture: true },
);

let lastRequestId = 0;

export function postToApp(type, fields) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, ...fields }));
}

export function requestFromApp(type, fields) {
  lastRequestId += 1;
  const requestId = lastRequestId;
  return new Promise((resolve) => {
    resolversByRequestId.set(requestId, resolve);
    postToApp(type, { requestId, ...fields });
  });
}

export function reportFailure(error) {
  postToApp('failed', { message: error.message });
}
