import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = mkdtempSync(path.join(tmpdir(), 'sobriety-lessons-'));
process.once('exit', () => rmSync(root, { recursive: true, force: true }));

export const drawing = (fill, extra = '') =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="40" height="10"><rect width="40" height="10" fill="${fill}"/>${extra}</svg>`;

/** The text of a lesson file. A field set to undefined is left out. */
export function lessonFile(fields = {}, body = 'Put one foot in front of the other.') {
  const lines = Object.entries({ title: 'A walk', audience: 'all', topic: 'Habits', ...fields })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}`);
  return ['---', ...lines, '---', '', body, ''].join('\n');
}

/** A new folder holding these files, by their paths inside it. */
export function lessonFolder(files) {
  const folder = mkdtempSync(path.join(root, 'folder-'));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }
  return folder;
}
