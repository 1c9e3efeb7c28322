import {useIsFocused} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useEffectEvent, useState} from 'react';

import {memberIdAtom} from '@/atoms/session';
import {enqueueReviewAtom, useQueuedReview} from '@/features/reviewQueue/queue';
import {isAwaitingMember} from '@/features/reviewQueue/queueRules';
import type {ReviewValues} from '@/features/reviewQueue/reviewValues';
import type {QueuedReview, ReviewDraft} from '@/features/reviewQueue/schemas';
import {useIsOnline} from '@/hooks/useIsOnline';

type SubmissionResult = 'posted' | 'queued' | 'refused';

interface Submission {
  submit: (values: ReviewValues) => void;
  /** Waits for the result of an entry that became due without `submit`. */
  followEntry: () => void;
  isSending: boolean;
}

function getProgress(
  entry: QueuedReview | undefined,
  isOnline: boolean,
): SubmissionResult | 'sending' {
  if (entry === undefined) {
    return 'posted';
  }
  if (isAwaitingMember(entry)) {
    return 'refused';
  }
  return entry.state.type === 'pending' && isOnline ? 'sending' : 'queued';
}

/** Puts the review into the queue, and follows its entry to the result of the next attempt. */
export function useSubmission(
  draft: ReviewDraft,
  onAccept: (result: 'posted' | 'queued') => void,
): Submission {
  const enqueueReview = useSetAtom(enqueueReviewAtom);
  const entry = useQueuedReview(draft.place.id);
  const isAuthorSignedIn = useAtomValue(memberIdAtom) === draft.memberId;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [isFollowing, setIsFollowing] = useState(false);
  const progress =
    isFollowing && isAuthorSignedIn ? getProgress(entry, isOnline) : null;

  const finish = useEffectEvent((result: SubmissionResult) => {
    setIsFollowing(false);
    if (result !== 'refused') {
      onAccept(result);
    }
  });
  useEffect(() => {
    if (isFocused && progress !== null && progress !== 'sending') {
      finish(progress);
    }
  }, [isFocused, progress]);

  return {
    submit: values => {
      enqueueReview({...draft, values});
      setIsFollowing(true);
    },
    followEntry: () => setIsFollowing(true),
    isSending: progress === 'sending',
  };
}
