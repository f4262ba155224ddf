import { registerDevice, unregisterDevice } from './deviceTokens.js';

export default { callables: { registerDevice, unregisterDevice }, jobs: {}, functions: {} };
