import createFakeFiles from '../../../tests/fakeFiles';
import createMediaCache, { MAX_MEDIA_CACHE_BYTES } from './createMediaCache';

const mediaStore = { getUrl: async (mediaId) => `https://media.example.com/${mediaId}.mp3?signature=a.b` };

function createCache(files) {
  return createMediaCache({ userId: 'student-1', files, mediaStore });
}

async function downloadInOrder(cache, mediaIds) {
  for (const mediaId of mediaIds) {
    jest.advanceTimersByTime(1);
    await cache.getUri(mediaId);
  }
}

async function listCachedNames(files) {
  return (await files.listFiles('profiles/student-1/media')).map(({ path }) => path.split('/').pop());
}

test('stores a download under the extension of its URL', async () => {
  expect(await createCache(createFakeFiles()).getUri('first')).toMatch(/\/first\.mp3$/);
});

test('downloads once for simultaneous requests', async () => {
  const files = createFakeFiles();
  const cache = createCache(files);

  await Promise.all([cache.getUri('first'), cache.getUri('first')]);

  expect(files.downloadToPath).toHaveBeenCalledTimes(1);
});

test('finds a cached file after a restart', async () => {
  const files = createFakeFiles();
  await createCache(files).getUri('first');

  await createCache(files).getUri('first');

  expect(files.downloadToPath).toHaveBeenCalledTimes(1);
});

test('evicts the oldest file above the size limit', async () => {
  const files = createFakeFiles({ downloadSizeBytes: MAX_MEDIA_CACHE_BYTES / 2 });

  await downloadInOrder(createCache(files), ['first', 'second', 'third']);

  expect(await listCachedNames(files)).toEqual(['second.mp3', 'third.mp3']);
});

test('never evicts a pinned file', async () => {
  const files = createFakeFiles({ downloadSizeBytes: MAX_MEDIA_CACHE_BYTES });
  const cache = createCache(files);
  await cache.pinMedia(['pinned']);

  await downloadInOrder(cache, ['second', 'third']);

  expect(await listCachedNames(files)).toEqual(['pinned.mp3', 'third.mp3']);
});
