import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { timezoneName } from '#core/time.js';

export const device = {
  timezone: () => timezoneName(getCalendars()[0].timeZone ?? '') ?? 'UTC',
  locale: () => getLocales()[0].languageTag,
  region: () => getLocales()[0].regionCode,
  randomId: randomUUID,
};
