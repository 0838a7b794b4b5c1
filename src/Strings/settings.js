import { plural } from './formats.js';

const things = plural('thing');

export const settings = {
  title: 'Settings',
  profile: 'Profile',
  name: { title: 'Name and role' },
  counter: { title: 'Counter', row: 'Label, daily cost and currency' },
  startDate: 'Start date and past runs',
  helpRegion: 'Help region',
  helpRegionDetail: 'Which country’s help lines you see',
  account: 'Account',
  accountSettings: 'Account settings',
  signOut: 'Sign out',
  signOutEverywhere: 'Sign out everywhere',
  signOutTitle: 'Sign out?',
  signOutEverywhereTitle: 'Sign out on every device?',
  signOutMessage: 'Your data is removed from this device, and comes back when you sign in.',
  /** @param {number} count */
  unsentWarning: (count) =>
    `${things(count)} on this device, such as drafts or new logs, ${count === 1 ? 'has' : 'have'} not been sent. Signing out now erases ${count === 1 ? 'it' : 'them'} for good.`,
  signOutAnyway: 'Erase and sign out',
};
