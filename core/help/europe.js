import { ALWAYS } from './line.js';

/** @type {import('./line.js').Region[]} */
export const EUROPE = [
  {
    code: 'GB',
    name: 'United Kingdom',
    emergency: '999',
    crisis: [
      { name: 'Samaritans', call: '116 123', hours: ALWAYS },
      { name: 'Shout', text: '85258', keyword: 'SHOUT', hours: ALWAYS },
    ],
    substance: [{ name: 'FRANK', call: '0300 123 6600', hours: ALWAYS }],
  },
  {
    code: 'IE',
    name: 'Ireland',
    emergency: '112',
    crisis: [
      { name: 'Samaritans', call: '116 123', hours: ALWAYS },
      { name: '50808 crisis text line', text: '50808', keyword: 'HELLO', hours: ALWAYS },
    ],
    substance: [
      {
        name: 'HSE Drugs and Alcohol Helpline',
        call: '1800 459 459',
        hours: 'Mon–Fri, office hours',
      },
    ],
  },
  {
    code: 'DE',
    name: 'Germany',
    emergency: '112',
    crisis: [{ name: 'TelefonSeelsorge', call: '0800 111 0 111', hours: ALWAYS }],
    substance: [
      { name: 'Sucht & Drogen Hotline', call: '01806 313031', hours: ALWAYS, remark: 'charged' },
    ],
  },
  {
    code: 'AT',
    name: 'Austria',
    emergency: '144',
    crisis: [{ name: 'TelefonSeelsorge', call: '142', hours: ALWAYS }],
    substance: [],
  },
  {
    code: 'CH',
    name: 'Switzerland',
    emergency: '144',
    crisis: [{ name: 'Die Dargebotene Hand', call: '143', hours: ALWAYS }],
    substance: [],
  },
  {
    code: 'FR',
    name: 'France',
    emergency: '112',
    crisis: [{ name: 'Numéro national de prévention du suicide', call: '3114', hours: ALWAYS }],
    substance: [
      { name: 'Alcool Info Service', call: '0 980 980 930', hours: 'Daily 08:00–02:00' },
      { name: 'Drogues Info Service', call: '0 800 23 13 13', hours: 'Daily 08:00–02:00' },
    ],
  },
  {
    code: 'BE',
    name: 'Belgium',
    emergency: '112',
    crisis: [
      { name: 'Zelfmoordlijn', call: '1813', hours: ALWAYS, language: 'nl' },
      {
        name: 'Centre de Prévention du Suicide',
        call: '0800 32 123',
        hours: ALWAYS,
        language: 'fr',
      },
    ],
    substance: [],
  },
  {
    code: 'ES',
    name: 'Spain',
    emergency: '112',
    crisis: [{ name: 'Línea 024', call: '024', hours: ALWAYS }],
    substance: [],
  },
  {
    code: 'PT',
    name: 'Portugal',
    emergency: '112',
    crisis: [{ name: 'Linha Nacional de Prevenção do Suicídio', call: '1411', hours: ALWAYS }],
    substance: [{ name: 'Linha Vida', call: '1414', hours: null }],
  },
  {
    code: 'IT',
    name: 'Italy',
    emergency: '112',
    crisis: [{ name: 'Telefono Amico Italia', call: '02 2327 2327', hours: 'Daily 09:00–24:00' }],
    substance: [{ name: 'Telefono Verde Alcol', call: '800 632000', hours: null }],
  },
  {
    code: 'NL',
    name: 'Netherlands',
    emergency: '112',
    crisis: [{ name: '113 Zelfmoordpreventie', call: '113', hours: ALWAYS }],
    substance: [],
  },
  {
    code: 'SE',
    name: 'Sweden',
    emergency: '112',
    crisis: [{ name: 'Mind Självmordslinjen', call: '90101', hours: ALWAYS }],
    substance: [],
  },
  {
    code: 'NO',
    name: 'Norway',
    emergency: '113',
    crisis: [
      { name: 'Mental Helse Hjelpetelefonen', call: '116 123', hours: ALWAYS },
      { name: 'Kirkens SOS', call: '22 40 00 40', hours: ALWAYS },
    ],
    substance: [],
  },
  {
    code: 'DK',
    name: 'Denmark',
    emergency: '112',
    crisis: [{ name: 'Livslinien', call: '70 201 201', hours: 'Daily 11:00–05:00' }],
    substance: [
      { name: 'Alkolinjen', call: '80 200 500', hours: 'Mon–Fri 09:00–17:00 (Wed until 20:00)' },
    ],
  },
  {
    code: 'FI',
    name: 'Finland',
    emergency: '112',
    crisis: [{ name: 'MIELI Kriisipuhelin', call: '09 2525 0111', hours: ALWAYS, language: 'fi' }],
    substance: [{ name: 'EHYT Päihdeneuvonta', call: '0800 900 45', hours: null }],
  },
  {
    code: 'PL',
    name: 'Poland',
    emergency: '112',
    crisis: [{ name: 'Centrum Wsparcia', call: '800 70 2222', hours: ALWAYS }],
    substance: [],
  },
];
