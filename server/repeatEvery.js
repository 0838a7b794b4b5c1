import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs `work` again and again on this node, with a pause before each turn.
 * @param {number} pause In milliseconds.
 * @param {() => Promise<unknown>} work It must not reject.
 * @returns {() => Promise<void>} Stops it, and waits for a turn under way.
 */
export function repeatEvery(pause, work) {
  const stopper = new AbortController();
  const { signal } = stopper;
  const turns = (async () => {
    while (await sleep(pause, true, { signal }).catch(() => false)) await work();
  })();
  return () => {
    stopper.abort();
    return turns;
  };
}
