import DataLoader from 'dataloader';
import { detectCrisis } from '#core/crisis/detectCrisis.js';
import { groupCommit } from '../../db/groupCommit.js';
import { Blocks } from './Blocks.js';
import { closuresOf } from './closures.js';
import { Feed } from './Feed.js';
import { professionalNames, toMessage } from './messageView.js';
import { Moderation } from './Moderation.js';
import { Rooms } from './Rooms.js';
import { storeGroup } from './storeGroup.js';

/** @import { Message, NewMessage } from '#core/chat.js' */
/** @import { Context } from '../../context.js' */
/** @import { Post } from './storeGroup.js' */

const UNIQUE_VIOLATION = '23505';

export class Chat {
  #context;
  #store = groupCommit((/** @type {Post[]} */ posts) => this.#commit(posts));
  /** @type {DataLoader<string, string | undefined>} */
  #professionalName = new DataLoader(
    async (ids) => {
      const names = await professionalNames(this.#context, ids);
      return ids.map((id) => names.get(id));
    },
    { cache: false },
  );

  /** @param {Context} context */
  constructor(context) {
    this.#context = context;
    this.rooms = new Rooms(context);
    this.blocks = new Blocks(context);
    this.moderation = new Moderation(context);
    this.feed = new Feed(context);
  }

  /**
   * Stores a message, or finds the one that this sender already sent with its `clientId`.
   * @param {string} senderId
   * @param {NewMessage} message
   * @returns {Promise<Message>}
   */
  async send(senderId, message) {
    const [room, professionalName] = await Promise.all([
      this.rooms.enter(message.roomId, senderId),
      this.#professionalName.load(senderId),
    ]);
    const isDirect = room.type === 'direct';
    const [closed = null] = await closuresOf(this.#context, isDirect ? [room] : [], senderId);
    const crisisWording = senderId === room.memberId && detectCrisis(message.body) !== null;
    const post = { ...message, senderId, professionalName, closed, crisisWording };

    // A room's lock settles repeats within it. One sent at once to two rooms on two nodes collides.
    const outcome = await this.#store(post).catch((error) =>
      error.code === UNIQUE_VIOLATION ? this.#store(post) : Promise.reject(error),
    );
    if ('refusal' in outcome) throw outcome.refusal;
    const recipientId = senderId === room.memberId ? room.therapistId : room.memberId;
    if (recipientId && outcome.isNew) {
      this.#context.services.notifications.alertMessage({ roomId: room.id, userId: recipientId });
    }
    return outcome.message;
  }

  /** @param {string} userId */
  async hasWritten(userId) {
    const message = await this.#context.db
      .selectFrom('messages')
      .select('id')
      .where('senderId', '=', userId)
      .limit(1)
      .executeTakeFirst();
    return message !== undefined;
  }

  /** @param {Post[]} posts */
  async #commit(posts) {
    const context = this.#context;
    const stored = await context.db.transaction().execute((trx) => storeGroup(context, trx, posts));
    const outcomes = stored.map((outcome, index) =>
      'refusal' in outcome
        ? outcome
        : { message: toMessage(outcome.row, posts[index].professionalName), isNew: outcome.isNew },
    );
    this.feed.publish(
      outcomes.flatMap((each) => ('isNew' in each && each.isNew ? each.message : [])),
    );
    return outcomes;
  }
}
