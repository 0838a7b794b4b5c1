import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

/**
 * A vendor on a loopback port. `respond({ method, path, headers, body })` gives
 * `[status, body, headers]`. A stand-in follows the vendor's documentation as it was read, so it
 * shows how the server handles each answer, and not that the vendor gives that answer.
 */
export async function startStandIn(respond) {
  const requests = [];
  const folder = mkdtempSync(join(tmpdir(), 'sobriety-vendor-'));
  let fault = null;
  let gate = null;

  const server = createServer(async (incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    const request = { method, path, headers, body: await text(incoming) };
    requests.push(request);
    const failure = fault && path.includes(fault.path) ? fault.answer : null;
    if (failure === 'hang up') return void incoming.socket.destroy();
    const [status, body, extra] = failure ?? (await respond(request));
    const held = gate;
    gate = null;
    await held?.();
    outgoing.writeHead(status, { 'content-type': 'application/json', ...extra });
    outgoing.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    /** Gives this answer, or `'hang up'`, on paths that hold `path`, until `recover()`. */
    fail: (answer, path = '') => void (fault = { answer, path }),
    recover: () => void (fault = null),
    /** Resolves once the next answer is worked out, with the function that lets it be sent. */
    holdNext: () => new Promise((arrived) => (gate = () => new Promise(arrived))),
    /** Writes a key as the vendor's console would download it, and gives its path. */
    keyFile(name, content) {
      writeFileSync(join(folder, name), content);
      return join(folder, name);
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
      rmSync(folder, { recursive: true });
    },
  };
}
