import {createI18n} from '@/locales/i18n';

import {createFormatters} from './formatters';

const english = createFormatters(createI18n(['en']));
const italian = createFormatters(createI18n(['it']));

describe('formatDistance', () => {
  it.each([
    [null, '—'],
    [240.4, '240 m'],
    [999.4, '999 m'],
    [999.5, '1.0 km'],
    [11_840, '11.8 km'],
  ])('formats %s as "%s"', (meters, expectedText) => {
    expect(english.formatDistance(meters)).toBe(expectedText);
  });

  it('uses a decimal comma in Italian', () => {
    expect(italian.formatDistance(1200)).toBe('1,2 km');
  });
});

describe('formatScore', () => {
  it('keeps one decimal', () => {
    expect(english.formatScore(4)).toBe('4.0');
  });
});

describe('formatDate', () => {
  it('translates the month', () => {
    expect(italian.formatDate('2027-01-07')).toBe('7 gen 2027');
  });
});

describe('formatMoment', () => {
  beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 12)}));
  afterEach(() => jest.useRealTimers());

  it.each([
    [new Date(2027, 0, 10, 18, 5, 0), 'today at 18:05'],
    [new Date(2027, 0, 10, 18, 5, 1), 'today at 18:06'],
    [new Date(2027, 0, 11, 9, 30), 'tomorrow at 09:30'],
    [new Date(2027, 0, 12, 9, 30), 'on 12 Jan 2027 at 09:30'],
  ])('formats %s as "%s"', (date, expectedText) => {
    expect(english.formatMoment(date.getTime())).toBe(expectedText);
  });
});
