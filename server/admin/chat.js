import { uuid } from '#core/fields.js';
import { staffAction } from './staff.js';

/** @import { Command } from 'commander' */

/** @param {Command} admin */
function reportsCommands(admin) {
  admin
    .command('reports')
    .description('see the chat messages that wait for review')
    .command('list')
    .description('list reported and hidden messages, oldest first; settle each with "messages"')
    .action(
      staffAction(async (staff) => {
        const queue = await staff.services.chat.moderation.queue();
        staff.list(
          queue.map((message) => ({
            messageId: message.id,
            room: message.title ?? '(direct)',
            sentAt: message.sentAt,
            sender: message.displayName,
            senderId: message.senderId,
            hidden: message.state !== 'visible',
            hiddenBy: message.hiddenBy,
            reports: message.reasons.length,
            reasons: [...new Set(message.reasons)],
            body: message.body,
          })),
        );
      }),
    );
}

/**
 * @param {'visible' | 'removed'} state
 * @param {string} sentence
 */
const review = (state, sentence) =>
  staffAction(async (staff, /** @type {string} */ id) => {
    const messageId = uuid.safeParse(id.trim()).data;
    if (!messageId) throw new Error(`"${id}" is not a message id. "reports list" shows them.`);
    await staff.services.chat.moderation.review(messageId, state);
    await staff.record({ targetId: messageId });
    staff.report(sentence, { messageId, hidden: state !== 'visible' });
  });

/** @param {Command} admin */
function messagesCommands(admin) {
  const messages = admin.command('messages').description('remove and restore chat messages');
  messages
    .command('remove')
    .description('hide a message from every member and close its reports')
    .argument('<id>', 'message id')
    .action(review('removed', 'The message is removed.'));
  messages
    .command('restore')
    .description('show a message and close its reports, which cannot hide it again')
    .argument('<id>', 'message id')
    .action(review('visible', 'The message is visible, and its reports are closed.'));
}

/** @param {Command} admin */
function roomsCommands(admin) {
  const rooms = admin.command('rooms').description('add and list community rooms');
  rooms
    .command('add')
    .description('add a community room')
    .argument('<title>', 'up to 60 characters')
    .option('--description <text>', 'one line shown under the title')
    .option('--supporters', 'list it first for supporters')
    .action(
      staffAction(
        /**
         * @param {import('./staff.js').Staff} staff
         * @param {string} title
         * @param {{ description?: string, supporters?: boolean }} options
         */
        async (staff, title, { description, supporters }) => {
          const audience = supporters ? 'supporter' : undefined;
          const room = await staff.services.chat.rooms.addCommunity({
            title,
            description,
            audience,
          });
          await staff.record({ targetId: room.id });
          staff.report(`The room "${room.title}" is open.`, room);
        },
      ),
    );
  rooms
    .command('list')
    .description('list the community rooms')
    .action(staffAction(async (staff) => staff.list(await staff.services.chat.rooms.community())));
}

/** @param {Command} admin */
export function chatCommands(admin) {
  reportsCommands(admin);
  messagesCommands(admin);
  roomsCommands(admin);
}
