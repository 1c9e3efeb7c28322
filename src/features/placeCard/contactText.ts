import type {i18n as I18n} from 'i18next';

import {en} from '@/locales/en';

type HoursWord = keyof typeof en.card.hours;

/** The lookahead skips free text, such as the Italian "Su appuntamento". */
const HOURS_WORD_PATTERN = new RegExp(
  `\\b(${Object.keys(en.card.hours).join('|')})\\b(?! (?!off|closed)[a-z])`,
  'g',
);

/** Turns OpenStreetMap's "Mo-Fr 09:00-13:00,15:00-19:00; Su off" into one translated line per rule. */
export function formatOpeningHours(i18n: I18n, openingHours: string): string {
  const t = i18n.getFixedT(null, 'card', 'hours');
  return openingHours
    .split(';')
    .map(rule =>
      rule
        .trim()
        .replace(HOURS_WORD_PATTERN, word => t(word as HoursWord))
        .replace(/,\s*/g, ', ')
        .replaceAll('-', '–'),
    )
    .filter(Boolean)
    .join('\n');
}

/** OpenStreetMap separates several numbers with semicolons; people also use commas. */
export function listPhoneNumbers(phone: string | null): string[] {
  return (phone ?? '')
    .split(/[;,]/)
    .map(number => number.trim())
    .filter(number => /\d/.test(number));
}

export function buildPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^+\d]/g, '')}`;
}

export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*/, '');
}
