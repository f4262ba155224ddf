import assert from 'node:assert/strict';
import { test } from 'node:test';
import { limitNoteMarks } from './limitNoteMarks.js';

const CORRECT_MARKS = Array(6000).fill({ type: 'correct' });

test('keeps 6,000 marks', () => {
  assert.equal(limitNoteMarks(CORRECT_MARKS).length, 6000);
});

test('keeps only the mistakes of more than 6,000 marks', () => {
  assert.deepEqual(limitNoteMarks([...CORRECT_MARKS, { type: 'missed' }]), [{ type: 'missed' }]);
});
