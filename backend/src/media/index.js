import { createMediaUpload } from './createMediaUpload.js';
import { finishMediaUpload } from './finishMediaUpload.js';
import { getMediaUrl } from './getMediaUrl.js';
import { removeMedia } from './removeMedia.js';
import { sweepAbandonedMedia } from './sweepAbandonedMedia.js';

export default {
  callables: { createMediaUpload, finishMediaUpload, getMediaUrl, removeMedia },
  jobs: { sweepAbandonedMedia: { schedule: 'every 60 minutes', run: sweepAbandonedMedia } },
  functions: {},
};
