// A query descriptor is plain data, so that it can be a cache key and be checked against the indexes:
//   { collection, id }                             one document
//   { collection, filters, order?, maxCount? }     filters: [[field, operator, value]], order: [field, direction]
// `keepOffline: true` makes its result the last to leave the cache.
import { convertToRecord } from '@etudio/domain';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore';
import { isRefusal } from '../utils/errors';

function buildQuery({ firestore }, descriptor) {
  if (descriptor.id) return doc(firestore, descriptor.collection, descriptor.id);
  const constraints = descriptor.filters.map((filter) => where(...filter));
  if (descriptor.order) constraints.push(orderBy(...descriptor.order));
  if (descriptor.maxCount) constraints.push(limit(descriptor.maxCount));
  return query(collection(firestore, descriptor.collection), ...constraints);
}

/** Returns the filters that the rules require of `viewer` (`{ userId, role }`) on documents about `studentId`. */
export function filterByStudent(viewer, studentId) {
  const studentFilter = ['studentId', '==', studentId];
  return viewer.role === 'teacher' ? [['teacherId', '==', viewer.userId], studentFilter] : [studentFilter];
}

/** Calls `onData` with each result that the server has confirmed. Returns an unsubscribe. */
export function watchQuery(client, descriptor, { onData, onError }) {
  function handleSnapshot(snapshot) {
    // Offline, the SDK reports its own empty cache as a result, which must not replace the app's cache.
    if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
    onData(descriptor.id ? convertToRecord(snapshot) : snapshot.docs.map(convertToRecord));
  }

  return onSnapshot(buildQuery(client, descriptor), { includeMetadataChanges: true }, handleSnapshot, onError);
}

/** Calls `onChange(isReachable)` as the listener of `descriptor` gains and loses the server. Returns an unsubscribe. */
export function watchReachability(client, descriptor, onChange) {
  const handleSnapshot = (snapshot) => onChange(!snapshot.metadata.fromCache);
  // An error is an answer from the server too.
  return onSnapshot(buildQuery(client, descriptor), { includeMetadataChanges: true }, handleSnapshot, () =>
    onChange(true),
  );
}

export async function fetchRecord(client, descriptor) {
  return convertToRecord(await getDocFromServer(buildQuery(client, descriptor)));
}

/** Returns the page of `descriptor` that follows the document `cursorId`. */
export async function fetchPageAfter(client, descriptor, cursorId) {
  // A snapshot is an exact cursor; a record's timestamps have lost their microseconds.
  const cursor = await getDocFromServer(doc(client.firestore, descriptor.collection, cursorId));
  const page = await getDocsFromServer(query(buildQuery(client, descriptor), startAfter(cursor)));
  return page.docs.map(convertToRecord);
}

/**
 * Creates a document, and can be repeated. After a lost acknowledgment the rules deny the second write as an update, so
 * a stored document with the same `ownerField` counts as success.
 */
export async function createDocumentOnce(client, descriptor, { fields, ownerField }) {
  try {
    await setDoc(buildQuery(client, descriptor), fields);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const storedRecord = await fetchRecord(client, descriptor);
    if (storedRecord?.[ownerField] !== fields[ownerField]) throw error;
  }
}
