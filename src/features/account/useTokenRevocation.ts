import {useMutation} from '@tanstack/react-query';
import {atom, useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {createApi} from '@/api/client';
import {parseRequestFailure} from '@/api/errors';
import {adaptersAtom} from '@/atoms/adapters';
import {memberIdAtom} from '@/atoms/session';
import {
  type SignedOutSession,
  removeSignedOutSessionAtom,
  signedOutSessionsAtom,
} from '@/atoms/signedOutSessions';
import {deleteDiscardedReview} from '@/features/reviewQueue/deleteDiscardedReview';
import {activeSendAtom, removeRevisionAtom} from '@/features/reviewQueue/queue';
import {allEntriesAtom} from '@/features/reviewQueue/storage';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsOnline} from '@/hooks/useIsOnline';

const RETRY_INTERVAL_MS = 60_000;

/** Deletes the member's discarded reviews first, since that needs the token. */
const revokeSessionAtom = atom(
  null,
  async (get, set, session: SignedOutSession) => {
    const api = createApi(get(adaptersAtom).config.apiUrl, session.token);
    // Once the member signs in again, the review queue sends their deletions.
    const findDiscardedEntry = () =>
      get(allEntriesAtom).find(
        ({discardedAt, memberId}) =>
          discardedAt !== null &&
          memberId === session.memberId &&
          memberId !== get(memberIdAtom),
      );
    try {
      let entry = findDiscardedEntry();
      while (entry) {
        // A deletion must not overtake the request that creates its review.
        await get(activeSendAtom)?.result;
        await deleteDiscardedReview(entry, api);
        set(removeRevisionAtom, entry.revisionId);
        entry = findDiscardedEntry();
      }
      await api.revokeToken();
    } catch (error) {
      // A 401 means that the token is already invalid.
      if (parseRequestFailure(error).status !== 401) {
        throw error;
      }
    }
    await set(removeSignedOutSessionAtom, session);
  },
);

/** Revokes signed-out tokens, oldest first. A failure is retried every minute, and on launch, foreground and reconnection. */
export function useTokenRevocation(): void {
  const [session] = useAtomValue(signedOutSessionsAtom);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const revokeSession = useSetAtom(revokeSessionAtom);
  const {mutate} = useMutation<void, Error, SignedOutSession>({
    mutationFn: revokeSession,
  });
  useEffect(() => {
    if (session === undefined || !isOnline || !isForeground) {
      return;
    }
    mutate(session);
    const timer = setInterval(() => mutate(session), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, isOnline, isForeground, mutate]);
}
