import { hash } from 'node:crypto';

/**
 * What is stored in place of a token, a code or an address.
 * @param {string[]} parts
 */
export function hashOf(...parts) {
  return hash('sha256', JSON.stringify(parts), 'base64url');
}
