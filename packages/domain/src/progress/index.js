export * from './practiceWeeks.js';
export * from './studioOverview.js';
export * from './troubleSpots.js';
