import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

const BYTES = Buffer.from('0123456789');
const UPLOAD_OPTIONS = { sizeBytes: 10, expiresInSec: 60 };
const DOWNLOAD_OPTIONS = { contentType: 'audio/mp4', expiresInSec: 60 };

function createKey() {
  return `media/${randomUUID()}/file.m4a`;
}

function uploadBytes(url, body) {
  return fetch(url, { method: 'PUT', body, headers: { 'Content-Type': 'application/octet-stream' } });
}

async function signTwoMinutesAgo({ mock }, createUrl) {
  mock.timers.enable({ apis: ['Date'], now: Date.now() - 120_000 });
  const url = await createUrl();
  mock.timers.reset();
  return url;
}

/** Declares the tests that every storage adapter must pass. */
export function testStorageContract(storage) {
  async function storeObject() {
    const key = createKey();
    await storage.putObject(key, BYTES);
    return key;
  }

  test('stores the body of a PUT to an upload URL', async () => {
    const key = createKey();

    await uploadBytes(await storage.createUploadUrl(key, UPLOAD_OPTIONS), BYTES);

    assert.deepEqual(await storage.getObject(key), BYTES);
  });

  test('refuses an upload of another size than the signed one', async () => {
    const url = await storage.createUploadUrl(createKey(), UPLOAD_OPTIONS);

    assert.equal((await uploadBytes(url, Buffer.alloc(11))).status, 403);
  });

  test('refuses an expired upload URL', async (testContext) => {
    const url = await signTwoMinutesAgo(testContext, () => storage.createUploadUrl(createKey(), UPLOAD_OPTIONS));

    assert.equal((await uploadBytes(url, BYTES)).status, 403);
  });

  test('serves an object with the signed content type', async () => {
    const response = await fetch(await storage.createDownloadUrl(await storeObject(), DOWNLOAD_OPTIONS));

    assert.equal(response.headers.get('Content-Type'), 'audio/mp4');
    assert.equal(await response.text(), '0123456789');
  });

  test("ends a download URL's path with the key's extension", async () => {
    const url = await storage.createDownloadUrl(createKey(), DOWNLOAD_OPTIONS);

    assert.match(new URL(url).pathname, /\.m4a$/);
  });

  test('serves a byte range', async () => {
    const url = await storage.createDownloadUrl(await storeObject(), DOWNLOAD_OPTIONS);

    const response = await fetch(url, { headers: { Range: 'bytes=2-5' } });

    assert.equal(response.status, 206);
    assert.equal(await response.text(), '2345');
  });

  test('refuses an expired download URL', async (testContext) => {
    const key = await storeObject();
    const url = await signTwoMinutesAgo(testContext, () => storage.createDownloadUrl(key, DOWNLOAD_OPTIONS));

    assert.equal((await fetch(url)).status, 403);
  });

  test('refuses a download without a signature', async () => {
    const [unsignedUrl] = (await storage.createDownloadUrl(await storeObject(), DOWNLOAD_OPTIONS)).split('?');

    assert.equal((await fetch(unsignedUrl)).status, 403);
  });

  test("refuses a download with another key's signature", async () => {
    const signedKey = createKey();
    const url = await storage.createDownloadUrl(signedKey, DOWNLOAD_OPTIONS);

    assert.equal((await fetch(url.replace(signedKey, await storeObject()))).status, 403);
  });

  test('refuses an upload to a download URL', async () => {
    const url = await storage.createDownloadUrl(await storeObject(), DOWNLOAD_OPTIONS);

    assert.equal((await uploadBytes(url, BYTES)).status, 403);
  });

  test('returns null for a deleted object', async () => {
    const key = await storeObject();

    await storage.deleteObject(key);

    assert.equal(await storage.getObject(key), null);
  });

  test('accepts the deletion of a missing object', async () => {
    await assert.doesNotReject(storage.deleteObject(createKey()));
  });

  test('lists only the objects under a prefix, with their modification times', async () => {
    const [key] = await Promise.all([storeObject(), storeObject()]);

    const objects = await storage.listObjects(key.replace('file.m4a', ''));

    assert.deepEqual(
      objects.map((object) => [object.key, typeof object.modifiedAt]),
      [[key, 'number']],
    );
  });

  test('lists nothing under an unused prefix', async () => {
    assert.deepEqual(await storage.listObjects('unused/'), []);
  });
}
