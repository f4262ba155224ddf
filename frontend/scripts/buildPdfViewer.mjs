// Bundles src/adapters/library/page and pdf.js into one HTML document that needs no network. `npm ci` runs it.
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const PAGE_DIRECTORY = new URL('../src/adapters/library/page/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/adapters/library/generated/', import.meta.url);
const PDFJS_DIRECTORY = new URL('.', import.meta.resolve('pdfjs-dist/package.json'));
const IMAGE_DECODERS = ['jbig2.wasm', 'openjpeg.wasm'];
/** The oldest browsers that the legacy build of pdf.js supports. */
const TARGETS = ['safari16.4', 'chrome118'];

async function bundleScript(entryUrl, define) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(entryUrl)],
    bundle: true,
    minify: true,
    target: TARGETS,
    define,
    write: false,
    // pdf.js needs import.meta only in Node and to locate files that the page embeds.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles[0].text;
}

/** Returns the standard fonts and image decoders of pdf.js, as base64 by file name. */
async function readEmbeddedFiles() {
  const fontNames = await readdir(new URL('standard_fonts/', PDFJS_DIRECTORY));
  const namesByDirectory = {
    standard_fonts: fontNames.filter((name) => !name.startsWith('LICENSE')),
    wasm: IMAGE_DECODERS,
  };
  const filesByName = {};
  for (const [directory, names] of Object.entries(namesByDirectory)) {
    for (const name of names) {
      filesByName[name] = await readFile(new URL(`${directory}/${name}`, PDFJS_DIRECTORY), 'base64');
    }
  }
  return filesByName;
}

function renderHtml(script, styles) {
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'font-src data:',
  ];
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<style>${styles}</style>
<body><script>${script}</script></body>`;
}

const workerSource = await bundleScript(new URL('legacy/build/pdf.worker.mjs', PDFJS_DIRECTORY));
const script = await bundleScript(new URL('index.js', PAGE_DIRECTORY), {
  PDFJS_WORKER_SOURCE: JSON.stringify(workerSource),
  PDFJS_FILES: JSON.stringify(await readEmbeddedFiles()),
});
const html = renderHtml(script, await readFile(new URL('styles.css', PAGE_DIRECTORY), 'utf8'));
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('pdfViewer.json', OUTPUT_DIRECTORY), JSON.stringify({ html }));
