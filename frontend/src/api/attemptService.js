import { deleteDoc, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { isRefusal } from '../utils/errors';
import { createDocumentOnce, fetchRecord, filterByStudent } from './documentService';

const HISTORY_PAGE_SIZE = 20;

export function queryAttempt(attemptId) {
  return { collection: 'attempts', id: attemptId };
}

/** A page of attempts, newest first. A null `assignmentId` selects library practice. */
export function queryAttemptHistory(viewer, { studentId, assignmentId }) {
  return {
    collection: 'attempts',
    filters: [...filterByStudent(viewer, studentId), ['assignmentId', '==', assignmentId]],
    order: ['recordedAt', 'desc'],
    maxCount: HISTORY_PAGE_SIZE,
  };
}

/** The latest attempts that counted toward any goal of a student, newest first. */
export function queryRecentAttempts(viewer, studentId) {
  return {
    collection: 'attempts',
    filters: [...filterByStudent(viewer, studentId), ['countsTowardGoal', '==', true]],
    order: ['recordedAt', 'desc'],
    maxCount: HISTORY_PAGE_SIZE,
  };
}

export function createAttempt(client, attemptId, attempt) {
  const fields = {
    ...attempt,
    audioMediaId: attemptId,
    state: 'uploading',
    recordedAt: new Date(attempt.recordedAt),
    createdAt: serverTimestamp(),
  };
  return createDocumentOnce(client, queryAttempt(attemptId), { fields, ownerField: 'studentId' });
}

/** Hands an uploaded or failed attempt to the server for scoring. It can be repeated. */
export async function requestScoring(client, attemptId) {
  try {
    await updateDoc(doc(client.firestore, 'attempts', attemptId), { state: 'scoring' });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const attempt = await fetchRecord(client, queryAttempt(attemptId));
    if (attempt.state === 'uploading') throw error;
  }
}

/** Deletes an attempt that has no recording on the server. A refusal means that it was never created. */
export async function deleteUnsentAttempt(client, attemptId) {
  try {
    await deleteDoc(doc(client.firestore, 'attempts', attemptId));
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
}
