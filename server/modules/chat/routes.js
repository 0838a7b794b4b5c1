import { z } from 'zod';
import { newReport, pageShape, roomShape } from '#core/chat.js';
import { uuid } from '#core/fields.js';
import { byId, done } from '../../http/shapes.js';
import { readPage } from './history.js';
import { listRooms } from './roomList.js';

const counter = z.coerce.number().int().min(0);
const place = z.object({ before: counter, after: counter, revision: counter }).partial();
const blocked = { 200: z.object({ people: z.array(z.object({ id: uuid, name: z.string() })) }) };

/** @type {import('../index.js').Module['routes']} */
export const routes = (app, context) => {
  const { rooms, blocks, moderation, feed } = context.services.chat;
  app.addHook('onClose', feed.start(app.realtime.io));

  app.get(
    '/v1/rooms',
    {
      schema: {
        summary: 'List the community rooms and your conversations',
        response: { 200: z.object({ rooms: z.array(roomShape) }) },
      },
    },
    async ({ user }) => ({ rooms: await listRooms(context, user) }),
  );

  app.post(
    '/v1/rooms',
    {
      schema: {
        summary: 'Start a conversation with a therapist, or find the one you have',
        body: z.object({ therapistId: uuid }),
        response: { 200: z.object({ id: uuid }) },
      },
    },
    async ({ user, body }) => ({ id: await rooms.startDirect(user.id, body.therapistId) }),
  );

  app.get(
    '/v1/rooms/:id/messages',
    {
      schema: {
        summary: 'Read the newest page, an older one, or what has happened since one',
        params: byId,
        querystring: place,
        response: { 200: pageShape },
      },
    },
    async ({ user, params, query }) =>
      readPage(context, await rooms.enter(params.id, user.id), user.id, query),
  );

  app.post(
    '/v1/rooms/:id/read',
    {
      schema: {
        summary: 'Mark a room as read up to a message',
        params: byId,
        body: z.object({ seq: z.int().min(0) }),
        response: done,
      },
    },
    ({ user, params, body }) => rooms.markRead(params.id, user.id, body.seq).then(() => ({})),
  );

  app.post(
    '/v1/messages/:id/reports',
    { schema: { summary: 'Report a message', params: byId, body: newReport, response: done } },
    ({ user, params, body }) => moderation.report(params.id, user.id, body.reason).then(() => ({})),
  );

  app.post(
    '/v1/messages/:id/hide',
    {
      schema: { summary: 'Hide a message, as a verified therapist', params: byId, response: done },
    },
    ({ user, params }) => moderation.hide(params.id, user.id).then(() => ({})),
  );

  app.get(
    '/v1/blocks',
    { schema: { summary: 'List the people you have blocked', response: blocked } },
    async ({ user }) => ({ people: await blocks.list(user.id) }),
  );

  app.put(
    '/v1/blocks/:id',
    { schema: { summary: 'Block a person', params: byId, response: done } },
    ({ user, params }) => blocks.add(user.id, params.id).then(() => ({})),
  );

  app.delete(
    '/v1/blocks/:id',
    { schema: { summary: 'Unblock a person', params: byId, response: done } },
    ({ user, params }) => blocks.remove(user.id, params.id).then(() => ({})),
  );
};
