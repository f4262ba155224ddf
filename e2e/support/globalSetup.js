import { PREVIEW_URL } from './browser.js';

/** Requests the bundle once, so that no test's timeout includes Metro's first build. */
async function buildBundle() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`the preview bundle failed to build: ${body.slice(0, 2000)}`);
}

export default async function setUpBrowserTests() {
  await buildBundle();
}
