import { derivedId } from '#core/records/ids.js';

/**
 * One spelling for a slug, however its file was named or a command was typed.
 * @param {string} name
 */
export function slugOf(name) {
  const words = name
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.join('-') ?? '';
}

/**
 * The same on every server and after every update, so readers keep their progress.
 * @param {string} slug
 */
export const lessonIdOf = (slug) => derivedId('lesson', slug);

/** @type {(lessonId: string, hash: string) => string} */
export const pictureUrl = (lessonId, hash) => `/v1/lessons/${lessonId}/pictures/${hash}`;
