// Each student's homework, oldest first. An attempt is [daysAgo, tempoPct, errorCount]; the engine decides its scores.
// `uploadName` selects one of the teacher's own items in place of a catalog `contentId`.
export const HOMEWORK_PLANS = {
  // Mia practices on the same four weekdays, so she has a streak on whichever day the seed runs.
  mia: {
    weeklyGoalDays: 4,
    assignments: [
      {
        contentId: 'a-major-arpeggio-violin',
        dueInDays: -19,
        attempts: [
          [25, 70, 5],
          [24, 80, 4],
          [22, 90, 2],
          [21, 100, 1],
        ],
        comment: 'Every note rings now. Well done, Mia!',
        isReviewed: true,
      },
      {
        contentId: 'twinkle-twinkle-violin',
        dueInDays: -12,
        goal: { barRange: { startBar: 1, endBar: 4 }, note: 'Use the whole bow on the long notes.' },
        attempts: [
          [18, 70, 6],
          [17, 80, 3],
          [15, 90, 4],
          [14, 100, 1],
        ],
        comment: 'Lovely tone! Reach a little higher with your second finger.',
        isReviewed: true,
      },
      {
        contentId: 'd-major-scale-violin',
        dueInDays: -5,
        attempts: [
          [11, 80, 5],
          [10, 90, 3],
          [8, 100, 2],
        ],
      },
      {
        contentId: 'ode-to-joy-violin',
        dueInDays: 1,
        goal: { note: 'Keep the dotted rhythm long in bar 4.' },
        attempts: [
          [7, 70, 24],
          [4, 80, 11],
          [3, 80, 6],
          [1, 90, 7],
          [0, 90, 4],
        ],
        comment: 'Much steadier this week. Try it at full speed when you feel ready.',
      },
      { uploadName: 'longBows', dueInDays: 4, goal: { note: 'Frog to tip, as slowly as you can.' } },
    ],
  },
  ken: {
    weeklyGoalDays: 3,
    assignments: [
      {
        contentId: 'c-major-scale-piano',
        dueInDays: -4,
        attempts: [
          [9, 70, 14],
          [8, 90, 5],
          [6, 100, 2],
        ],
        comment: 'Your thumb passes under very smoothly now.',
        isReviewed: true,
      },
      {
        contentId: 'minuet-in-g-piano',
        dueInDays: 4,
        goal: {
          targetScore: 75,
          barRange: { startBar: 1, endBar: 8 },
          note: 'Hands together, light on beats 2 and 3.',
        },
        attempts: [
          [3, 70, 30],
          [1, 80, 22],
        ],
      },
    ],
  },
  sofia: {
    weeklyGoalDays: 4,
    assignments: [
      {
        contentId: 'f-major-scale-clarinet',
        dueInDays: 2,
        attempts: [
          [5, 80, 4],
          [4, 90, 2],
          [2, 100, 1],
        ],
      },
      {
        contentId: 'c-major-arpeggio-clarinet',
        dueInDays: -2,
        goal: { minAttempts: 2 },
        attempts: [
          [4, 90, 3],
          [1, 100, 0],
        ],
      },
      {
        contentId: 'frere-jacques-clarinet',
        dueInDays: 3,
        goal: { minAttempts: 2, note: 'Breathe every two bars.' },
        attempts: [
          [2, 90, 9],
          [1, 100, 4],
        ],
      },
      { contentId: 'oh-susanna-clarinet', dueInDays: 6, goal: { note: 'Mind the pickup, and take the repeat.' } },
    ],
  },
  jonas: {
    weeklyGoalDays: 3,
    assignments: [
      {
        contentId: 'amazing-grace-voice',
        dueInDays: 3,
        goal: { barRange: { startBar: 0, endBar: 8 }, note: 'Sing it on "ah" first, then add the words.' },
        attempts: [
          [2, 80, 7],
          [0, 90, 4],
        ],
        comment: 'Good breath control. Aim a little higher on the top note.',
      },
      { contentId: 'c-major-scale-voice', dueInDays: 5 },
    ],
  },
  noor: {
    weeklyGoalDays: 5,
    assignments: [
      {
        uploadName: 'longBows',
        dueInDays: 2,
        goal: { minAttempts: 2 },
        attempts: [
          [3, 100, 1],
          [2, 100, 0],
        ],
      },
      { uploadName: 'recitalPiece', dueInDays: 10, goal: { note: 'For the spring recital.' }, attempts: [[2, 90, 12]] },
    ],
  },
  leo: {
    weeklyGoalDays: 5,
    assignments: [
      { contentId: 'lullaby-piano', dueInDays: 5, isWithdrawn: true },
      { contentId: 'a-harmonic-minor-scale-piano', dueInDays: -3, attempts: [[7, 70, 17]] },
      { contentId: 'fur-elise-piano', dueInDays: -1, goal: { startTempo: 50, goalTempo: 80, note: 'No pedal yet.' } },
    ],
  },
};

export const LIBRARY_PRACTICE = {
  contentId: 'a-harmonic-minor-scale-piano',
  tempoPct: 80,
  errors: { wrong: [13, 17], missed: [22] },
};
