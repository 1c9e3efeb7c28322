import {createI18n} from '@/locales/i18n';
import {buildPlace} from '@/testing/factories';

import {evaluateSuitability} from './evaluateSuitability';
import {INITIAL_NEEDS} from './needsProfile';
import {
  formatSuitabilityDetails,
  formatSuitabilitySummary,
} from './suitabilityText';

const t = createI18n(['en']).getFixedT(null, 'needs');

function evaluatePlace(placeOptions, needs = {}) {
  const place = buildPlace(placeOptions);
  return evaluateSuitability(place, {...INITIAL_NEEDS, ...needs});
}

describe('formatSuitabilitySummary', () => {
  it.each([
    ['reviews', 'Fits your needs'],
    ['singleReview', 'Fits your needs (from one review)'],
    ['openStreetMap', 'Fits your needs (OpenStreetMap)'],
  ])('with answerSource %s reads "%s"', (answerSource, expectedText) => {
    const suitability = evaluatePlace({
      features: {stepFree: {resolvedAnswer: 'yes', answerSource}},
    });

    expect(formatSuitabilitySummary(t, suitability)).toBe(expectedText);
  });

  it('names the barrier', () => {
    const suitability = evaluatePlace({
      answers: {stepFree: 'no', ramp: 'no'},
      details: {entranceSteps: 'multipleSteps'},
    });

    expect(formatSuitabilitySummary(t, suitability)).toBe(
      'Several steps, no ramp',
    );
  });

  it('reads "Not enough information" when nothing is known', () => {
    expect(formatSuitabilitySummary(t, evaluatePlace({}))).toBe(
      'Not enough information',
    );
  });
});

describe('formatSuitabilityDetails', () => {
  it('gives the open need, then what is already known', () => {
    const suitability = evaluatePlace(
      {answers: {stepFree: 'yes'}},
      {needsToilet: true},
    );

    expect(formatSuitabilityDetails(t, suitability)).toBe(
      'Toilet not confirmed\nWhat we know: Step-free entrance',
    );
  });
});
