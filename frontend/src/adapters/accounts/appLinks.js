import * as Linking from 'expo-linking';

/** Calls `onUrl` once with each URL that opens the app, the one that launched it included. Returns an unsubscribe. */
export function watchAppLinks(onUrl) {
  function deliverUrl(url) {
    // The native module keeps the latest URL, and would report it again to the next profile that opens.
    Linking.clearInitialURL();
    onUrl(url);
  }

  const launchUrl = Linking.getLinkingURL();
  if (launchUrl) deliverUrl(launchUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
  return () => subscription.remove();
}
