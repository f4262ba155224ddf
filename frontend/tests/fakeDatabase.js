const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '>=': (actual, expected) => actual >= expected,
  '>': (actual, expected) => actual > expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual.includes(expected),
};

function sortRecords(records, [field, direction] = ['id']) {
  const ascending = [...records].sort((first, second) => (first[field] < second[field] ? -1 : 1));
  return direction === 'desc' ? ascending.reverse() : ascending;
}

/** Answers query descriptors from `initialRecords`, a map from collection name to records. */
export default function createFakeDatabase(initialRecords) {
  const recordsByCollection = { ...initialRecords };
  const listeners = new Set();

  function findMatches({ collection, filters = [], order }) {
    const isMatch = (record) => filters.every(([field, operator, value]) => OPERATORS[operator](record[field], value));
    return sortRecords((recordsByCollection[collection] ?? []).filter(isMatch), order);
  }

  function runQuery(descriptor) {
    const matches = findMatches(descriptor);
    return descriptor.id
      ? (matches.find(({ id }) => id === descriptor.id) ?? null)
      : matches.slice(0, descriptor.maxCount);
  }

  return {
    watchQuery(client, descriptor, { onData }) {
      const sendResult = () => onData(runQuery(descriptor));
      listeners.add(sendResult);
      sendResult();
      return () => listeners.delete(sendResult);
    },

    async fetchPageAfter(client, descriptor, cursorId) {
      const matches = findMatches(descriptor);
      const startIndex = matches.findIndex(({ id }) => id === cursorId) + 1;
      return matches.slice(startIndex, startIndex + descriptor.maxCount);
    },

    /** Replaces a collection, as a change on the server would. Call it inside `act`. */
    setRecords(collection, records) {
      recordsByCollection[collection] = records;
      for (const sendResult of listeners) sendResult();
    },

    countListeners: () => listeners.size,
  };
}
