/**
 * A browser has no keychain. Only this origin's own scripts can read these.
 * @type {typeof import('./secrets.js').secrets}
 */
export const secrets = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
