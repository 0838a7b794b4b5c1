import { ValidationError } from '#core/validation.js';
import { ApiError, toApiError } from '../errors.js';

/** @import { FastifyError, FastifyReply, FastifyRequest } from 'fastify' */

/**
 * Fastify's own refusals, in this API's words.
 * @param {FastifyError} error
 * @param {FastifyRequest} request
 */
function refusalOf(error, request) {
  const { statusCode = 500, message } = error;
  if (error instanceof ValidationError || error instanceof ApiError) return error;
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return new ApiError(413, 'too_large', `The body is too large. The limit is ${limit} bytes.`);
  }
  if (statusCode === 415) {
    return new ApiError(415, 'unsupported_type', 'This route does not take that Content-Type.');
  }
  return statusCode < 500 ? new ApiError(statusCode, 'malformed', message) : error;
}

/**
 * @param {FastifyError} thrown
 * @param {FastifyRequest} request
 * @param {FastifyReply} reply
 */
export function sendError(thrown, request, reply) {
  const error = toApiError(refusalOf(thrown, request), request.log);
  if (error.retryAfter) reply.header('retry-after', error.retryAfter);
  if (error.status === 401) reply.header('www-authenticate', 'Bearer');
  // Closing on a client that is still sending would reset the connection before it reads why.
  if (error.status === 413) reply.removeHeader('connection');
  reply.code(error.status).header('cache-control', 'no-store').send({ error });
}
