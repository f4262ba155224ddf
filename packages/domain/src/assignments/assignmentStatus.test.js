import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateAssignmentStatus } from './assignmentStatus.js';

const ASSIGNMENT = {
  content: { source: 'audioOnly' },
  status: 'assigned',
  minAttempts: 3,
  attemptCount: 0,
  dueAt: 100,
};

const STATUS_CASES = [
  ['without attempts', {}, 100, 'assigned'],
  ['after one attempt', { attemptCount: 1 }, 100, 'inProgress'],
  ['after passage practice only', { startedAt: 50 }, 100, 'inProgress'],
  ['after its due time', { attemptCount: 2 }, 101, 'overdue'],
  ['whose goal is met after its due time', { attemptCount: 3 }, 101, 'submitted'],
  ['whose goal was raised after its submission', { submittedAt: 50 }, 101, 'submitted'],
  ['that was reviewed with an open goal', { reviewedAt: 50 }, 101, 'reviewed'],
  ['that was withdrawn before its due time', { withdrawnAt: 50 }, 101, 'assigned'],
];

for (const [description, fields, now, expectedStatus] of STATUS_CASES) {
  test(`an assignment ${description} is ${expectedStatus}`, () => {
    assert.equal(calculateAssignmentStatus({ ...ASSIGNMENT, ...fields }, now), expectedStatus);
  });
}
