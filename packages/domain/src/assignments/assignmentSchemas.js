import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../common/fieldSchemas.js';
import { MAX_TEMPO_PCT, MIN_TEMPO_PCT } from '../common/limits.js';

const MAX_ASSIGNMENT_NOTE_LENGTH = 2000;
const MAX_STUDENTS_PER_REQUEST = 300;

export const MAX_TARGET_SCORE = 100;
export const MAX_REQUIRED_ATTEMPTS = 100;
export const MAX_WEEKLY_GOAL_DAYS = 7;

export const DEFAULT_GOAL = { targetScore: 80, minAttempts: 3, startTempo: 70, goalTempo: 100 };
export const DEFAULT_DAYS_UNTIL_DUE = 7;

function createIntegerSchema(min, max, reason) {
  return z.int(reason).min(min, reason).max(max, reason);
}

const tempoSchema = createIntegerSchema(MIN_TEMPO_PCT, MAX_TEMPO_PCT, 'tempo-invalid');
const barSchema = z.int('bar-range-invalid').min(0, 'bar-range-invalid');

const barRangeSchema = z
  .object({ startBar: barSchema, endBar: barSchema })
  .refine(({ startBar, endBar }) => startBar <= endBar, 'bar-range-invalid');

/** The fields of an assignment that its teacher sets and can edit. */
export const assignmentGoalSchema = z
  .object({
    dueDate: calendarDateSchema,
    targetScore: createIntegerSchema(0, MAX_TARGET_SCORE, 'target-score-invalid'),
    minAttempts: createIntegerSchema(1, MAX_REQUIRED_ATTEMPTS, 'min-attempts-invalid'),
    startTempo: tempoSchema,
    goalTempo: tempoSchema,
    note: z.string().trim().max(MAX_ASSIGNMENT_NOTE_LENGTH, 'note-too-long').default(''),
    barRange: barRangeSchema.nullable().default(null),
  })
  .refine(({ startTempo, goalTempo }) => startTempo <= goalTempo, {
    error: 'start-tempo-above-goal',
    path: ['startTempo'],
  });

/** The goal, with the content and the students to whom it is assigned. */
export const newAssignmentsSchema = assignmentGoalSchema.safeExtend({
  contentId: z.string('content-required').min(1, 'content-required').pipe(idSchema),
  studentIds: z.array(idSchema).min(1, 'students-required').max(MAX_STUDENTS_PER_REQUEST, 'too-many-students'),
});

export const weeklyGoalDaysSchema = z.int().min(1).max(MAX_WEEKLY_GOAL_DAYS);
