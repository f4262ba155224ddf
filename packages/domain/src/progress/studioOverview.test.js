import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listAssignmentsToReview, sortByUrgency, summarizeStudents } from './studioOverview.js';

const TUESDAY = Date.parse('2027-01-12T12:00:00Z');
const SUNDAY_EVENING_UTC = Date.parse('2027-01-10T20:00:00Z');
const LINK = {
  studentId: 'student-1',
  studentName: 'Mia',
  studentTimeZone: 'UTC',
  lastPracticedAt: SUNDAY_EVENING_UTC,
};

const listIds = (records) => records.map(({ id }) => id);

test('does not count practice on Sunday toward the next week', () => {
  const [student] = summarizeStudents([LINK], [], TUESDAY);

  assert.equal(student.hasPracticedThisWeek, false);
});

test('starts the week in the time zone of the student', () => {
  const [student] = summarizeStudents([{ ...LINK, studentTimeZone: 'Asia/Tokyo' }], [], TUESDAY);

  assert.equal(student.hasPracticedThisWeek, true);
});

test('counts an assignment as overdue before the sweep has stored that status', () => {
  const assignment = {
    studentId: 'student-1',
    status: 'assigned',
    dueAt: TUESDAY - 1,
    attemptCount: 0,
    minAttempts: 1,
    content: { source: 'audioOnly' },
  };

  const [student] = summarizeStudents([LINK], [assignment], TUESDAY);

  assert.equal(student.overdueCount, 1);
});

test('lists submitted assignments for review, oldest first', () => {
  const assignments = [
    { id: 'newer', status: 'submitted', submittedAt: 2 },
    { id: 'unfinished', status: 'inProgress', submittedAt: null },
    { id: 'older', status: 'submitted', submittedAt: 1 },
  ];

  assert.deepEqual(listIds(listAssignmentsToReview(assignments)), ['older', 'newer']);
});

test('puts an assignment with a met goal after unfinished ones', () => {
  const assignments = [
    { id: 'met', status: 'submitted', dueAt: 1 },
    { id: 'unfinished', status: 'assigned', dueAt: 2 },
  ];

  assert.deepEqual(listIds(sortByUrgency(assignments)), ['unfinished', 'met']);
});
