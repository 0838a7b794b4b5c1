import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/**
 * The file itself, or every file under the folder, in a fixed order. None if nothing is there.
 * @param {string} path
 * @returns {string[]}
 */
export function filesAt(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [path] : [];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesAt(join(path, name)));
}
