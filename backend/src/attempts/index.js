import { onDocumentUpdated } from 'firebase-functions/firestore';
import { failStuckAttempts } from './failStuckAttempts.js';
import { processAttempt } from './processAttempt.js';

const TRIGGER_OPTIONS = { document: 'attempts/{attemptId}', memory: '2GiB', concurrency: 1, timeoutSeconds: 120 };

function createScoringTrigger(getContext) {
  return onDocumentUpdated(TRIGGER_OPTIONS, async ({ data: { before, after } }) => {
    if (before.get('state') === 'scoring' || after.get('state') !== 'scoring') return;
    await processAttempt(getContext(), { attemptId: after.id, requestedAt: after.updateTime.toMillis() });
  });
}

export default {
  callables: {},
  jobs: { failStuckAttempts: { schedule: 'every 1 minutes', run: failStuckAttempts } },
  functions: { scoreAttempt: createScoringTrigger },
};
