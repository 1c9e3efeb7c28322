import * as v from 'valibot';

import {countCodePoints} from '@/utils/text';

export const CODE_LENGTH = 6;
export const DISPLAY_NAME_LENGTH = {min: 2, max: 30};

/** Catches slips before a request; the server has the full rule. */
export const emailFormSchema = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.regex(/^[^@\s]+@[^@\s.]+(\.[^@\s.]+)+$/),
  ),
});

export const codeFormSchema = v.object({
  code: v.pipe(v.string(), v.length(CODE_LENGTH)),
});

export const displayNameFormSchema = v.object({
  displayName: v.pipe(
    v.string(),
    v.trim(),
    v.check(name => {
      const length = countCodePoints(name);
      return (
        length >= DISPLAY_NAME_LENGTH.min && length <= DISPLAY_NAME_LENGTH.max
      );
    }),
  ),
});

/** Returns the field's new value. A whole code pasted after earlier digits replaces them. */
export function normalizeCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isPasted = digits.length - previousCode.length >= CODE_LENGTH;
  const startIndex = isPasted ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
