import { z } from 'zod';

/** @import { Kysely } from 'kysely' */
/** @import { Emotion } from '#core/emotions.js' */

/** @typedef {{ emotions: Emotion & { position: number } }} Tables */

const emotionList = z.object({
  emotions: z.array(
    z.object({ id: z.string(), family: z.string(), label: z.string(), color: z.string() }),
  ),
});

/** @param {Kysely<Tables>} db */
function listEmotions(db) {
  return db
    .selectFrom('emotions')
    .select(['id', 'family', 'label', 'color'])
    .orderBy('position')
    .execute();
}

/** @type {import('../index.js').Module['routes']} */
export const routes = (app, { db }) => {
  app.get(
    '/v1/emotions',
    { schema: { summary: 'List the emotions on the wheel', response: { 200: emotionList } } },
    async () => ({ emotions: await listEmotions(db) }),
  );
};
