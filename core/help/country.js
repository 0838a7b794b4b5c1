import { timezoneName, zoneOf } from '../time.js';

/**
 * The timezone database lists a zone under every country whose clocks agree with it, so Berlin is
 * also Norway's and Tokyo also Australia's. Those countries' devices report zones of their own, so
 * a shared zone means the country its city is in.
 * @type {Record<string, string>}
 */
const HOME_OF_SHARED_ZONE = {
  'Africa/Johannesburg': 'ZA',
  'America/Phoenix': 'US',
  'America/Toronto': 'CA',
  'Asia/Singapore': 'SG',
  'Asia/Tokyo': 'JP',
  'Europe/Berlin': 'DE',
  'Europe/Brussels': 'BE',
  'Europe/Helsinki': 'FI',
  'Europe/London': 'GB',
  'Europe/Paris': 'FR',
  'Europe/Rome': 'IT',
  'Europe/Zurich': 'CH',
  'Pacific/Auckland': 'NZ',
};

/** The database gives old names no country, yet devices still report them: Chrome says Calcutta. */
const OLD_NAMES = {
  AU: /^Australia\//,
  BR: /^Brazil\/|\/Porto_Acre$/,
  CA: /^Canada\/|\/(Coral_Harbour|Montreal|Nipigon|Pangnirtung|Rainy_River|Thunder_Bay|Yellowknife)$/,
  CL: /^Chile\//,
  GB: /^GB|\/Belfast$/,
  HK: /^Hongkong$/,
  IE: /^Eire$/,
  IN: /\/Calcutta$/,
  JP: /^Japan$/,
  KR: /^ROK$/,
  MX: /^Mexico\/|\/(Ensenada|Santa_Isabel)$/,
  NZ: /^NZ/,
  PL: /^Poland$/,
  PT: /^Portugal$/,
  SG: /^Singapore$/,
  TW: /^ROC$/,
  US: /^US\/(?!Samoa)|^Navajo$|\/(Atka|Fort_Wayne|Indianapolis|Knox_IN|Louisville|Shiprock)$/,
};

/** An offset or a set of clock rules, rather than a place. */
const PLACELESS =
  /^($|Etc\/|GMT|UTC|[+-]\d|(UCT|Universal|Zulu|Greenwich|[CEMW]ET|[CEHMP]ST(\d[CEMP]DT)?)$)/i;

/** @param {string} zone */
function countryOfZone(zone) {
  const countries = zoneOf(zone).countries();
  if (countries.length === 1) return countries[0];
  if (countries.length > 1) return HOME_OF_SHARED_ZONE[zone] ?? null;
  return Object.entries(OLD_NAMES).find(([, names]) => names.test(zone))?.[0] ?? null;
}

/** @param {string} locale */
function countryOfLocale(locale) {
  return (
    /^[a-z]{2,3}(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z])/i.exec(locale)?.[1].toUpperCase() ?? null
  );
}

/**
 * Where a device is, or null when that is not known. Language is not location, so the locale counts
 * only when the timezone is no place at all: a phone in Kyiv set to US English must not get 911.
 * @param {{ timezone: string | null, locale: string | null }} device
 */
export function countryOf({ timezone, locale }) {
  if (PLACELESS.test(timezone?.trim() ?? '')) return countryOfLocale(locale?.trim() ?? '');
  const zone = timezoneName(timezone ?? '');
  return zone && countryOfZone(zone);
}
