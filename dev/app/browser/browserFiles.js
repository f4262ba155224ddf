// The `files` adapter for the browser preview: paths are IndexedDB keys, and uris are blob URLs.
import { del, entries, get, set } from 'idb-keyval';

const urisByPath = new Map();

async function fetchBlob(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`download failed with HTTP status ${response.status}`);
  return response.blob();
}

export async function findUri(path) {
  const file = await get(path);
  if (!file) return null;
  if (!urisByPath.has(path)) urisByPath.set(path, URL.createObjectURL(file.blob));
  return urisByPath.get(path);
}

export async function getSize(uri) {
  return (await fetchBlob(uri)).size;
}

export async function downloadToPath(url, path) {
  await set(path, { blob: await fetchBlob(url), modifiedAt: Date.now() });
}

export async function moveToPath(uri, path) {
  await downloadToPath(uri, path);
  await deleteFile(uri);
}

export async function uploadToUrl(uri, url, { headers, onProgress }) {
  const response = await fetch(url, { method: 'PUT', headers, body: await fetchBlob(uri) });
  if (!response.ok) throw new Error(`upload failed with HTTP status ${response.status}`);
  onProgress?.(1);
}

export async function readText(uri) {
  return (await fetchBlob(uri)).text();
}

export async function readBytes(uri, { offset, length }) {
  const blob = await fetchBlob(uri);
  return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
}

export async function listFiles(directoryPath) {
  const storedFiles = await entries();
  return storedFiles
    .filter(([path]) => path.startsWith(`${directoryPath}/`))
    .map(([path, { blob, modifiedAt }]) => ({ path, sizeBytes: blob.size, modifiedAt }));
}

export async function deleteFile(uri) {
  for (const [path, storedUri] of urisByPath) {
    if (storedUri === uri) {
      urisByPath.delete(path);
      await del(path);
    }
  }
}
