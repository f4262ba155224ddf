import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';

/** Returns the object storage of docs/media.md on a private bucket of any S3-compatible server. */
export function createS3Storage({ endpoint, region, bucket, accessKeyId, secretAccessKey }) {
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // By default the SDK signs the checksum of an empty body into an upload URL, which no real file matches.
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });

  return {
    createUploadUrl(key, { sizeBytes, expiresInSec }) {
      const command = new PutObjectCommand({ Bucket: bucket, Key: key, ContentLength: sizeBytes });
      return getSignedUrl(client, command, { expiresIn: expiresInSec });
    },

    createDownloadUrl(key, { contentType, expiresInSec }) {
      const command = new GetObjectCommand({ Bucket: bucket, Key: key, ResponseContentType: contentType });
      return getSignedUrl(client, command, { expiresIn: expiresInSec });
    },

    async putObject(key, bytes) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: bytes }));
    },

    async getObject(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        return Buffer.concat(await Body.toArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async listObjects(prefix) {
      const objects = [];
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: prefix })) {
        objects.push(...Contents.map(({ Key, LastModified }) => ({ key: Key, modifiedAt: LastModified.getTime() })));
      }
      return objects;
    },

    async deleteObject(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  };
}
