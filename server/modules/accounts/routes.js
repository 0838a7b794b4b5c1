import { z } from 'zod';
import { codeAnswer, codeRequest, userPatch } from '#core/account.js';
import { clientOf } from '../../http/clientOf.js';
import { done } from '../../http/shapes.js';
import { me, signedIn } from './schemas.js';

const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.+)$/;
const signOut = z.object({ everywhere: z.boolean().default(false) });

/** @type {import('../index.js').Module['routes']} */
export const routes = (app, { services: { accounts } }) => {
  app.post(
    '/v1/auth/code',
    {
      config: { public: true },
      schema: { summary: 'Send a sign-in code', body: codeRequest, response: done },
    },
    async (request) => {
      const isProxied = Object.keys(request.headers).some((name) => PROXY_HEADER.test(name));
      await accounts.codes.send(request.body.email, { client: clientOf(request), isProxied });
      return {};
    },
  );

  app.post(
    '/v1/auth/verify',
    {
      config: { public: true },
      schema: { summary: 'Sign in with a code', body: codeAnswer, response: { 200: signedIn } },
    },
    (request) => accounts.signInWithCode(request.body, clientOf(request)),
  );

  app.post(
    '/v1/auth/sign-out',
    { schema: { summary: 'Sign out here or everywhere', body: signOut, response: done } },
    async ({ body, session, user }) => {
      await (body.everywhere
        ? accounts.sessions.endAll(user.id)
        : accounts.sessions.end(session.id));
      return {};
    },
  );

  app.get(
    '/v1/me',
    { schema: { summary: 'Read your account', response: { 200: me } } },
    ({ user }) => ({ user }),
  );

  app.patch(
    '/v1/me',
    { schema: { summary: 'Change your account', body: userPatch, response: { 200: me } } },
    async ({ user, body }) => ({ user: await accounts.update(user.id, body) }),
  );
};
