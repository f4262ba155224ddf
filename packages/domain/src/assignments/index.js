export * from './assignedContent.js';
export * from './assignmentSchemas.js';
export * from './assignmentStatus.js';
export * from './attemptSummary.js';
export * from './goal.js';
export * from './recordingTime.js';
export * from './totalScore.js';
