import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

const SCRIPT_URL = new URL('./page/liveAudio.js', import.meta.url);

/** Serves the WebRTC page. It is public and holds no data: a WebView only opens a microphone on a secure origin. */
export async function serveLiveAudioPage(request, response) {
  const script = await readFile(SCRIPT_URL, 'utf8');
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    'media-src mediastream:',
    "frame-ancestors 'none'",
  ];
  response.set({
    'Cache-Control': 'public, max-age=3600',
    'Content-Security-Policy': policy.join('; '),
  });
  response.send(`<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>Etudio live audio</title></head>
  <body><audio autoplay></audio><script type="module">${script}</script></body>
</html>`);
}
