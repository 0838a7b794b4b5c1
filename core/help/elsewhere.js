import { ALWAYS } from './line.js';

/** @type {import('./line.js').Region[]} */
export const ELSEWHERE = [
  {
    code: 'US',
    name: 'United States',
    emergency: '911',
    crisis: [{ name: '988 Suicide & Crisis Lifeline', call: '988', text: '988', hours: ALWAYS }],
    substance: [
      {
        name: 'SAMHSA National Helpline',
        call: '1-800-662-4357',
        hours: ALWAYS,
        remark: 'referral',
      },
    ],
  },
  {
    code: 'CA',
    name: 'Canada',
    emergency: '911',
    crisis: [{ name: '9-8-8 Suicide Crisis Helpline', call: '988', text: '988', hours: ALWAYS }],
    substance: [
      {
        name: 'National Overdose Response Service (NORS)',
        call: '1-888-688-6677',
        hours: null,
        remark: 'staysOnLine',
      },
    ],
  },
  {
    code: 'AU',
    name: 'Australia',
    emergency: '000',
    crisis: [
      { name: 'Lifeline', call: '13 11 14', hours: ALWAYS },
      { name: 'Lifeline Text', text: '0477 13 11 14', hours: ALWAYS },
    ],
    substance: [
      {
        name: 'National Alcohol and Other Drug Hotline',
        call: '1800 250 015',
        hours: '24/7 (South Australia 08:30–22:00)',
      },
    ],
  },
  {
    code: 'NZ',
    name: 'New Zealand',
    emergency: '111',
    crisis: [{ name: 'Need to talk? 1737', call: '1737', text: '1737', hours: ALWAYS }],
    substance: [
      { name: 'Alcohol Drug Helpline', call: '0800 787 797', text: '8681', hours: ALWAYS },
    ],
  },
  {
    code: 'IN',
    name: 'India',
    emergency: '112',
    crisis: [{ name: 'Tele-MANAS', call: '14416', hours: ALWAYS }],
    substance: [{ name: 'National de-addiction helpline', call: '14446', hours: null }],
  },
  {
    code: 'ZA',
    name: 'South Africa',
    emergency: '112',
    crisis: [{ name: 'SADAG Suicide Crisis Helpline', call: '0800 567 567', hours: ALWAYS }],
    substance: [
      {
        name: 'Substance Abuse Helpline (Department of Social Development)',
        call: '0800 12 13 14',
        text: '32312',
        hours: ALWAYS,
      },
    ],
  },
  {
    code: 'MX',
    name: 'Mexico',
    emergency: '911',
    crisis: [{ name: 'Línea de la Vida', call: '800 911 2000', hours: ALWAYS }],
    substance: [{ name: 'Línea de la Vida', call: '800 911 2000', hours: ALWAYS }],
  },
  {
    code: 'BR',
    name: 'Brazil',
    emergency: '192',
    crisis: [{ name: 'CVV (Centro de Valorização da Vida)', call: '188', hours: ALWAYS }],
    substance: [],
  },
  {
    code: 'JP',
    name: 'Japan',
    emergency: '119',
    crisis: [
      { name: 'Yorisoi Hotline (よりそいホットライン)', call: '0120-279-338', hours: ALWAYS },
    ],
    substance: [],
  },
  {
    code: 'SG',
    name: 'Singapore',
    emergency: '995',
    crisis: [
      { name: 'national mindline', call: '1771', hours: ALWAYS },
      { name: 'Samaritans of Singapore', call: '1767', hours: ALWAYS },
    ],
    substance: [],
  },
  {
    code: 'KR',
    name: 'South Korea',
    emergency: '119',
    crisis: [
      { name: 'Suicide Prevention Hotline (자살예방 상담전화)', call: '109', hours: ALWAYS },
    ],
    substance: [],
  },
  {
    code: 'HK',
    name: 'Hong Kong',
    emergency: '999',
    crisis: [{ name: 'Mental Health Support Hotline', call: '18111', hours: ALWAYS }],
    substance: [],
  },
  {
    code: 'TW',
    name: 'Taiwan',
    emergency: '119',
    crisis: [
      { name: '1925 安心專線 (Ministry of Health and Welfare)', call: '1925', hours: ALWAYS },
    ],
    substance: [],
  },
  {
    code: 'CL',
    name: 'Chile',
    emergency: '131',
    crisis: [
      {
        name: 'Línea de Prevención del Suicidio',
        call: '*4141',
        hours: ALWAYS,
        remark: 'dialByHand',
      },
    ],
    substance: [{ name: 'SENDA alcohol and drug line', call: '1412', hours: ALWAYS }],
  },
];
