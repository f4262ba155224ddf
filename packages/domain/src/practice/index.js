export * from './coachingTips.js';
export * from './countIn.js';
export * from './describeMark.js';
export * from './passage.js';
export * from './resultSummary.js';
export { findSection } from './sections.js';
export * from './tempoSteps.js';
export * from './timeAlignment.js';
