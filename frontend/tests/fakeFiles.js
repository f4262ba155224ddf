const URI_PREFIX = 'file:///documents/';
const DEFAULT_SIZE_BYTES = 1000;

/** The `files` adapter in memory. A file that was not stored here, such as a new recording, has DEFAULT_SIZE_BYTES. */
export default function createFakeFiles({ downloadSizeBytes = DEFAULT_SIZE_BYTES } = {}) {
  const filesByUri = new Map();
  const readSize = (uri) => filesByUri.get(uri)?.sizeBytes ?? DEFAULT_SIZE_BYTES;
  const storeFile = (path, sizeBytes) => filesByUri.set(URI_PREFIX + path, { path, sizeBytes, modifiedAt: Date.now() });

  return {
    findUri: async (path) => (filesByUri.has(URI_PREFIX + path) ? URI_PREFIX + path : null),
    getSize: async (uri) => readSize(uri),
    async moveToPath(uri, path) {
      storeFile(path, readSize(uri));
      filesByUri.delete(uri);
    },
    downloadToPath: jest.fn(async (url, path) => storeFile(path, downloadSizeBytes)),
    uploadToUrl: jest.fn(),
    readBytes: async (uri, { length }) => new Uint8Array(length),
    listFiles: async (directoryPath) =>
      [...filesByUri.values()].filter(({ path }) => path.startsWith(`${directoryPath}/`)),
    deleteFile: async (uri) => filesByUri.delete(uri),
  };
}
