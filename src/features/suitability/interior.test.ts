import {buildPlace} from '@/testing/factories';

import {isNeutralNo} from './interior';

describe('isNeutralNo', () => {
  it.each([
    ['ramp', {answers: {stepFree: 'yes'}}, true],
    ['ramp', {answers: {stepFree: 'no'}}, false],
    ['lift', {}, true],
    ['lift', {level: '2'}, false],
    ['lift', {category: 'lodging', subcategory: 'hotel'}, false],
    ['toilet', {answers: {stepFree: 'yes'}}, false],
  ])('for %s at %j returns %s', (feature, placeOptions, expectedResult) => {
    expect(isNeutralNo(buildPlace(placeOptions), feature)).toBe(expectedResult);
  });
});
