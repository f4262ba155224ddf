import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCalendarDays } from '../common/calendar.js';
import { findStreak, getWeeklyGoalDays, summarizeWeek } from './practiceWeeks.js';

const CURRENT_WEEK = { currentWeekStart: '2027-01-11', goalDays: 2 };

function buildWeek(weekStart, dayIndexes, fields) {
  const days = dayIndexes.map((dayIndex) => [
    addCalendarDays(weekStart, dayIndex),
    { attemptCount: 2, durationSec: 60 },
  ]);
  return { teacherId: 'teacher-1', weekStart, goalDays: 2, days: Object.fromEntries(days), ...fields };
}

test('counts a day once when the student practiced for two teachers', () => {
  const weeks = [buildWeek('2027-01-11', [0, 1]), buildWeek('2027-01-11', [1], { teacherId: 'teacher-2' })];

  assert.equal(summarizeWeek(weeks, '2027-01-11').practicedDayCount, 2);
});

test('adds library practice to the duration of the week', () => {
  const weeks = [buildWeek('2027-01-11', [0]), buildWeek('2027-01-11', [0], { teacherId: null })];

  assert.equal(summarizeWeek(weeks, '2027-01-11').durationSec, 120);
});

test('keeps the streak while the current week is still under its goal', () => {
  const weeks = [buildWeek('2027-01-04', [0, 6]), buildWeek('2026-12-28', [2, 3])];

  assert.equal(findStreak(weeks, CURRENT_WEEK).weekCount, 2);
});

test('adds the current week to the streak once it meets the goal', () => {
  const weeks = [buildWeek('2027-01-11', [0, 1]), buildWeek('2027-01-04', [0, 6])];

  assert.equal(findStreak(weeks, CURRENT_WEEK).weekCount, 2);
});

test('ends the streak at a week under its goal', () => {
  const weeks = [buildWeek('2027-01-04', [0]), buildWeek('2026-12-28', [2, 3])];

  assert.equal(findStreak(weeks, CURRENT_WEEK).weekCount, 0);
});

test('judges a past week by the goal it had then', () => {
  const weeks = [buildWeek('2027-01-04', [0, 1])];

  assert.equal(findStreak(weeks, { ...CURRENT_WEEK, goalDays: 7 }).weekCount, 1);
});

test('ignores the weekly goal of an archived link', () => {
  const links = [
    { active: true, weeklyGoalDays: 3 },
    { active: false, weeklyGoalDays: 7 },
  ];

  assert.equal(getWeeklyGoalDays(links), 3);
});
