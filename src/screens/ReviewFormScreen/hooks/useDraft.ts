import {hashKey} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useEffect, useRef, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import * as v from 'valibot';

import {removeDraftAtom, saveDraftAtom} from '@/features/reviewQueue/drafts';
import {
  type ReviewValues,
  reviewValuesSchema,
} from '@/features/reviewQueue/reviewValues';

import type {FormSource} from './useFormSource';

interface DraftControl {
  isChanged: boolean;
  /** Makes the form's current values the ones that later changes are compared with. */
  markSaved: () => void;
}

/** Stores the form's values on every change, for as long as they differ from the saved ones. */
export function useDraft(
  form: UseFormReturn<ReviewValues>,
  {draft, savedValues, isDraftRestored}: FormSource,
): DraftControl {
  const saveDraft = useSetAtom(saveDraftAtom);
  const removeDraft = useSetAtom(removeDraftAtom);
  const savedHashRef = useRef(hashKey([savedValues]));
  const [isChanged, setIsChanged] = useState(isDraftRestored);

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => {
          const isDifferent = hashKey([values]) !== savedHashRef.current;
          setIsChanged(isDifferent);
          if (isDifferent) {
            // Parsing copies the values, which the form mutates in place.
            saveDraft({...draft, values: v.parse(reviewValuesSchema, values)});
          } else {
            removeDraft(draft);
          }
        },
      }),
    [form, draft, saveDraft, removeDraft],
  );

  return {
    isChanged,
    markSaved: () => {
      savedHashRef.current = hashKey([form.getValues()]);
      setIsChanged(false);
    },
  };
}
