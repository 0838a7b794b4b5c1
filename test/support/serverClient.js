import { io } from 'socket.io-client';

const PATIENCE = 20_000;

/** Calls the API. Each call gives `{ status, headers, body }`; text and bytes are sent as they are. */
export function apiClient(url, token, sharedHeaders = {}) {
  const call = (method) => async (path, body, headers) => {
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...sharedHeaders,
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    const { status } = response;
    return { status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  };
  return {
    token,
    request: (method, ...rest) => call(method)(...rest),
    get: (path, headers) => call('GET')(path, undefined, headers),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
    /** Gives the answer's body. */
    sync: async (changes = [], cursor = null) =>
      (await call('POST')('/v1/sync', { cursor, changes })).body,
  };
}

/**
 * A connected Socket.IO client that never reconnects; a refusal rejects with the `connect_error`.
 * `ask(event, input)` gives the ack, `next(event)` the next such event, `heard(event)` all so far.
 */
export async function connectSocket(url, token) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const received = [];
  socket.onAny((event, payload) => received.push({ event, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', (error) => {
      socket.close();
      reject(error);
    });
  });
  return Object.assign(socket, {
    ask: (event, input) => socket.timeout(PATIENCE).emitWithAck(event, input),
    heard: (name) => received.filter(({ event }) => event === name).map(({ payload }) => payload),
    next: (event) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error(`No "${event}" came.`)), PATIENCE);
        socket.once(event, (payload) => {
          clearTimeout(timer);
          resolve(payload);
        });
      }),
  });
}

/** Waits until `check` gives something truthy, and gives that. */
export async function eventually(check) {
  for (const deadline = Date.now() + PATIENCE; Date.now() < deadline;) {
    const result = await check();
    if (result) return result;
    await new Promise((resolve) => setTimeout(resolve, 25));
  }
  throw new Error(`This never came true: ${check}`);
}
