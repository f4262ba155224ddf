export * from './liveSessions.js';
export * from './threads.js';
