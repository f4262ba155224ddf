export * from './contentAccess.js';
export * from './contentSchemas.js';
export * from './librarySearch.js';
