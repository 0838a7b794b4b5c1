/** @type {typeof import('./network.js').onConnect} */
export function onConnect(listener) {
  addEventListener('online', listener);
  return () => removeEventListener('online', listener);
}
