import { newMessage, roomChoice } from '#core/chat.js';
import { ROOM_ADDED } from './Rooms.js';

/** @type {import('../index.js').Module['sockets']} */
export const sockets = (realtime, { services: { chat }, events }) => {
  realtime.on('join', roomChoice, async ({ roomId }, socket) => {
    await chat.feed.subscribe(socket, await chat.rooms.enter(roomId, socket.data.userId));
  });

  realtime.on('message', newMessage, async (message, socket) => ({
    message: await chat.send(socket.data.userId, message),
  }));

  events.on(ROOM_ADDED, () => realtime.io.local.emit('roomsChanged', {}));
};
