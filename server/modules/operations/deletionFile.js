import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/**
 * Hashes of deleted accounts' ids and of their tokens. They name nobody, and are not paired.
 * @typedef {{ accounts: { id: string, eraseMessages: number }[], sessions: { id: string }[] }} Deletions
 */

const ACCOUNT = /^account ([\w-]{43}) ([01])\r?$/gm;
const SESSION = /^session ([\w-]{43})\r?$/gm;

/**
 * A line that a crash cut short is passed over.
 * @param {string} file
 * @returns {Promise<Deletions>}
 */
export async function readDeletionFile(file) {
  const text = await readFile(file, 'utf8');
  return {
    accounts: [...text.matchAll(ACCOUNT)].map(([, id, flag]) => ({ id, eraseMessages: +flag })),
    sessions: [...text.matchAll(SESSION)].map(([, id]) => ({ id })),
  };
}

/**
 * @param {string} file
 * @param {Deletions} deletions
 */
export async function appendDeletions(file, { accounts, sessions }) {
  const lines = [
    ...accounts.map(({ id, eraseMessages }) => `account ${id} ${eraseMessages}`),
    ...sessions.map(({ id }) => `session ${id}`),
  ];
  if (lines.length === 0) return;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  // The first line end closes any line that was cut short.
  await appendFile(file, `\n${lines.join('\n')}\n`, { mode: 0o600, flush: true });
}
