import { convertToRecord } from '@etudio/domain';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { copyContent } from './copyContent.js';
import { createContent } from './createContent.js';
import { deleteContent } from './deleteContent.js';
import { findTeacher } from './findTeacher.js';
import { shareContent, unshareContent } from './lessonShares.js';
import { processContent } from './processContent.js';
import { failStuckContent, PROCESSING_RUNS, PROCESSING_TIMEOUT_MS } from './processingRuns.js';
import { reprocessEditedContent, retryContentProcessing } from './restartProcessing.js';

const PROCESSING_TRIGGER_OPTIONS = {
  document: `${PROCESSING_RUNS}/{runId}`,
  memory: '2GiB',
  concurrency: 1,
  timeoutSeconds: PROCESSING_TIMEOUT_MS / 1000,
};

export default {
  callables: {
    copyContent,
    createContent,
    deleteContent,
    findTeacher,
    retryContentProcessing,
    shareContent,
    unshareContent,
  },
  jobs: { failStuckContent: { schedule: 'every 1 minutes', run: failStuckContent } },
  functions: {
    processContent: (getContext) =>
      onDocumentCreated(PROCESSING_TRIGGER_OPTIONS, ({ params }) => processContent(getContext(), params.runId)),
    reprocessEditedContent: (getContext) =>
      onDocumentUpdated({ document: 'content/{contentId}', retry: true }, ({ data: { before, after } }) =>
        reprocessEditedContent(getContext(), { before: convertToRecord(before), after: convertToRecord(after) }),
      ),
  },
};
