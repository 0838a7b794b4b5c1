import { STANDING_CHANGED } from './Therapists.js';

/** @import { Module } from '../index.js' */

export { routes } from './routes.js';
export { STANDING_CHANGED, Therapists as Service } from './Therapists.js';

/** @typedef {import('./Therapists.js').Standing} Standing */

/**
 * Anyone may be looking at the list, so everyone hears, and nobody is told whom it concerns.
 * @type {Module['sockets']}
 */
export const sockets = (realtime, { events }) => {
  events.on(STANDING_CHANGED, () => realtime.io.local.emit('therapistsChanged', {}));
};

/** @type {Module['exportData']} */
export const exportData = async (userId, { services: { therapists } }) => {
  const profile = await therapists.profileOf(userId);
  const photo = await therapists.photoOf(userId, userId);
  return {
    therapistProfile: profile && {
      ...profile,
      photoUrl: photo && `data:image/jpeg;base64,${photo.toString('base64')}`,
    },
  };
};
