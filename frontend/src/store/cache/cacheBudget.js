// In characters of JSON, for each profile: a library of 2,000 items and the open work of 300 students.
export const MAX_CACHE_LENGTH = 4_000_000;
export const MAX_CACHE_ENTRY_COUNT = 150;

function compareByPriority(first, second) {
  return Number(second.keepOffline) - Number(first.keepOffline) || second.receivedAt - first.receivedAt;
}

/** Returns the cache `entries` that fit the budget: `keepOffline` ones first, then the most recent. */
export function fitCacheBudget(entries) {
  const keptEntries = [];
  let totalLength = 0;
  for (const entry of [...entries].sort(compareByPriority)) {
    if (keptEntries.length < MAX_CACHE_ENTRY_COUNT && totalLength + entry.jsonLength <= MAX_CACHE_LENGTH) {
      keptEntries.push(entry);
      totalLength += entry.jsonLength;
    }
  }
  return keptEntries;
}
