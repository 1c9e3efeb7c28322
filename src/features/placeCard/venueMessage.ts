import type {i18n as I18n} from 'i18next';

import type {PlaceSummary} from '@/api/generated/model';
import {evaluateSuitability} from '@/features/suitability/evaluateSuitability';
import type {NeedsProfile} from '@/features/suitability/needsProfile';
import type {Language} from '@/locales/i18n';

interface VenueMessageOptions {
  place: PlaceSummary;
  needs: NeedsProfile;
  language: Language;
}

/** Asks exactly the questions that `needs` leaves unanswered at `place`. */
export function buildVenueMessage(
  i18n: I18n,
  {place, needs, language}: VenueMessageOptions,
): string {
  const t = i18n.getFixedT(language, 'card', 'ask');
  const hasSteps = place.features.stepFree.resolvedAnswer === 'no';
  const questions = evaluateSuitability(place, needs).openQuestions.map(
    topic =>
      topic === 'entrance' && hasSteps
        ? t('question.steps')
        : t(`question.${topic}`, {width: needs.minDoorWidthCm}),
  );
  return [
    t('greeting'),
    ...questions.map(question => `• ${question}`),
    t('thanks'),
  ].join('\n');
}
