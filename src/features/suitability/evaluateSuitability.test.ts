import {buildPlace} from '@/testing/factories';

import {evaluateSuitability, getSuitabilityMark} from './evaluateSuitability';
import {INITIAL_NEEDS} from './needsProfile';

function getStatus(placeOptions, needs = {}) {
  const place = buildPlace(placeOptions);
  return evaluateSuitability(place, {...INITIAL_NEEDS, ...needs}).status;
}

describe('entrance', () => {
  it('is met by a step-free entrance', () => {
    expect(getStatus({answers: {stepFree: 'yes'}})).toBe('suitable');
  });

  it.each([
    ['fixed', 'suitable'],
    ['portable', 'needsAssistance'],
    [null, 'needsAssistance'],
  ])('with steps and a ramp of type %s is %s', (rampType, expectedStatus) => {
    const place = {answers: {stepFree: 'no', ramp: 'yes'}, details: {rampType}};

    expect(getStatus(place)).toBe(expectedStatus);
  });

  it.each([
    ['none', null, null, 'unsuitable'],
    ['none', 'singleLowStep', true, 'unsuitable'],
    ['singleLowStep', null, null, 'unknown'],
    ['singleLowStep', 'singleLowStep', null, 'suitable'],
    ['singleLowStep', 'singleHighStep', true, 'unsuitable'],
    ['singleLowStep', 'multipleSteps', true, 'unsuitable'],
    ['withHandrail', null, true, 'unknown'],
    ['withHandrail', 'singleLowStep', false, 'suitable'],
    ['withHandrail', 'singleHighStep', true, 'suitable'],
    ['withHandrail', 'multipleSteps', true, 'suitable'],
    ['withHandrail', 'multipleSteps', false, 'unsuitable'],
    ['withHandrail', 'multipleSteps', null, 'unsuitable'],
  ])(
    'for stepTolerance %s, entranceSteps %s and hasHandrail %s is %s',
    (stepTolerance, entranceSteps, hasHandrail, expectedStatus) => {
      const place = {
        answers: {stepFree: 'no'},
        details: {entranceSteps, hasHandrail},
      };

      expect(getStatus(place, {stepTolerance})).toBe(expectedStatus);
    },
  );

  it('is met by steps within the tolerance even when the ramp is portable', () => {
    const place = {
      answers: {stepFree: 'no', ramp: 'yes'},
      details: {entranceSteps: 'singleLowStep', rampType: 'portable'},
    };

    expect(getStatus(place, {stepTolerance: 'singleLowStep'})).toBe('suitable');
  });

  it.each(['none', 'singleLowStep', 'withHandrail'])(
    'is unknown without evidence for stepTolerance %s',
    stepTolerance => {
      expect(getStatus({}, {stepTolerance})).toBe('unknown');
    },
  );
});

describe('door', () => {
  it.each([
    [null, 'no', 'cmBelow70', 'suitable'],
    [70, 'no', 'cmBelow70', 'unsuitable'],
    [70, 'no', 'cm70To79', 'suitable'],
    [70, 'no', null, 'unknown'],
    [70, 'yes', null, 'suitable'],
    [70, 'unknown', null, 'unknown'],
    [80, 'no', 'cm70To79', 'unsuitable'],
    [80, 'no', null, 'unsuitable'],
    [80, 'yes', 'cm80To89', 'suitable'],
    [80, 'yes', null, 'suitable'],
    [90, 'no', null, 'unsuitable'],
    [90, 'yes', 'cm80To89', 'unsuitable'],
    [90, 'yes', 'cm90Plus', 'suitable'],
    [90, 'yes', null, 'unknown'],
  ])(
    'for minDoorWidthCm %s, wideDoors %s and doorWidthRange %s is %s',
    (minDoorWidthCm, wideDoors, doorWidthRange, expectedStatus) => {
      const place = {
        answers: {stepFree: 'yes', wideDoors},
        details: {doorWidthRange},
      };

      expect(getStatus(place, {minDoorWidthCm})).toBe(expectedStatus);
    },
  );
});

describe.each([
  ['toilet', 'needsToilet'],
  ['parking', 'needsParking'],
])('%s', (feature, need) => {
  it.each([
    ['yes', 'suitable'],
    ['no', 'unsuitable'],
    ['unknown', 'unknown'],
  ])('with the answer %s is %s', (answer, expectedStatus) => {
    const place = {answers: {stepFree: 'yes', [feature]: answer}};

    expect(getStatus(place, {[need]: true})).toBe(expectedStatus);
  });

  it('is not judged when it is not needed', () => {
    const place = {answers: {stepFree: 'yes', [feature]: 'no'}};

    expect(getStatus(place)).toBe('suitable');
  });
});

describe('interior', () => {
  it.each([
    ['transport', 'trainStation', 'unknown', 'unknown'],
    ['transport', 'trainStation', 'no', 'unknown'],
    ['transport', 'trainStation', 'yes', 'suitable'],
    ['lodging', 'hotel', 'no', 'unknown'],
    ['lodging', 'hotel', 'unknown', 'suitable'],
    ['culture', 'museum', 'no', 'unknown'],
    ['health', 'clinic', 'no', 'unknown'],
    ['health', 'pharmacy', 'no', 'suitable'],
    ['publicOffices', 'townHall', 'no', 'unknown'],
    ['publicOffices', 'publicToilet', 'no', 'suitable'],
    ['foodAndDrink', 'cafe', 'no', 'suitable'],
  ])(
    'of %s/%s with lift %s is %s',
    (category, subcategory, lift, expectedStatus) => {
      const place = {category, subcategory, answers: {stepFree: 'yes', lift}};

      expect(getStatus(place)).toBe(expectedStatus);
    },
  );

  it('of a hotel is unknown when recent reviews dispute the lift', () => {
    const place = {
      category: 'lodging',
      subcategory: 'hotel',
      answers: {stepFree: 'yes'},
      features: {lift: {answerSource: 'recentReviews'}},
    };

    expect(getStatus(place)).toBe('unknown');
  });

  it.each([
    ['0', 'suitable'],
    ['-1;0', 'suitable'],
    ['0; 1', 'suitable'],
    ['0-2', 'suitable'],
    ['-1-1', 'suitable'],
    ['1', 'unknown'],
    ['-1', 'unknown'],
    ['10', 'unknown'],
    ['0.5', 'unknown'],
    ['1-3', 'unknown'],
    ['-2--1', 'unknown'],
    ['mezzanino', 'unknown'],
  ])('at level "%s" without a known lift is %s', (level, expectedStatus) => {
    expect(getStatus({level, answers: {stepFree: 'yes'}})).toBe(expectedStatus);
  });

  it('at level 1 with a lift is suitable', () => {
    const place = {level: '1', answers: {stepFree: 'yes', lift: 'yes'}};

    expect(getStatus(place)).toBe('suitable');
  });

  it.each([
    [0, 0, 'suitable'],
    [4, 2.9, 'unknown'],
    [4, 3, 'suitable'],
  ])(
    'with %i reviews averaging %d is %s',
    (reviewCount, avgScore, expectedStatus) => {
      const place = {reviewCount, avgScore, answers: {stepFree: 'yes'}};

      expect(getStatus(place)).toBe(expectedStatus);
    },
  );
});

describe('overall status', () => {
  it('ranks unsuitable below unknown', () => {
    const place = {answers: {toilet: 'no'}};

    expect(getStatus(place, {needsToilet: true})).toBe('unsuitable');
  });

  it('ranks unknown below needsAssistance', () => {
    const place = {answers: {stepFree: 'no', ramp: 'yes'}};

    expect(getStatus(place, {needsToilet: true})).toBe('unknown');
  });
});

describe('openQuestions', () => {
  it('lists exactly the unanswered needs', () => {
    const place = buildPlace({answers: {stepFree: 'yes', parking: 'no'}});
    const needs = {
      ...INITIAL_NEEDS,
      minDoorWidthCm: 80,
      needsToilet: true,
      needsParking: true,
    };

    const {openQuestions} = evaluateSuitability(place, needs);

    expect(openQuestions).toEqual(['door', 'toilet']);
  });

  it('omits a low average, which a venue cannot answer', () => {
    const place = buildPlace({
      answers: {stepFree: 'yes'},
      reviewCount: 3,
      avgScore: 2,
    });

    expect(evaluateSuitability(place, INITIAL_NEEDS).openQuestions).toEqual([]);
  });
});

describe('getSuitabilityMark', () => {
  it.each([
    ['no', 'unknown', 'unsuitable'],
    ['no', 'no', 'unsuitable'],
    ['no', 'yes', null],
    ['yes', 'no', null],
    ['unknown', 'no', null],
  ])(
    'without a profile, for stepFree %s and ramp %s, returns %s',
    (stepFree, ramp, expectedMark) => {
      const place = buildPlace({answers: {stepFree, ramp}});

      expect(getSuitabilityMark(place, null)).toBe(expectedMark);
    },
  );

  it('returns null for an unknown place', () => {
    expect(getSuitabilityMark(buildPlace(), INITIAL_NEEDS)).toBeNull();
  });
});
