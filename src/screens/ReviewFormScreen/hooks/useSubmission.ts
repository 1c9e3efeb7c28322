import {useIsFocused} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useEffectEvent, useState} from 'react';

import {memberIdAtom} from '@/atoms/session';
import {enqueueReviewAtom, useQueuedReview} from '@/features/reviewQueue/queue';
import {isAwaitingMember} from '@/features/reviewQueue/queueRules';
import type {ReviewValues} from '@/features/reviewQueue/reviewValues';
import type {QueuedReview, ReviewDraft} from '@/features/reviewQueue/schemas';
import {useIsOnline} from '@/hooks/useIsOnline';

export type SubmissionResult = 'posted' | 'queued';

interface Submission {
  submit: (values: ReviewValues) => void;
  isSending: boolean;
}

function getProgress(
  entry: QueuedReview | undefined,
  isOnline: boolean,
): SubmissionResult | 'sending' | 'refused' {
  if (entry === undefined) {
    return 'posted';
  }
  if (isAwaitingMember(entry)) {
    return 'refused';
  }
  return entry.state.type === 'pending' && isOnline ? 'sending' : 'queued';
}

/** Puts the review into the queue, and follows its entry until it needs the form no more. */
export function useSubmission(
  draft: ReviewDraft,
  onFinish: (result: SubmissionResult) => void,
): Submission {
  const enqueueReview = useSetAtom(enqueueReviewAtom);
  const entry = useQueuedReview(draft.place.id);
  const isAuthorSignedIn = useAtomValue(memberIdAtom) === draft.memberId;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const progress =
    isSubmitted && isAuthorSignedIn ? getProgress(entry, isOnline) : null;

  const finish = useEffectEvent((result: SubmissionResult) => {
    setIsSubmitted(false);
    onFinish(result);
  });
  useEffect(() => {
    if (isFocused && (progress === 'posted' || progress === 'queued')) {
      finish(progress);
    }
  }, [isFocused, progress]);

  return {
    submit: values => {
      enqueueReview({...draft, values});
      setIsSubmitted(true);
    },
    isSending: progress === 'sending',
  };
}
