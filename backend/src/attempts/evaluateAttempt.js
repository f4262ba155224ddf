import { calculateTotalScore, isScoredContent } from '@etudio/domain';
import * as logger from 'firebase-functions/logger';
import { readRecord } from '../core/firestoreRecords.js';
import { requireVerifiedMedia, withMediaFile } from '../media/mediaFiles.js';
import { EngineError, runEngine } from '../scoring/runEngine.js';

function runEngineUntilDeadline({ getNow }, attempt, operation, options) {
  return runEngine(operation, options, { timeoutMs: attempt.scoringDeadlineAt - getNow() });
}

async function inspectRecording(context, { attempt, audioPath }) {
  const { durationSec, waveform, hasSignal } = await runEngineUntilDeadline(context, attempt, 'inspectAudio', {
    audioPath,
  });
  if (!hasSignal) return { state: 'failed', failureReason: 'no-signal' };
  return { state: 'unscored', durationSec: Math.round(durationSec), waveform };
}

async function scoreRecording(context, { attempt, content, audioPath }) {
  const { tempoPct, barRange, timeRange } = attempt;
  const result = await withMediaFile(context, content.feedbackRefId, (referencePath) => {
    const options = { audioPath, referencePath, tempoPct, barRange, timeRange };
    return runEngineUntilDeadline(context, attempt, 'scoreAttempt', options);
  });
  return {
    state: 'scored',
    durationSec: Math.round(result.durationSec),
    waveform: result.waveform,
    total: calculateTotalScore(result),
    pitch: result.pitch,
    rhythm: result.rhythm,
    tempo: result.tempo,
    playedTempoPct: result.playedTempoPct,
    noteMarks: result.noteMarks,
  };
}

async function evaluateRecording(context, attempt) {
  const { id, audioMediaId, studentId } = attempt;
  // A student chooses the attempt's id, so audioMediaId could name another user's file.
  const recording = {
    mediaId: audioMediaId,
    ownerId: studentId,
    kind: 'audio',
    parentCollection: 'attempts',
    parentId: id,
  };
  const [content] = await Promise.all([
    readRecord(context.db.doc(`content/${attempt.contentId}`)),
    requireVerifiedMedia(context, recording),
  ]);
  // The content is gone when its teacher deleted their account while the recording was queued.
  const evaluateFile = content && isScoredContent(content) ? scoreRecording : inspectRecording;
  return withMediaFile(context, audioMediaId, (audioPath) => evaluateFile(context, { attempt, content, audioPath }));
}

/** Returns the result fields of a claimed attempt. It never throws: any error is a result with the state `failed`. */
export async function evaluateAttempt(context, attempt) {
  try {
    return await evaluateRecording(context, attempt);
  } catch (error) {
    if (error instanceof EngineError) return { state: 'failed', failureReason: error.code };
    logger.error(`scoring of attempt ${attempt.id} failed`, error);
    return { state: 'failed', failureReason: 'internal' };
  }
}
