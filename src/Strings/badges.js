import { plural } from './formats.js';

/** @import { Badge } from '#core/badges.js' */

const days = plural('day');
const years = plural('year');

/** @param {Badge} badge */
function name({ kind, unit, threshold }) {
  if (kind === 'engagement') return `${threshold}-day streak`;
  return unit === 'years' ? years(threshold) : days(threshold);
}

export const badges = {
  title: 'Badges',
  name,
  /** @param {Badge} badge */
  face: ({ unit, threshold }) => (unit === 'years' ? `${threshold}y` : String(threshold)),
  /** @param {Badge} badge */
  earnedLabel: (badge) => `${name(badge)}, earned`,
  /** @param {Badge} badge */
  lockedLabel: (badge) => `${name(badge)}, not yet earned`,
  /** @param {Badge} badge */
  next: (badge) => `Next badge: ${name(badge)}`,
  /** @param {number} count */
  toGo: (count) => (count <= 1 ? 'Less than a day to go' : `${days(count)} to go`),
  /** @param {Badge} badge */
  fresh: (badge) => `New badge: ${name(badge)}`,
  freshMessage: 'You did that. It is yours to keep.',
  milestones: 'Milestones',
  streaks: 'Check-in streaks',
  streaksHint: 'For days in a row with any log.',
  locked: 'Not yet',
  /** @param {number} count */
  count: (count) => (count === 0 ? 'Your first is on its way' : `${count} earned`),
};
