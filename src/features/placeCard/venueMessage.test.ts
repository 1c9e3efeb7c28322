import {INITIAL_NEEDS} from '@/features/suitability/needsProfile';
import {createI18n} from '@/locales/i18n';
import {buildPlace} from '@/testing/factories';

import {buildVenueMessage} from './venueMessage';

function listQuestions({answers, needs, language = 'en'}) {
  const message = buildVenueMessage(createI18n(['en']), {
    place: buildPlace({answers}),
    needs: {...INITIAL_NEEDS, ...needs},
    language,
  });
  return message.split('\n').slice(1, -1);
}

it('asks only about needs that are unanswered', () => {
  const questions = listQuestions({
    answers: {stepFree: 'yes', parking: 'no'},
    needs: {minDoorWidthCm: 80, needsParking: true},
  });

  expect(questions).toEqual(['• Is the narrowest door at least 80 cm wide?']);
});

it('asks about the steps when the entrance is known to have some', () => {
  const questions = listQuestions({
    answers: {stepFree: 'no'},
    needs: {stepTolerance: 'singleLowStep'},
  });

  expect(questions).toEqual([expect.stringContaining('How many steps')]);
});

it('writes in Italian on an English phone', () => {
  expect(listQuestions({language: 'it'})).toEqual([
    '• Si può entrare senza gradini, in piano o con una rampa?',
  ]);
});
