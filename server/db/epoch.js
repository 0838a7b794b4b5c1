import { randomBytes } from 'node:crypto';

/** @import { Kysely } from 'kysely' */

/** @typedef {{ epoch: { id: string } }} Tables */

/**
 * The epoch names one unbroken history of the database. Tokens and cursors carry it, so those from
 * before a restore are recognised.
 * @param {Kysely<Tables>} db
 */
export async function currentEpoch(db) {
  const { id } = await db.selectFrom('epoch').select('id').executeTakeFirstOrThrow();
  return id;
}

/** @param {Kysely<Tables>} trx */
export async function startEpoch(trx) {
  await trx.deleteFrom('epoch').execute();
  await trx
    .insertInto('epoch')
    .values({ id: randomBytes(6).toString('hex') })
    .execute();
}
