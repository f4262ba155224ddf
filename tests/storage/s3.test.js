import { createS3Storage } from '@etudio/backend/src/adapters/s3Storage.js';
import { testStorageContract } from './storageContract.js';

function requireVariable(name) {
  if (!process.env[name]) throw new Error(`${name} must be set to run the S3 contract test; see docs/media.md`);
  return process.env[name];
}

testStorageContract(
  createS3Storage({
    endpoint: requireVariable('S3_ENDPOINT'),
    region: requireVariable('S3_REGION'),
    bucket: requireVariable('S3_BUCKET'),
    accessKeyId: requireVariable('S3_ACCESS_KEY_ID'),
    secretAccessKey: requireVariable('S3_SECRET_ACCESS_KEY'),
  }),
);
