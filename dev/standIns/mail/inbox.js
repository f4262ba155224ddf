import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getDataDirectory } from '../../environment.js';

function getInboxPath() {
  return path.join(getDataDirectory(), 'inbox.jsonl');
}

export function storeEmail(email) {
  appendFileSync(getInboxPath(), `${JSON.stringify(email)}\n`);
}

/** Returns the received emails, newest first. */
export function listEmails() {
  if (!existsSync(getInboxPath())) return [];
  const lines = readFileSync(getInboxPath(), 'utf8').split('\n').filter(Boolean);
  return lines.map((line) => JSON.parse(line)).reverse();
}
