import net from 'node:net';
import { execa } from 'execa';
import { LOOPBACK_HOST } from '../addresses.js';

const REQUIRED_PROGRAMS = [
  { command: 'java', versionFlag: '-version', advice: 'Install Java 17 or later; the Firestore emulator needs it.' },
  { command: 'firebase', versionFlag: '--version', advice: 'Install it with `npm install -g firebase-tools@14`.' },
];

async function findProgramProblem({ command, versionFlag, advice }) {
  const { failed } = await execa(command, [versionFlag], { reject: false });
  return failed ? `\`${command}\` was not found. ${advice}` : null;
}

function findPortProblem([service, port]) {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once('error', () => resolve(`Port ${port} (${service}) is in use. Stop the program that holds it.`));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(null)));
  });
}

/** Exits with one line when a required program is missing or one of `ports` (by service name) is busy. */
export async function checkPrerequisites(ports) {
  const checks = [...REQUIRED_PROGRAMS.map(findProgramProblem), ...Object.entries(ports).map(findPortProblem)];
  const problem = (await Promise.all(checks)).find(Boolean);
  if (problem) {
    console.error(problem);
    process.exit(1);
  }
}
