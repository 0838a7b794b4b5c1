import { beatsChance } from './evidence.js';
import { logsIn } from './period.js';
import { tally } from './tally.js';

/** @import { Period } from './period.js' */
/** @import { Craving, MoodEntry } from './records/types.js' */

/** Days with both a mood and a craving, below which any ranking of emotions is an accident. */
export const FEWEST_SHARED_DAYS = 5;

const TOP_EMOTIONS = 3;

/**
 * Each day of a period with its strongest mood, oldest first. Of equals, the later one stands.
 * @param {readonly MoodEntry[]} moods Newest first.
 * @param {{ today: number, days: number }} period
 */
export function moodHistory(moods, period) {
  /** @type {Map<number, MoodEntry>} */
  const strongest = new Map();
  const placed = logsIn(moods, 'loggedAt', period).sort(
    ({ log: a }, { log: b }) => a.intensity - b.intensity || (a.loggedAt < b.loggedAt ? -1 : 1),
  );
  for (const { day, log } of placed) strongest.set(day, log);
  const lastDay = Math.max(period.today, ...strongest.keys());
  return Array.from({ length: period.days }, (_, index) => {
    const day = lastDay - period.days + 1 + index;
    return { day, mood: strongest.get(day) ?? null };
  });
}

/**
 * The emotions felt most on days with a craving, or null when there are too few such days.
 * `linked` names one only if it is felt more on those days than on the others.
 * @param {readonly MoodEntry[]} moods Newest first.
 * @param {readonly Craving[]} cravings Newest first.
 * @param {Period} period
 */
export function emotionsWithCravings(moods, cravings, period) {
  /** @type {Map<number, Set<string>>} */
  const felt = new Map();
  for (const { day, log } of logsIn(moods, 'loggedAt', period)) {
    felt.set(day, (felt.get(day) ?? new Set()).add(log.emotionId));
  }
  const cravingDays = new Set(logsIn(cravings, 'occurredAt', period).map(({ day }) => day));
  const shared = [...felt].filter(([day]) => cravingDays.has(day));
  if (shared.length < FEWEST_SHARED_DAYS) return null;

  const onAnyDay = tally([...felt.values()].flatMap((ids) => [...ids]));
  const ranked = [...tally(shared.flatMap(([, ids]) => [...ids]))]
    .map(([emotionId, days]) => ({ emotionId, days }))
    .sort((a, b) => b.days - a.days);
  const emotions = ranked.slice(0, TOP_EMOTIONS);
  const linked = emotions.find(({ emotionId, days }) =>
    beatsChance({
      hits: days,
      trials: onAnyDay.get(emotionId) ?? days,
      share: shared.length / felt.size,
      candidates: onAnyDay.size,
    }),
  );
  return { days: shared.length, emotions, linked: linked?.emotionId ?? null };
}
