import accounts from './accounts/index.js';
import assignments from './assignments/index.js';
import attempts from './attempts/index.js';
import billing from './billing/index.js';
import content from './content/index.js';
import liveSessions from './liveSessions/index.js';
import media from './media/index.js';
import messages from './messages/index.js';
import notifications from './notifications/index.js';

const FEATURES = [accounts, assignments, attempts, billing, content, liveSessions, media, messages, notifications];

function collectDefinitions(section) {
  return Object.assign({}, ...FEATURES.map((feature) => feature[section]));
}

/** Operations that the app calls, by name. `runCallable` describes their form. */
export const CALLABLES = collectDefinitions('callables');

/** Periodic work, by name: `{ schedule, run(context, now) }`. */
export const JOBS = collectDefinitions('jobs');

/** Firestore triggers and HTTP endpoints, by name: `(getContext) => cloudFunction`. */
export const FUNCTION_FACTORIES = collectDefinitions('functions');
