// What other features do with stored files. None of these functions checks a caller's access.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRefusal } from '../core/errors.js';
import { readRecord } from '../core/firestoreRecords.js';
import { matchesMedia } from './mediaAccess.js';
import { getContentType } from './mediaFormats.js';
import { deleteVerifiedObjects, getUploadKey, putVerifiedObject } from './mediaObjects.js';
import { getSweepTime } from './sweepAbandonedMedia.js';

async function downloadMedia({ db, storage }, mediaId) {
  const media = await readRecord(db.doc(`media/${mediaId}`));
  const bytes = media?.state === 'verified' ? await storage.getObject(media.storageKey) : null;
  if (!bytes) throw new Error(`media ${mediaId} has no verified file`);
  return { media, bytes };
}

/** Stores a file that the server made or checked, as a Buffer or a string, and returns its media id. */
export async function storeServerMedia({ db, storage, getNow }, file) {
  const { mediaId = randomUUID(), ownerId = null, kind, parentCollection = 'content', parentId } = file;
  const { extension, contentType = getContentType(extension) } = file;
  const bytes = Buffer.from(file.bytes);
  await db.doc(`media/${mediaId}`).set({
    ownerId,
    kind,
    parentCollection,
    parentId,
    ...(await putVerifiedObject(storage, mediaId, { bytes, extension, contentType })),
    createdAt: new Date(getNow()),
    sweepAt: getSweepTime(getNow()),
  });
  return mediaId;
}

/** Stores a copy of a file for the content `parentId`, and returns the copy's media id. */
export async function copyMedia(context, sourceMediaId, { mediaId, ownerId, parentId }) {
  const { media, bytes } = await downloadMedia(context, sourceMediaId);
  const { kind, extension, contentType } = media;
  return storeServerMedia(context, { mediaId, ownerId, kind, parentId, extension, contentType, bytes });
}

/** Downloads a file, and returns the result of `processFile(filePath)`. The download is deleted afterwards. */
export async function withMediaFile(context, mediaId, processFile) {
  const { media, bytes } = await downloadMedia(context, mediaId);
  const directory = await mkdtemp(path.join(tmpdir(), 'etudio-media-'));
  try {
    const filePath = path.join(directory, `file.${media.extension}`);
    await writeFile(filePath, bytes);
    return await processFile(filePath);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Returns the record of a file that `ownerId` uploaded as `kind` for this parent and that is verified, or throws. */
export async function requireVerifiedMedia(
  { db },
  { mediaId, parentCollection = 'content', ...expected },
  transaction,
) {
  const media = await readRecord(db.doc(`media/${mediaId}`), transaction);
  if (media?.state !== 'verified' || !matchesMedia(media, { ...expected, parentCollection })) {
    const message = `media ${mediaId} is not a verified ${expected.kind} of ${parentCollection}/${expected.parentId}`;
    throw createRefusal('failed-precondition', 'media-not-ready', message);
  }
  return media;
}

/** Deletes a file and then its document, so that an interrupted call can be repeated. */
export async function deleteMedia({ db, storage }, mediaId) {
  await Promise.all([storage.deleteObject(getUploadKey(mediaId)), deleteVerifiedObjects(storage, mediaId)]);
  await db.doc(`media/${mediaId}`).delete();
}

export async function deleteMediaOfParent(context, parentCollection, parentId) {
  const query = context.db.collection('media').where('parentCollection', '==', parentCollection);
  const { docs } = await query.where('parentId', '==', parentId).select().get();
  await Promise.all(docs.map(({ id }) => deleteMedia(context, id)));
}
