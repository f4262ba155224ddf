import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { signQuery } from './signedUrls.js';

function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Returns the object storage of docs/media.md on files under `directory`, which createMediaRouter serves at `baseUrl`. */
export function createFakeStorage({ directory, baseUrl }) {
  const getFilePath = (key) => path.join(directory, key);

  async function describeObject(key) {
    const stats = await stat(getFilePath(key)).catch(ignoreMissingFile);
    return stats && { key, modifiedAt: stats.mtimeMs };
  }

  return {
    async createUploadUrl(key, options) {
      return `${baseUrl}/${key}?${signQuery('PUT', key, options)}`;
    },

    async createDownloadUrl(key, options) {
      return `${baseUrl}/${key}?${signQuery('GET', key, options)}`;
    },

    async putObject(key, bytes) {
      await mkdir(path.dirname(getFilePath(key)), { recursive: true });
      await writeFile(getFilePath(key), bytes);
    },

    getObject(key) {
      return readFile(getFilePath(key)).catch(ignoreMissingFile);
    },

    async listObjects(prefix) {
      const fileNames = (await readdir(getFilePath(prefix)).catch(ignoreMissingFile)) ?? [];
      const objects = await Promise.all(fileNames.map((fileName) => describeObject(`${prefix}${fileName}`)));
      return objects.filter(Boolean);
    },

    deleteObject(key) {
      return rm(getFilePath(key), { force: true });
    },
  };
}
