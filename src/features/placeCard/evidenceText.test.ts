import {createI18n} from '@/locales/i18n';
import {buildPlace} from '@/testing/factories';

import {describeEvidence, describeOsmAccess} from './evidenceText';

const i18n = createI18n(['en']);

beforeAll(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 0, 30)}));
afterAll(() => jest.useRealTimers());

function describeEntrance(stepFree, details) {
  const place = buildPlace({features: {stepFree}, details});
  return describeEvidence(i18n, place, 'stepFree');
}

describe('describeEvidence', () => {
  it.each([
    ['2027-01-11', 'today'],
    ['2027-01-10', 'today'],
    ['2027-01-09', 'yesterday'],
    ['2026-12-11', '30 days ago'],
    ['2026-12-10', '10 Dec 2026'],
  ])(
    'gives the counts and a last visit on %s as %s',
    (lastVisitDate, expectedText) => {
      const {counts} = describeEntrance({
        yesCount: 11,
        noCount: 1,
        lastVisitDate,
      });

      expect(counts).toBe(`11 yes, 1 no · last visit ${expectedText}`);
    },
  );

  it('says when nobody has answered', () => {
    expect(describeEntrance({})).toEqual({
      counts: 'No answers yet',
      details: null,
      source: null,
    });
  });

  it.each([
    [
      'recentReviews',
      'yes',
      'no',
      'Recent visitors say this has changed (7 Jan 2027)',
    ],
    ['singleReview', 'unverified', 'yes', 'One review says yes (7 Jan 2027)'],
    ['singleReview', 'unverified', 'no', 'One review says no (7 Jan 2027)'],
    [
      'singleReview',
      'unverified',
      'unknown',
      'One review says yes, OpenStreetMap says no (7 Jan 2027)',
    ],
    ['openStreetMap', 'unverified', 'yes', 'OpenStreetMap says yes (2027)'],
    [
      'reviews',
      'yes',
      'no',
      'A review that is being checked says no (7 Jan 2027)',
    ],
    ['reviews', 'yes', 'yes', null],
  ])(
    'names the source %s for chip %s and answer %s',
    (answerSource, chipStatus, resolvedAnswer, expectedSource) => {
      const {source} = describeEntrance({
        answerSource,
        chipStatus,
        resolvedAnswer,
        answerDate: '2027-01-07',
      });

      expect(source).toBe(expectedSource);
    },
  );

  it('lists only the details of its own feature', () => {
    const {details} = describeEntrance(
      {},
      {entranceSteps: 'multipleSteps', hasHandrail: false, rampType: 'fixed'},
    );

    expect(details).toBe('Several steps · No handrail');
  });
});

describe('describeOsmAccess', () => {
  it.each([
    ['yes', null, 'OpenStreetMap: wheelchair accessible (2025)'],
    [
      'limited',
      'no',
      'OpenStreetMap: limited wheelchair access, no accessible toilet (2025)',
    ],
    [
      'no',
      'yes',
      'OpenStreetMap: not wheelchair accessible, accessible toilet (2025)',
    ],
    ['maybe', null, null],
    [null, null, null],
  ])(
    'describes wheelchair=%s and toilets:wheelchair=%s',
    (wheelchair, toiletsWheelchair, expectedText) => {
      const osm = {wheelchair, toiletsWheelchair, date: '2025-06-01'};

      expect(describeOsmAccess(i18n, osm)).toBe(expectedText);
    },
  );
});
