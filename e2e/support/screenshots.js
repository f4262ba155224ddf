import path from 'node:path';
import { ROOT_DIRECTORY } from '@etudio/dev/environment.js';
import { getText } from './actions.js';
import { PHONE_CONTEXT_OPTIONS } from './browser.js';

const SETTLE_DELAY_MS = 400;
const VIEWPORTS = { narrow: { width: 320, height: 568 }, tablet: { width: 820, height: 1180 } };

/** Saves the current screen as screenshots/<name>.png. */
export async function captureScreen(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`) });
}

function setFontScale(page, fontScale) {
  return page.evaluate((detail) => window.dispatchEvent(new CustomEvent('fontscalechange', { detail })), fontScale);
}

/** Saves the current screen on a phone, in dark mode, with 200% text, 320 points wide and on a tablet. */
export async function captureScreenVariants(page, name) {
  await captureScreen(page, name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });

  await setFontScale(page, 2);
  await captureScreen(page, `${name}.large-text`);
  await setFontScale(page, 1);

  for (const [variant, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await captureScreen(page, `${name}.${variant}`);
  }
  await page.setViewportSize(PHONE_CONTEXT_OPTIONS.viewport);
}

/** Waits until `text` is visible, then saves the screen with `capture`. */
export async function captureWhenShown(page, text, name, capture = captureScreen) {
  await getText(page, text).first().waitFor();
  await capture(page, name);
}
