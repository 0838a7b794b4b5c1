import { z } from 'zod';
import { badgeById } from '../badges.js';
import * as field from '../fields.js';
import { messages } from '../messages.js';
import { distinctNames } from '../text.js';

/** Longest texts, in characters, and longest lists. */
export const LIMITS = {
  label: 40,
  reasons: 2000,
  contactName: 60,
  trigger: 60,
  location: 100,
  note: 2000,
  title: 80,
  body: 10_000,
  tag: 40,
  tags: 20,
};

export const SUBSTANCE_KINDS = /** @type {const} */ ([
  'alcohol',
  'sedatives',
  'opioids',
  'stimulants',
  'cannabis',
  'nicotine',
  'behaviour',
  'other',
]);

/** Profile fields that merge as one. A start date means nothing without its timezone. */
export const PROFILE_PARTS = /** @type {const} */ ({
  label: ['label'],
  start: ['startAt', 'timezone'],
  dailyCost: ['dailyCost'],
  currency: ['currency'],
  reminderTime: ['reminderTime'],
  substanceKinds: ['substanceKinds'],
  reasons: ['reasons'],
  contact: ['contactName', 'contactPhone'],
});

/**
 * @template {z.ZodRawShape} Shape
 * @param {Shape} shape
 */
function record(shape) {
  return z.object({
    id: field.uuid,
    userId: z.string(),
    updatedAt: field.instant,
    deletedAt: field.optional(field.instant),
    ...shape,
  });
}

/** What is left of a deleted record. */
export const tombstone = record({}).extend({ deletedAt: field.instant });

export const profile = record({
  label: field.line(LIMITS.label),
  startAt: field.instant,
  timezone: field.timezone,
  dailyCost: field.optional(field.amount),
  currency: field.currency.default('USD'),
  reminderTime: field.optional(field.clockTime),
  substanceKinds: field.list(field.oneOf(SUBSTANCE_KINDS), SUBSTANCE_KINDS.length),
  reasons: field.optionalProse(LIMITS.reasons),
  contactName: field.optionalLine(LIMITS.contactName),
  contactPhone: field.phoneNumber,
  stamps: field.optional(
    z.object(Object.fromEntries(Object.keys(PROFILE_PARTS).map((part) => [part, field.instant]))),
  ),
});

const relapse = record({
  previousStartAt: field.instant,
  newStartAt: field.instant,
  endedAt: field.optional(field.instant),
  timezone: field.timezone,
  note: field.optionalProse(LIMITS.note),
}).check(({ value, issues }) => {
  /** @type {(name: string, message: string) => void} */
  const refuse = (name, message) =>
    void issues.push({ code: 'custom', input: value, path: [name], message });
  const { previousStartAt, newStartAt, endedAt } = value;
  if (newStartAt < previousStartAt) refuse('newStartAt', messages.beforeRunStarted);
  else if (endedAt && endedAt < previousStartAt) refuse('endedAt', messages.beforeRunStarted);
  else if (endedAt && endedAt > newStartAt) refuse('endedAt', messages.afterNewStart);
});

const badge = record({
  badgeId: z.string().refine((id) => badgeById(id) !== undefined, messages.notABadge),
  earnedAt: field.instant,
});

const craving = record({
  occurredAt: field.instant,
  timezone: field.timezone,
  intensity: field.scale(1, 10),
  trigger: field.line(LIMITS.trigger),
  location: field.optionalLine(LIMITS.location),
  notes: field.optionalProse(LIMITS.note),
  outcome: field.oneOf(/** @type {const} */ (['resisted', 'used'])),
});

const mood = record({
  loggedAt: field.instant,
  timezone: field.timezone,
  emotionId: field.line(60),
  intensity: field.scale(1, 5),
  why: field.optionalProse(LIMITS.note),
});

const journal = record({
  createdAt: field.instant,
  timezone: field.timezone,
  title: field.optionalLine(LIMITS.title),
  body: field.prose(LIMITS.body),
  tags: field.list(field.line(LIMITS.tag), LIMITS.tags).transform(distinctNames),
  milestone: z.boolean().default(false),
  conflictOf: field.optional(field.uuid),
});

const lessonProgress = record({
  lessonId: field.uuid,
  completedAt: field.instant,
  timezone: field.timezone,
});

/**
 * @typedef {object} Declaration
 * @property {z.ZodObject} schema
 * @property {string} plural Its CRUD path under /v1, and in camel case its key in an export.
 * @property {string} timeField The instant that lists are ordered by.
 * @property {boolean} [isLog] Checks its day in. Logs load after the first screen.
 * @property {string} [naturalKey] The field its id is made from, so two devices make one record.
 * @property {string} [startField] A start of sobriety, which may not lie in the future.
 */

/**
 * Every synced type. Validation, local storage, sync, CRUD routes and the export follow from this.
 * @satisfies {Record<string, Declaration>}
 */
const declarations = {
  profile: {
    schema: profile,
    plural: 'profiles',
    timeField: 'startAt',
    naturalKey: 'userId',
    startField: 'startAt',
  },
  relapse: {
    schema: relapse,
    plural: 'relapses',
    timeField: 'newStartAt',
    startField: 'newStartAt',
  },
  badge: { schema: badge, plural: 'badges', timeField: 'earnedAt', naturalKey: 'badgeId' },
  craving: { schema: craving, plural: 'cravings', timeField: 'occurredAt', isLog: true },
  mood: { schema: mood, plural: 'moods', timeField: 'loggedAt', isLog: true },
  journal: { schema: journal, plural: 'journal-entries', timeField: 'createdAt', isLog: true },
  lessonProgress: {
    schema: lessonProgress,
    plural: 'lesson-progress',
    timeField: 'completedAt',
    isLog: true,
    naturalKey: 'lessonId',
  },
};

/** @typedef {keyof typeof declarations} RecordType */
/** @typedef {{ [T in RecordType]: z.output<(typeof declarations)[T]['schema']> }} Records */
/** @typedef {Records['profile']} Profile */
/** @typedef {Records['relapse']} Relapse */
/** @typedef {Records['badge']} UserBadge */
/** @typedef {Records['craving']} Craving */
/** @typedef {Records['mood']} MoodEntry */
/** @typedef {Records['journal']} JournalEntry */
/** @typedef {(typeof SUBSTANCE_KINDS)[number]} SubstanceKind */

/**
 * Any record, live or deleted.
 * @typedef {{ id: string, userId: string, updatedAt: string, deletedAt: string | null }
 *   & Record<string, unknown>} SyncedRecord
 */

/** @type {Record<RecordType, Declaration>} */
export const DECLARATIONS = declarations;
export const RECORD_TYPES = /** @type {RecordType[]} */ (Object.keys(declarations));
export const LOG_TYPES = RECORD_TYPES.filter((type) => DECLARATIONS[type].isLog);

/**
 * The instant that a live record is listed by.
 * @param {RecordType} type
 * @param {SyncedRecord} record
 */
export function timeOf(type, record) {
  return /** @type {string} */ (record[DECLARATIONS[type].timeField]);
}
