// The dev entry of the Cloud Functions: the production functions, with stand-ins in their context.
import { createFunctions } from '@etudio/backend/src/createFunctions.js';
import { createDevContext } from '../createDevContext.js';

const context = createDevContext();

export const etudio = createFunctions(() => context);
