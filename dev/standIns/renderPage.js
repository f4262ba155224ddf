import { readFile } from 'node:fs/promises';
import Mustache from 'mustache';

const LAYOUT_URL = new URL('pageLayout.mustache', import.meta.url);

/** Returns the HTML of the template at `templateUrl` inside the shared layout. `view` needs a `pageTitle`. */
export async function renderPage(templateUrl, view) {
  const [layout, content] = await Promise.all([readFile(LAYOUT_URL, 'utf8'), readFile(templateUrl, 'utf8')]);
  return Mustache.render(layout, view, { content });
}
