import { lessonMarkdown } from '#core/lessonMarkdown.js';
import { readingMinutes } from '#core/lessons.js';
import { messages } from '#core/messages.js';
import { ValidationError } from '#core/validation.js';
import { pictureUrl } from './addresses.js';
import { pictureFault, readPicture } from './pictures.js';

/** @import { EncodedPicture } from './pictures.js' */

const MOST_PICTURES = 20;
const LONGEST_PATH = 500;
const BEFORE_A_DESTINATION = /\][(:]\s*/g;
const UNREAD_PICTURE = /!\[[^[\]]*\]\(([^()]*)/;

/**
 * The file's path as its author meant it. Markdown would read a Windows backslash as an escape.
 * @param {string} written
 */
function pathOf(written) {
  return lessonMarkdown.utils.lib.mdurl.decode(written.replace(/^<|>$/g, '')).replaceAll('\\', '/');
}

/**
 * Where each of the sources is written. The parser finds pictures but keeps no positions.
 * @param {string} body
 * @param {Set<unknown>} sources
 */
function findPaths(body, sources) {
  return [...body.matchAll(BEFORE_A_DESTINATION)].flatMap((match) => {
    const start = match.index + match[0].length;
    const limit = Math.min(body.length, start + LONGEST_PATH);
    const { ok, pos: end, str } = lessonMarkdown.helpers.parseLinkDestination(body, start, limit);
    if (!ok || !sources.has(lessonMarkdown.normalizeLink(str))) return [];
    return [{ start, end, name: pathOf(body.slice(start, end)) }];
  });
}

/** @param {string} body */
function outline(body) {
  const blocks = lessonMarkdown.parse(body, {}).filter(({ type }) => type === 'inline');
  const spans = blocks.flatMap(({ children }) => children ?? []);
  return {
    images: spans.filter(({ type }) => type === 'image'),
    texts: spans.filter(({ type }) => type === 'text').map(({ content }) => content),
    opensWithPicture: spans[0]?.type === 'image',
  };
}

/** @param {ReturnType<typeof outline>} outline */
function check({ images, texts }) {
  if (!texts.some((text) => text.trim())) throw new ValidationError({ text: messages.required });
  if (images.length > MOST_PICTURES) {
    throw new ValidationError({ pictures: messages.tooMany(MOST_PICTURES) });
  }
  const unread = texts.map((text) => UNREAD_PICTURE.exec(text)).find(Boolean);
  if (unread) {
    throw pictureFault(
      unread[1],
      "Give its path from the lesson's folder, in <> if it has spaces.",
    );
  }
  const undescribed = images.find(({ content }) => !content.trim());
  if (undescribed) {
    const name = pathOf(String(undescribed.attrGet('src')));
    throw pictureFault(name, 'Describe it between the square brackets, for screen readers.');
  }
}

/**
 * Reads the pictures that a lesson's Markdown names, and points the Markdown at our copies.
 * @param {string} body
 * @param {{ id: string, folder: string }} lesson
 * @throws {ValidationError}
 */
export async function readBody(body, { id, folder }) {
  const parts = outline(body);
  check(parts);

  /** @type {Map<string, EncodedPicture>} */
  const byName = new Map();
  const sources = new Set(parts.images.map((image) => image.attrGet('src')));
  let bodyMarkdown = '';
  let copied = 0;
  for (const { start, end, name } of findPaths(body, sources)) {
    const picture = byName.get(name) ?? (await readPicture(folder, name));
    byName.set(name, picture);
    bodyMarkdown += body.slice(copied, start) + pictureUrl(id, picture.hash);
    copied = end;
  }
  bodyMarkdown += body.slice(copied);

  const byUrl = new Map([...byName.values()].map((each) => [pictureUrl(id, each.hash), each]));
  const shown = outline(bodyMarkdown).images.map((image) => {
    const picture = byUrl.get(String(image.attrGet('src')));
    if (!picture)
      throw pictureFault(`"${image.content}"`, "Give its path from the lesson's folder.");
    return picture;
  });
  return {
    bodyMarkdown,
    pictures: [...new Set(shown)],
    coverHash: parts.opensWithPicture ? shown[0].hash : null,
    readingMinutes: readingMinutes(parts.texts.join(' ')),
  };
}
