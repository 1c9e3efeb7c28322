import {useAtom, useAtomValue, useStore} from 'jotai';
import {useEffect, useEffectEvent} from 'react';

import {useApi} from '@/api/ApiProvider';
import {useApplyReviewChange} from '@/api/reviews';
import {memberIdAtom} from '@/atoms/session';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsOnline} from '@/hooks/useIsOnline';

import {activeSendAtom, memberEntriesAtom, resetBackoffAtom} from './queue';
import {findNextEntry, getDueTime} from './queueRules';
import type {QueuedReview} from './schemas';
import {sendQueuedReview} from './sendQueuedReview';

/** Sends the signed-in member's entries, one at a time, as each becomes due. */
export function useReviewQueueSync(): void {
  const api = useApi();
  const store = useStore();
  const onPlaceChange = useApplyReviewChange();
  const memberId = useAtomValue(memberIdAtom);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const entries = useAtomValue(memberEntriesAtom);
  const [activeSend, setActiveSend] = useAtom(activeSendAtom);
  const isSending = activeSend !== null;

  // Runs on launch, foreground, reconnect and sign-in.
  useEffect(() => {
    if (isOnline && isForeground) {
      store.set(resetBackoffAtom);
    }
  }, [store, isOnline, isForeground, memberId]);

  const sendEntry = useEffectEvent(async (entry: QueuedReview) => {
    // `api` and `memberId` come from one render, so the token is this member's.
    if (entry.memberId === memberId) {
      const result = sendQueuedReview(entry, {api, store, onPlaceChange});
      setActiveSend({result});
      await result;
      setActiveSend(null);
    }
  });

  // Timers stop in the background, so `isForeground` schedules the entry again.
  useEffect(() => {
    const entry = findNextEntry(entries);
    if (entry === undefined || !isOnline || isSending) {
      return;
    }
    const delayMs = Math.max(getDueTime(entry) - Date.now(), 0);
    const timer = setTimeout(() => sendEntry(entry), delayMs);
    return () => clearTimeout(timer);
  }, [entries, isOnline, isForeground, isSending]);
}
