import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { hashOf } from '../../hash.js';
import { appendDeletions, readDeletionFile } from './deletionFile.js';

/** @import { Kysely } from 'kysely' */
/** @import { Context } from '../../context.js' */
/** @import { AccountTables } from '../accounts/index.js' */
/** @import { Erasure } from '../index.js' */
/** @import { Deletions } from './deletionFile.js' */

/**
 * `former_sessions` are those that a restore ended. Their devices keep everything until they sign
 * in again, so they must still hear if the account is deleted first.
 * @typedef {AccountTables & { deleted_accounts: Deletions['accounts'][number],
 *   former_sessions: { id: string, userId: string } }} Tables
 */

/** Published with the `Deletions` of one account. */
export const ACCOUNT_DELETED = 'operations.accountDeleted';

const FILE = 'deletions.log';

/** @param {string} userId */
export const deletionId = (userId) => hashOf('deleted account', userId);

/**
 * @param {Kysely<Tables>} db
 * @returns {Promise<Deletions>}
 */
export async function deletionsIn(db) {
  return {
    accounts: await db.selectFrom('deleted_accounts').selectAll().execute(),
    sessions: await db.selectFrom('deleted_sessions').selectAll().execute(),
  };
}

/**
 * @template {{ id: string }} Row
 * @param {Row[]} rows
 * @param {Row[]} known
 */
function without(rows, known) {
  const ids = new Set(known.map(({ id }) => id));
  return rows.filter(({ id }) => !ids.has(id));
}

/**
 * What stops a restore from reviving an account. It is kept in the database and, in case that is
 * lost, in a file on every node. The file is written after the commit, so it never names an
 * account whose deletion failed.
 */
export class DeletionRecord {
  #context;
  #file;

  /** @param {Context} context */
  constructor(context) {
    this.#context = context;
    this.#file = join(context.settings.DATA_DIR, FILE);
  }

  /**
   * @param {Kysely<Tables>} trx
   * @param {Erasure} erasure
   */
  async add(trx, { userId, eraseMessages }) {
    const account = { id: deletionId(userId), eraseMessages: Number(eraseMessages) };
    const former = trx.selectFrom('former_sessions').select('id').where('userId', '=', userId);
    const current = trx.selectFrom('sessions').select('id').where('userId', '=', userId);
    await trx
      .insertInto('deleted_accounts')
      .values(account)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .insertInto('deleted_sessions')
      .columns(['id'])
      .expression(former)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const sessions = await former.union(current).execute();
    await this.#context.events.publish(ACCOUNT_DELETED, { accounts: [account], sessions }, trx);
  }

  /** @returns {Promise<Deletions>} */
  async readFile() {
    return existsSync(this.#file) ? readDeletionFile(this.#file) : { accounts: [], sessions: [] };
  }

  /** @param {Deletions} deletions */
  append(deletions) {
    return appendDeletions(this.#file, deletions);
  }

  /** Adds to the file what this node did not hear of. A failure leaves it for the next time. */
  async catchUp() {
    try {
      const [all, written] = await Promise.all([deletionsIn(this.#context.db), this.readFile()]);
      await this.append({
        accounts: without(all.accounts, written.accounts),
        sessions: without(all.sessions, written.sessions),
      });
    } catch (err) {
      this.#context.log.error({ err }, 'deletions.log in DATA_DIR could not be brought up to date');
    }
  }
}
