/**
 * Returns the phone's `recordedAt` when it is possible, that is, between `earliestAt` and the attempt's arrival at the
 * server (`createdAt`). Otherwise the phone's clock is wrong, and the arrival is the best estimate.
 */
export function correctRecordedAt({ recordedAt, createdAt }, earliestAt) {
  return recordedAt >= earliestAt && recordedAt <= createdAt ? recordedAt : createdAt;
}
