import {type RefObject, useEffect, useEffectEvent, useRef} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import {isAwaitingMember} from '@/features/reviewQueue/queueRules';
import {
  type ReviewValues,
  reviewValuesSchema,
} from '@/features/reviewQueue/reviewValues';
import type {QueuedReview} from '@/features/reviewQueue/schemas';

/** The fields of the form's last section. */
const LAST_FIELD_NAMES = ['text', 'visitDate'];

interface ErrorHighlights {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  scrollToErrors: (fieldNames: string[]) => void;
}

function isFieldName(name: string): name is keyof ReviewValues {
  return name in reviewValuesSchema.entries;
}

/** Marks the fields that the server refused, and scrolls to what needs attention. */
export function useErrorHighlights(
  form: UseFormReturn<ReviewValues>,
  entry: QueuedReview | undefined,
): ErrorHighlights {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const refusedState = entry && isAwaitingMember(entry) ? entry.state : null;

  const scrollToErrors = (fieldNames: string[]) => {
    if (
      fieldNames.length > 0 &&
      fieldNames.every(name => LAST_FIELD_NAMES.includes(name))
    ) {
      scrollViewRef.current?.scrollToEnd({animated: false});
    } else {
      scrollViewRef.current?.scrollTo({y: 0, animated: false});
    }
  };

  const highlightFields = useEffectEvent((fieldNames: string[]) => {
    fieldNames
      .filter(isFieldName)
      .forEach(name => form.setError(name, {type: 'server'}));
    scrollToErrors(fieldNames);
  });
  useEffect(() => {
    if (refusedState) {
      highlightFields(
        refusedState.type === 'failed' ? refusedState.fieldNames : [],
      );
    }
  }, [refusedState]);

  return {scrollViewRef, scrollToErrors};
}
