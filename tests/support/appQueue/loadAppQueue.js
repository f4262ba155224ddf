import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT_DIRECTORY } from '@etudio/dev/environment.js';
import { build } from 'esbuild';

/** Returns the exports of entry.js. Node cannot import the app's modules directly: they have no file extensions. */
export async function loadAppQueue() {
  const outfile = path.join(ROOT_DIRECTORY, 'build/tests/appQueue.mjs');
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['entry.js'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['@firebase/*'],
    alias: {
      'expo-crypto': 'node:crypto',
      'firebase/firestore': './interceptedFirestore.js',
      'firebase/functions': './interceptedFunctions.js',
    },
  });
  return import(pathToFileURL(outfile));
}
