import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newAssignmentsSchema } from './assignmentSchemas.js';

const FORM = {
  contentId: 'content-1',
  studentIds: ['student-1'],
  dueDate: '2027-01-20',
  targetScore: 80,
  minAttempts: 3,
  startTempo: 70,
  goalTempo: 100,
};

test('trims the note and keeps its line breaks', () => {
  assert.equal(newAssignmentsSchema.parse({ ...FORM, note: ' Slowly.\nThen faster. ' }).note, 'Slowly.\nThen faster.');
});

const INVALID_FIELDS_BY_REASON = {
  'content-required': { contentId: null },
  'students-required': { studentIds: [] },
  'date-required': { dueDate: '2027-02-30' },
  'target-score-invalid': { targetScore: 101 },
  'min-attempts-invalid': { minAttempts: 0 },
  'tempo-invalid': { goalTempo: 121 },
  'start-tempo-above-goal': { startTempo: 105 },
  'note-too-long': { note: 'a'.repeat(2001) },
  'bar-range-invalid': { barRange: { startBar: 4, endBar: 3 } },
};

for (const [expectedReason, fields] of Object.entries(INVALID_FIELDS_BY_REASON)) {
  test(`reports ${expectedReason} on the field ${Object.keys(fields)}`, () => {
    const [{ path, message }] = newAssignmentsSchema.safeParse({ ...FORM, ...fields }).error.issues;

    assert.deepEqual({ path, message }, { path: Object.keys(fields), message: expectedReason });
  });
}
