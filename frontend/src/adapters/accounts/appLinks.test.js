import * as Linking from 'expo-linking';
import { watchAppLinks } from './appLinks';

// Like the native module, this keeps the latest URL until it is cleared.
jest.mock('expo-linking', () => {
  const listeners = new Set();
  let latestUrl = null;
  return {
    getLinkingURL: () => latestUrl,
    clearInitialURL() {
      latestUrl = null;
    },
    addEventListener(type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    openURL(url) {
      latestUrl = url;
      for (const listener of listeners) listener({ url });
    },
  };
});

const INVITE_URL = 'etudio://invite/ACDE2345';

function collectUrls(whileWatching) {
  const urls = [];
  const unsubscribe = watchAppLinks((url) => urls.push(url));
  whileWatching?.();
  unsubscribe();
  return urls;
}

test('delivers the URL that launched the app', () => {
  Linking.openURL(INVITE_URL);

  expect(collectUrls()).toEqual([INVITE_URL]);
});

test('delivers a URL that arrives while the app runs', () => {
  expect(collectUrls(() => Linking.openURL(INVITE_URL))).toEqual([INVITE_URL]);
});

test('does not deliver a URL again to the next listener', () => {
  collectUrls(() => Linking.openURL(INVITE_URL));

  expect(collectUrls()).toEqual([]);
});
