import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { MAX_UPLOAD_BYTES } from '@etudio/domain';

/** Reads a file that a manifest names, and returns `{ name, filePath, bytes }`. */
export async function readCatalogFile(directory, name) {
  const filePath = path.resolve(directory, name.replaceAll('\\', '/'));
  if (!filePath.startsWith(path.resolve(directory) + path.sep))
    throw new Error(`${name} is outside the catalog directory`);
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new Error(`${name} is not a file in ${directory}`);
  if (stats.size > MAX_UPLOAD_BYTES.audio) throw new Error(`${name} is larger than ${MAX_UPLOAD_BYTES.audio} bytes`);
  return { name, filePath, bytes: await readFile(filePath) };
}

/** Returns `processFile(file)`, and puts the file's name in front of any error. */
export async function withFileName(file, processFile) {
  try {
    return await processFile(file);
  } catch (error) {
    throw new Error(`${file.name}: ${error.message}`, { cause: error });
  }
}

export function decodeText({ bytes }) {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize();
}

export function parseJsonFile(file) {
  return JSON.parse(decodeText(file));
}
