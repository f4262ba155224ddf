// `npm run test:server`: runs the rules and function tests (or the given paths) against fresh emulators.
import { execa } from 'execa';
import { PORTS, PROJECT_ID } from '../addresses.js';
import { ROOT_DIRECTORY } from '../environment.js';
import { checkPrerequisites } from './checkPrerequisites.js';

const testPaths = process.argv.slice(2).join(' ') || 'tests/rules/*.test.js tests/functions/*/*.test.js';

await checkPrerequisites({ auth: PORTS.auth, firestore: PORTS.firestore });
const options = ['--config', 'firebase.dev.json', '--project', PROJECT_ID, '--only', 'auth,firestore'];
const { exitCode } = await execa(
  'firebase',
  ['emulators:exec', ...options, `node --test --test-reporter=spec ${testPaths}`],
  {
    cwd: ROOT_DIRECTORY,
    env: { METADATA_SERVER_DETECTION: 'none' },
    reject: false,
    stdio: 'inherit',
  },
);
process.exitCode = exitCode ?? 1;
