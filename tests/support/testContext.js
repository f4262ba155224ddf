import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { connectToEmulators } from '@etudio/dev/createDevContext.js';
import './enforceIndexes.js';

export const TEST_NOW = Date.parse('2027-01-13T12:00:00Z');

/**
 * Returns a backend context on an empty emulator project of its own, where no trigger fires.
 * Its clock stands at TEST_NOW until `setNow` moves it.
 */
export function createTestContext(adapters = {}) {
  let now = TEST_NOW;
  return {
    ...connectToEmulators(`demo-test-${randomUUID().slice(0, 8)}`),
    getNow: () => now,
    setNow: (instant) => {
      now = Number(instant);
    },
    ...adapters,
  };
}

/** Asserts that `promise` rejects with a refusal whose reason is `expectedReason`. */
export function assertRefused(promise, expectedReason) {
  return assert.rejects(promise, { details: { reason: expectedReason } });
}
