/** @import * as Phone from './cover.js' */

/** @type {typeof Phone.presence} */
export const presence = () => (document.visibilityState === 'hidden' ? 'away' : 'front');

/** @type {typeof Phone.onPresence} */
export function onPresence(listener) {
  const report = () => listener(presence());
  document.addEventListener('visibilitychange', report);
  return () => document.removeEventListener('visibilitychange', report);
}

/**
 * The page behind the lock is inert, which is all that it takes.
 * @type {typeof Phone.holdInput}
 */
export const holdInput = () => () => {};
