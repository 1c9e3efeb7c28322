import {createI18n} from '@/locales/i18n';
import {PLACE_ID, buildPlace} from '@/testing/factories';

import {buildShareText} from './shareText';

function buildText(placeOptions) {
  const place = buildPlace({lat: 45.5, lng: 11.25, ...placeOptions});
  return buildShareText(createI18n(['en']), place, place);
}

it('holds the name, address, score, confirmed features and links', () => {
  const text = buildText({
    reviewCount: 12,
    avgScore: 4,
    answers: {stepFree: 'yes', toilet: 'yes', parking: 'no'},
  });

  expect(text.split('\n')).toEqual([
    'Caffè del Portico',
    'Via dei Tigli 14, Valserena',
    'Accessibility: 4.0 out of 5 (12 reviews)',
    'Confirmed by visitors: Step-free entrance, Accessible toilet',
    'Map: https://www.openstreetmap.org/?mlat=45.5&mlon=11.25#map=19/45.5/11.25',
    `Open in Varco: varco://places/${PLACE_ID}`,
  ]);
});

it.each([
  ['yes', 'no', 'recentReviews'],
  ['yes', 'unknown', 'recentReviews'],
  ['yes', 'no', 'reviews'],
  ['unverified', 'yes', 'singleReview'],
  ['unverified', 'yes', 'openStreetMap'],
])(
  'leaves out a feature with chip %s and resolved answer %s from %s',
  (chipStatus, resolvedAnswer, answerSource) => {
    const text = buildText({
      features: {stepFree: {chipStatus, resolvedAnswer, answerSource}},
    });

    expect(text).not.toContain('Step-free');
  },
);

it('gives no score for an unreviewed place', () => {
  expect(buildText().split('\n')[2]).toBe('No reviews yet');
});

it('says when the place may have closed', () => {
  expect(buildText({isListed: false})).toContain('May have closed');
});
