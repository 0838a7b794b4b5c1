import { subscribe } from 'node:diagnostics_channel';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before } from 'node:test';
import { startFcm } from '../vendors/fcm.js';
import { startRevenueCat } from '../vendors/revenueCat.js';
import { startApple, startGoogle } from '../vendors/signIn.js';

const routesByApp = new WeakMap();

// Fastify announces each instance before it has a route, so none can be added unseen.
subscribe('fastify.initialization', ({ fastify }) => {
  const routes = new Map();
  routesByApp.set(fastify, routes);
  fastify.addHook('onRoute', (route) => {
    for (const method of [route.method].flat()) routes.set(`${method} ${route.url}`, route);
  });
});

/**
 * A server with every vendor on and a browser build, so that all it can answer is there. Call it in
 * `onEachDatabase`; the result is filled in before the first test. `routes` maps `GET /v1/me` and
 * the like to Fastify's options, and `events` lists `socket join` and the like.
 */
export function wholeServer(startServer) {
  const whole = {};
  const webRoot = mkdtempSync(join(tmpdir(), 'sobriety-web-'));
  writeFileSync(join(webRoot, 'index.html'), '<title>Sample page</title>');

  before(async () => {
    const [apple, google, store, push] = await Promise.all([
      startApple(),
      startGoogle(),
      startRevenueCat(),
      startFcm(),
    ]);
    whole.vendors = { apple, google, store, push };
    const settings = { ...apple.settings, ...google.settings, ...store.settings, ...push.settings };
    whole.server = await startServer({ settings, webRoot });
    whole.routes = routesByApp.get(whole.server.app);
    whole.events = whole.server.app.realtime.eventNames.map((name) => `socket ${name}`);
  });
  after(async () => {
    await Promise.all(Object.values(whole.vendors).map((vendor) => vendor.stop()));
    rmSync(webRoot, { recursive: true });
  });
  return whole;
}

/** Every caller here shares one address, and a spent limit would answer before the code under test. */
export const forgetLimits = (server) => server.db.deleteFrom('rate_limits').execute();

/** `params` fill a route's `:id`s. */
export function pathOf(route, { params = {}, query = {} }, encode = encodeURIComponent) {
  const path = route.split(' ')[1].replace(/:(\w+)|\*/g, (_, name = '*') => encode(params[name]));
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${encode(name)}=${encode(value)}`),
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
