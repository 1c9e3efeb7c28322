import * as v from 'valibot';

import {
  NO_SCORE,
  getLocalDate,
  reviewValuesSchema,
} from '@/features/reviewQueue/reviewValues';
import {countCodePoints} from '@/utils/text';

export const MAX_TEXT_LENGTH = 1000;

export function isTextTooLong(text: string): boolean {
  return countCodePoints(text) > MAX_TEXT_LENGTH;
}

/** Each section words its own field's error, so that a 422 reads the same as these checks. */
export const reviewFormSchema = v.object({
  ...reviewValuesSchema.entries,
  score: v.pipe(v.number(), v.gtValue(NO_SCORE)),
  text: v.pipe(
    v.string(),
    v.check(text => !isTextTooLong(text)),
  ),
  visitDate: v.pipe(
    v.string(),
    v.check(date => date <= getLocalDate()),
  ),
});
