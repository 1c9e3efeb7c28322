import {createI18n} from '@/locales/i18n';

import {
  buildPhoneUrl,
  formatOpeningHours,
  formatWebsite,
  listPhoneNumbers,
} from './contactText';

it.each([
  [
    'en',
    'Mo-Fr 09:00-13:00,15:00-19:00; Su off;',
    'Mon–Fri 09:00–13:00, 15:00–19:00\nSun closed',
  ],
  ['it', 'Sa,PH 10:00-12:00', 'sab, festivi 10:00–12:00'],
  ['it', '24/7', 'Sempre aperto'],
  ['en', 'Su appuntamento', 'Su appuntamento'],
  ['it', 'Sabato mattina', 'Sabato mattina'],
])(
  'formats opening hours in %s: %s',
  (language, openingHours, expectedText) => {
    expect(formatOpeningHours(createI18n([language]), openingHours)).toBe(
      expectedText,
    );
  },
);

it.each([
  [null, []],
  ['no', []],
  ['+39 0471 123456; +39 333 1234567', ['+39 0471 123456', '+39 333 1234567']],
])('lists the phone numbers of %s', (phone, expectedNumbers) => {
  expect(listPhoneNumbers(phone)).toEqual(expectedNumbers);
});

it('dials only the digits and the plus sign', () => {
  expect(buildPhoneUrl('+39 (0471) 12-34.56#')).toBe('tel:+390471123456');
});

it('shows a website by its host', () => {
  expect(formatWebsite('https://www.example.com/menu?a=1')).toBe('example.com');
});
