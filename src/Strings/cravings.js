import { formatCount, plural } from './formats.js';

const count = plural('craving');

/** @param {number | null} days */
const period = (days) => (days === null ? 'all time' : `last ${days} days`);

export const cravings = {
  title: 'Cravings',
  tabs: { log: 'Log', patterns: 'Patterns' },
  add: 'Log a craving',
  none: 'No cravings logged yet.',
  noneMessage: 'When one comes, note it here. Soon you will see what sets them off.',
  outcomes: { resisted: 'Resisted', used: 'Used' },
  /** @param {number} intensity */
  outOfTen: (intensity) => `Intensity ${intensity} of 10`,

  form: {
    editTitle: 'Edit craving',
    intensity: 'Intensity',
    mild: 'Mild',
    overwhelming: 'Overwhelming',
    trigger: 'Trigger',
    chooseTrigger: 'What set it off?',
    noTrigger: 'Choose a trigger. “Not sure” is fine.',
    otherTrigger: 'Something else…',
    ownTrigger: 'In your own words',
    triggers: [
      'Stress',
      'Boredom',
      'Loneliness',
      'Social event',
      'Argument',
      'Tiredness',
      'Hunger',
      'Pain',
      'Celebration',
      'Habit or routine',
      'Being around it',
      'Not sure',
    ],
    outcome: 'Outcome',
    location: 'Location (optional)',
    notes: 'Notes (optional)',
    save: 'Save craving',
    remove: 'Delete craving',
  },

  afterUse: {
    title: 'Thank you for being honest with yourself',
    message: 'Your counter has not changed. Whether to start a new count is up to you.',
    reset: 'Reset date',
    keep: 'Keep my date',
  },

  patterns: {
    few: 'Log a few more to see patterns.',
    /** @param {number | null} days */
    fewMessage: (days) =>
      `They appear with three cravings${days ? ` in the ${period(days)}` : ''}.`,
    range: 'Period',
    /** @param {number | null} days */
    rangeName: (days) => (days === null ? 'All' : `${days} days`),
    /** @param {string} name */
    lockedRange: (name) => `${name}, with Premium`,
    count,

    /** @param {number | null} days */
    intensity: (days) => `Intensity, ${period(days)}`,
    /**
     * @param {{ from: number, to: number }} trend
     */
    trend: ({ from, to }) =>
      `Intensity is ${to < from ? 'down' : 'up'} from ${from.toFixed(1)} to ${to.toFixed(1)}`,
    /**
     * @param {number} total
     * @param {number | null} days
     */
    trendBasis: (total, days) => `${count(total)}, ${period(days)}`,
    /** @param {number} total */
    noTrend: (total) => `${count(total)}, with no clear rise or fall`,
    /** @param {number} intensity */
    meanIntensity: (intensity) => `${Number(intensity.toFixed(1))} of 10`,

    hours: 'By hour of day',
    /**
     * @param {string} from
     * @param {string} to
     */
    hardestHours: (from, to) => `Hardest time: ${from} to ${to}`,
    noHardestHours: 'No time of day stands out so far.',

    weekdays: 'By day of the week',
    weekdayNames: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
    /** @param {string} weekday */
    hardestWeekday: (weekday) => `Hardest day: ${weekday}`,
    noHardestWeekday: 'No day stands out so far.',

    triggers: 'Top triggers',
    /** @param {string} trigger */
    mainTrigger: (trigger) => `Top trigger: ${trigger}`,

    /**
     * @param {number} resisted
     * @param {number} total
     */
    resisted: (resisted, total) => `You resisted ${formatCount(resisted)} of ${formatCount(total)}`,
    shareResisted: 'Share resisted',
    everyLogHelps: 'Every one you log, whatever happened, helps you plan for the next.',
  },
};
