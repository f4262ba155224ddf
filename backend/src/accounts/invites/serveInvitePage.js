// Mail clients ignore etudio:// links, so an email links to this page, which opens the app. The code is in the URL's
// fragment, which a browser never sends, so it reaches no request log.
import { createHash } from 'node:crypto';
import Mustache from 'mustache';

const SCRIPT = `
  const code = location.hash.replace(/[^A-Za-z0-9]/g, '').slice(0, 8);
  const link = document.getElementById('open');
  link.href = link.dataset.prefix + 'invite/' + code;
  document.getElementById('code').textContent = code.replace(/^(.{4})/, '$1-');
`;

const PAGE_TEMPLATE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Your Etudio invite</title>
<style>
  body { margin: 0; background: #F5F7F8; color: #1E293B; font: 16px/1.4 system-ui, sans-serif; text-align: center; }
  header { padding: 56px 16px 88px; border-radius: 0 0 24px 24px; background: #00796B; color: #FFF; font-size: 32px; font-weight: 700; }
  main { box-sizing: border-box; width: min(420px, 100% - 32px); margin: -48px auto 24px; padding: 24px; border-radius: 12px; background: #FFF; box-shadow: 0 1px 4px #0F172A1A; }
  h1 { margin: 0 0 20px; font-size: 24px; }
  a { display: block; padding: 14px; border-radius: 25px; background: #00796B; color: #FFF; font-weight: 700; text-decoration: none; }
  p { margin: 20px 0 12px; color: #5B6878; }
  #code { padding: 14px; border-radius: 12px; background: #E0F2F1; color: #00574B; font-size: 28px; font-weight: 700; letter-spacing: 3px; user-select: all; }
</style>
<header>Etudio</header>
<main>
  <h1>You're invited</h1>
  <a id="open" data-prefix="{{appLinkPrefix}}">Open Etudio</a>
  <p>Nothing opens? Install Etudio on your phone, tap "I have an invite code" and enter the code from your email.</p>
  <div id="code"></div>
</main>
<script>${SCRIPT}</script>
</html>`;

export function serveInvitePage({ appLinkPrefix }, response) {
  const scriptHash = createHash('sha256').update(SCRIPT).digest('base64');
  response.set({
    'Cache-Control': 'public, max-age=3600',
    'Content-Security-Policy': `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${scriptHash}'`,
  });
  response.send(Mustache.render(PAGE_TEMPLATE, { appLinkPrefix }));
}
