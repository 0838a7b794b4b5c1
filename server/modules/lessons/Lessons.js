import { ApiError, notFound } from '../../errors.js';
import { pictureUrl } from './addresses.js';
import { Publisher } from './Publisher.js';
import * as queries from './queries.js';

/** @import { Lesson, LessonSummary, Picture } from '#core/lessons.js' */
/** @import { Context } from '../../context.js' */
/** @import { ListedRow } from './queries.js' */

/** @type {<Row extends ListedRow>(row: Row) => row is Row & { publishedAt: string }} */
const isPublished = (row) => row.publishedAt !== null;

/**
 * @param {ListedRow} row
 * @returns {Picture[]}
 */
function picturesOf({ id, pictures }) {
  /** @type {{ hash: string, width: number, height: number }[]} */
  const stored = JSON.parse(pictures);
  return stored.map(({ hash, ...size }) => ({ url: pictureUrl(id, hash), ...size }));
}

/**
 * @param {ListedRow & { publishedAt: string }} row
 * @param {boolean} locked
 * @returns {LessonSummary}
 */
function summaryOf(row, locked) {
  const { id, title, summary, audience, topic, readingMinutes, publishedAt, updatedAt } = row;
  const coverUrl = row.coverHash && pictureUrl(id, row.coverHash);
  const urls = picturesOf(row).map(({ url }) => url);
  return {
    id,
    title,
    summary,
    audience,
    topic,
    premium: row.premium === 1,
    locked,
    readingMinutes,
    coverUrl,
    imageUrls: locked ? urls.filter((url) => url === coverUrl) : urls,
    publishedAt,
    updatedAt,
  };
}

/** Lessons as one account may see them. */
export class Lessons {
  #context;

  /** @param {Context} context */
  constructor(context) {
    this.#context = context;
    this.publisher = new Publisher(context);
  }

  /** @param {string} userId */
  async list(userId) {
    const { db, services } = this.#context;
    const rows = await queries.listLessons(db);
    const hasPremium = await services.premium.isPremium(userId);
    return rows.filter(isPublished).map((row) => summaryOf(row, row.premium === 1 && !hasPremium));
  }

  /**
   * @param {string} userId
   * @param {string} id
   * @returns {Promise<Lesson>}
   */
  async read(userId, id) {
    const row = await queries.findLesson(this.#context.db, id);
    if (!row || !isPublished(row)) throw notFound('lesson');
    if (row.premium) await this.#requirePremium(userId);
    return { ...summaryOf(row, false), bodyMarkdown: row.bodyMarkdown, pictures: picturesOf(row) };
  }

  /**
   * A cover is on the lesson's card, so everyone may see it.
   * @param {string} userId
   * @param {{ id: string, hash: string }} address
   */
  async picture(userId, { id, hash }) {
    const picture = await queries.findPublishedPicture(this.#context.db, id, hash);
    if (!picture) throw notFound('picture');
    if (picture.premium && hash !== picture.coverHash) await this.#requirePremium(userId);
    return picture.data;
  }

  /** @param {string} userId */
  async #requirePremium(userId) {
    if (await this.#context.services.premium.isPremium(userId)) return;
    throw new ApiError(403, 'premium_required', 'This lesson is part of Premium.');
  }
}
