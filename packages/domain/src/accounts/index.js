export * from './accessCodes.js';
export * from './accountSchemas.js';
export * from './age.js';
export * from './invites.js';
