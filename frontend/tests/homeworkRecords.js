import { EMPTY_ATTEMPT_SUMMARY, getCalendarDate } from '@etudio/domain';
import { addDays } from 'date-fns';
import { USER_IDS } from './records';

const WAVEFORM = Array(48).fill(50);

export function buildContent(fields) {
  return {
    id: 'content-1',
    source: 'publisher',
    ownerId: null,
    ownerName: null,
    publisher: 'Etudio Editions',
    title: 'Ode to Joy',
    composer: 'Beethoven',
    instrument: 'violin',
    level: 1,
    bpm: 100,
    beatsPerBar: 4,
    durationSec: 38,
    firstBar: 1,
    lastBar: 16,
    referenceMediaId: 'reference-1',
    scorePdfMediaId: null,
    notationMediaId: null,
    incipitMediaId: null,
    waveform: WAVEFORM,
    feedbackEnabled: true,
    feedbackRefId: 'analysis-1',
    processing: 'ready',
    failureReason: null,
    sharedWithIds: [],
    copiedFromId: null,
    archived: false,
    createdAt: 0,
    ...fields,
  };
}

export function buildAssignment(fields) {
  const dueAt = addDays(Date.now(), 3).getTime();
  return {
    id: 'assignment-1',
    teacherId: USER_IDS.teacher,
    studentId: USER_IDS.student,
    teacherName: 'Clara Novak',
    contentId: 'content-1',
    content: buildContent(),
    dueDate: getCalendarDate(dueAt, 'UTC'),
    dueAt,
    targetScore: 80,
    minAttempts: 3,
    startTempo: 70,
    goalTempo: 100,
    note: '',
    barRange: null,
    status: 'assigned',
    open: true,
    ...EMPTY_ATTEMPT_SUMMARY,
    latestComment: null,
    submittedAt: null,
    submittedLate: false,
    reviewedAt: null,
    withdrawnAt: null,
    dueReminderSentAt: null,
    createdAt: 0,
    ...fields,
  };
}

export function buildAttempt(fields) {
  const id = fields?.id ?? 'attempt-1';
  return {
    id,
    studentId: USER_IDS.student,
    teacherId: USER_IDS.teacher,
    assignmentId: 'assignment-1',
    contentId: 'content-1',
    audioMediaId: id,
    durationSec: 40,
    tempoPct: 100,
    barRange: null,
    timeRange: null,
    recordedAt: Date.now(),
    createdAt: Date.now(),
    state: 'scored',
    failureReason: null,
    waveform: WAVEFORM,
    total: 88,
    pitch: 90,
    rhythm: 84,
    tempo: 92,
    playedTempoPct: 98,
    noteMarks: [],
    countsTowardGoal: true,
    attemptNumber: 1,
    previousBestTotal: null,
    metGoal: false,
    ...fields,
  };
}
