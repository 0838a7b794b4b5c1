import { pino } from 'pino';

/**
 * An error's message can quote what a person typed, so only its kind and its place are kept.
 * @param {Error & { code?: unknown }} error
 */
function describeError({ name, code, stack = '', message }) {
  const frames = stack.replace(message, '').match(/(?<=^ +at ).+/gm);
  return { name, code, frames };
}

/**
 * Log errors as `log.error({ err }, 'fixed words')`.
 * @param {string} level
 * @param {import('pino').DestinationStream} [destination]
 */
export function createLog(level, destination = process.stderr) {
  return pino(
    {
      level,
      base: undefined,
      serializers: { err: describeError, req: ({ method }) => ({ method }) },
      hooks: {
        // Left alone, pino and Fastify would use the error's own message as the line's.
        logMethod([details, words], write) {
          const err = details instanceof Error ? details : Object(details).err;
          if (err && (!words || words === err.message)) write.call(this, { err }, 'error');
          else write.call(this, details, words);
        },
      },
    },
    destination,
  );
}
