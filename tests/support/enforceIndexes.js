// The emulator runs any query, while production refuses one that lacks its composite index. Importing this module makes
// the Admin SDK refuse it in tests too.
import { readFileSync } from 'node:fs';
import { Query, Transaction } from 'firebase-admin/firestore';
import { isQueryIndexed } from './isQueryIndexed.js';

const { indexes } = JSON.parse(readFileSync(new URL('../../backend/firestore.indexes.json', import.meta.url), 'utf8'));
const descriptorsByQuery = new WeakMap();

function getDescriptor(query) {
  return descriptorsByQuery.get(query) ?? { collection: query.id, filters: [] };
}

function trackQueryMethod(methodName, getChanges) {
  const buildQuery = Query.prototype[methodName];
  Query.prototype[methodName] = function buildTrackedQuery(...parameters) {
    const query = buildQuery.apply(this, parameters);
    const descriptor = getDescriptor(this);
    descriptorsByQuery.set(query, { ...descriptor, ...getChanges(descriptor, parameters) });
    return query;
  };
}

function checkReads(prototype, selectQuery) {
  const readQuery = prototype.get;
  prototype.get = function readIndexedQuery(...parameters) {
    const descriptor = getDescriptor(selectQuery(this, parameters));
    if (!isQueryIndexed(indexes, descriptor)) throw new Error(`no composite index for ${JSON.stringify(descriptor)}`);
    return readQuery.apply(this, parameters);
  };
}

trackQueryMethod('where', ({ filters }, filter) => ({ filters: [...filters, filter] }));
trackQueryMethod('orderBy', (descriptor, order) => ({ order }));
for (const methodName of ['limit', 'select', 'startAfter']) trackQueryMethod(methodName, () => ({}));
checkReads(Query.prototype, (query) => query);
checkReads(Transaction.prototype, (transaction, [query]) => query);
