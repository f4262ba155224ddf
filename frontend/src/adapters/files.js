// A `path` is relative to the document directory, because iOS moves that directory when the app is updated.
// A `uri` is absolute and valid only while the app runs.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

function resolveFile(path) {
  return new File(Paths.document, path);
}

/** Returns the uri of `path`, or null when there is no such file. */
export async function findUri(path) {
  const file = resolveFile(path);
  return file.exists ? file.uri : null;
}

export async function getSize(uri) {
  return new File(uri).size;
}

export async function moveToPath(uri, path) {
  const destination = resolveFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).move(destination, { overwrite: true });
}

/** Downloads through the cache directory, so that `path` never holds part of a file. */
export async function downloadToPath(url, path) {
  const temporaryFile = new File(Paths.cache, path.replaceAll('/', '-'));
  await File.downloadFileAsync(url, temporaryFile, { idempotent: true });
  await moveToPath(temporaryFile.uri, path);
}

/** Streams a file to `url` with PUT. `onProgress` receives the fraction sent, 0-1. */
export async function uploadToUrl(uri, url, { headers, onProgress }) {
  const { status } = await new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
  if (status < 200 || status > 299) throw new Error(`upload failed with HTTP status ${status}`);
}

export function readText(uri) {
  return new File(uri).text();
}

/** Returns up to `length` bytes from `offset`. */
export async function readBytes(uri, { offset, length }) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Returns `{ path, sizeBytes, modifiedAt }` for each file in `directoryPath`. */
export async function listFiles(directoryPath) {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory
    .list()
    .map((file) => ({ path: `${directoryPath}/${file.name}`, sizeBytes: file.size, modifiedAt: file.lastModified }));
}

export async function deleteFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
