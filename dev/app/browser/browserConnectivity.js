// NetInfo's web build listens only to `navigator.connection`, which does not report every loss of the network.
export function watchBrowserConnection(onChange) {
  const controller = new AbortController();
  const reportState = () => onChange(navigator.onLine);
  for (const type of ['online', 'offline']) window.addEventListener(type, reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}
