import {buildReviewContent, createEmptyValues} from './reviewValues';

function buildContent(values) {
  return buildReviewContent({...createEmptyValues(), ...values});
}

it.each([
  [{stepFree: 'no'}, 'entranceSteps', 'multipleSteps'],
  [{stepFree: 'no'}, 'hasHandrail', false],
  [{ramp: 'yes'}, 'rampType', 'portable'],
  [{wideDoors: 'no'}, 'doorWidthRange', 'cm70To79'],
  [{wideDoors: 'yes'}, 'doorWidthRange', 'cm80To89'],
])('with %j sends %s %s', (answer, name, value) => {
  expect(buildContent({...answer, [name]: value})[name]).toBe(value);
});

it.each([
  [{stepFree: 'yes'}, 'entranceSteps', 'multipleSteps'],
  [{stepFree: 'unknown'}, 'hasHandrail', true],
  [{ramp: 'no'}, 'rampType', 'fixed'],
  [{wideDoors: 'yes'}, 'doorWidthRange', 'cm70To79'],
  [{wideDoors: 'no'}, 'doorWidthRange', 'cm80To89'],
])('with %j leaves out %s %s', (answer, name, value) => {
  expect(buildContent({...answer, [name]: value})[name]).toBeNull();
});

it('defaults the visit to the local date just after midnight', () => {
  jest.useFakeTimers({now: new Date(2027, 0, 8, 0, 30)});

  expect(createEmptyValues().visitDate).toBe('2027-01-08');
});
