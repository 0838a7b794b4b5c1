import { mkdtempSync, rmSync } from 'node:fs';

const INTERRUPTIONS = /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']);

/**
 * Works in a private folder. It holds everyone's data, so it goes even if the command is stopped.
 * @template Result
 * @param {string} prefix
 * @param {(folder: string) => Promise<Result>} work
 */
export async function inScratchFolder(prefix, work) {
  const folder = mkdtempSync(prefix);
  function remove() {
    for (const signal of INTERRUPTIONS) process.off(signal, interrupt);
    rmSync(folder, { recursive: true, force: true });
  }
  /** @param {NodeJS.Signals} signal */
  function interrupt(signal) {
    remove();
    process.kill(process.pid, signal);
  }
  for (const signal of INTERRUPTIONS) process.on(signal, interrupt);
  try {
    return await work(folder);
  } finally {
    remove();
  }
}
