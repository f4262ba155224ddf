import { PREVIEW_URL } from './browser.js';

/** Waits until the app's persisted cache contains `text`. The preview's AsyncStorage is localStorage. */
export function waitForStoredText(page, text) {
  return page.waitForFunction((expectedText) => Object.values(localStorage).join().includes(expectedText), text);
}

/** Starts the app again with no network. Only its own bundle, which a phone has installed, stays reachable. */
export async function restartOffline(page) {
  await page.route(
    (url) => url.origin !== PREVIEW_URL,
    (route) => route.abort('internetdisconnected'),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}
