import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMessagePreview, isUnreadBy, listThreadMembers } from './threads.js';

test('lists the teacher, the student and each parent as members', () => {
  const link = { teacherId: 't', studentId: 's', parentNames: { p1: 'Yuki', p2: 'Ren' } };

  assert.deepEqual(
    listThreadMembers(link).map(({ id }) => id),
    ['t', 's', 'p1', 'p2'],
  );
});

test('never counts a message as unread by its sender', () => {
  assert.equal(isUnreadBy({ senderId: 't', readBy: [] }, 't'), false);
});

test('puts a preview on one line', () => {
  assert.equal(createMessagePreview('Scales first.\n\nThen the minuet.'), 'Scales first. Then the minuet.');
});

test('cuts a preview after a whole emoji', () => {
  assert.equal(createMessagePreview(`a${'🎻'.repeat(200)}`), `a${'🎻'.repeat(139)}`);
});
