import { once } from 'node:events';
import { LOOPBACK_HOST } from '@etudio/dev/addresses.js';
import { createTemporaryDirectory } from '@etudio/dev/fixtures/temporaryDirectory.js';
import { createFakeStorage } from '@etudio/dev/standIns/media/createFakeStorage.js';
import { createMediaRouter } from '@etudio/dev/standIns/media/router.js';
import express from 'express';
import { testStorageContract } from './storageContract.js';

const app = express();
const server = app.listen(0, LOOPBACK_HOST).unref();
await once(server, 'listening');

const settings = { directory: createTemporaryDirectory(), baseUrl: `http://${LOOPBACK_HOST}:${server.address().port}` };
app.use(createMediaRouter(settings));

testStorageContract(createFakeStorage(settings));
