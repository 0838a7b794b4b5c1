import { device } from './device.js';
import { lifecycle } from './lifecycle.js';
import { secrets } from './secrets';
import { serverUrl } from './serverUrl';
import { storage } from './storage.js';
import { windows } from './windows';

/** What the services need from a device. */
export const platform = {
  device,
  lifecycle,
  secrets,
  serverUrl,
  storage,
  windows,
  wallClock: () => Date.now(),
  /** @type {(url: string, init: RequestInit) => Promise<Response>} */
  fetch: (url, init) => fetch(url, init),
};

/** @typedef {typeof platform} Platform */
