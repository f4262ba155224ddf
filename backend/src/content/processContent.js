import * as logger from 'firebase-functions/logger';
import { readRecord } from '../core/firestoreRecords.js';
import { deleteMedia, withMediaFile } from '../media/mediaFiles.js';
import { EngineError } from '../scoring/runEngine.js';
import { analyzeContentAudio } from './analyzeContentAudio.js';
import { finishProcessingRun, PROCESSING_RUNS } from './processingRuns.js';

async function evaluateContent(context, content) {
  try {
    const analyzeFile = (audioPath) => analyzeContentAudio(context, content, audioPath);
    return { ...(await withMediaFile(context, content.referenceMediaId, analyzeFile)), processing: 'ready' };
  } catch (error) {
    if (error instanceof EngineError) return { processing: 'failed', failureReason: error.code };
    logger.error(`processing of content ${content.id} failed`, error);
    return { processing: 'failed', failureReason: 'internal' };
  }
}

/** Carries out the processing run `runId`. A repeated or concurrent delivery changes nothing. */
export async function processContent(context, runId) {
  const run = await readRecord(context.db.doc(`${PROCESSING_RUNS}/${runId}`));
  const content = run && (await readRecord(context.db.doc(`content/${run.contentId}`)));
  if (content?.processingRunId !== runId) return;

  const resultFields = await evaluateContent(context, content);
  if (await finishProcessingRun(context, run, resultFields)) return;
  const unusedMediaIds = [resultFields.feedbackRefId, resultFields.notationMediaId].filter(Boolean);
  await Promise.all(unusedMediaIds.map((mediaId) => deleteMedia(context, mediaId)));
}
