/**
 * The browser app is served by the server it talks to.
 * @type {typeof import('./serverUrl.js').serverUrl}
 */
export const serverUrl = location.origin;
