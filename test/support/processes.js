import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { openContext } from '../../server/context.js';
import { readSettings } from '../../server/settings.js';

/** Makes a room and signs people in, and leaves no connection to the database behind. */
export async function seedRoom(env, people) {
  const { services, close } = await openContext(readSettings(env));
  const { id: roomId } = await services.chat.rooms.addCommunity({ title: randomUUID() });
  const sessions = [];
  while (sessions.length < people) {
    const { id } = await services.accounts.findOrCreate(`${randomUUID()}@example.com`);
    await services.accounts.update(id, { acceptsRoomRules: true });
    sessions.push(await services.accounts.sessions.start(id));
  }
  await close();
  return { roomId, sessions };
}

/** Stands for a load balancer: it passes each connection to the server that `choose` gives. */
export async function startBalancer(choose) {
  const sockets = new Set();
  const server = createServer((client) => {
    const node = connect(Number(new URL(choose().url).port), '127.0.0.1');
    for (const [from, to] of [
      [client, node],
      [node, client],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
