import {useMutation} from '@tanstack/react-query';
import {atom, useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {createApi} from '@/api/client';
import {adaptersAtom} from '@/atoms/adapters';
import {isRevocationPendingAtom} from '@/atoms/session';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsOnline} from '@/hooks/useIsOnline';

/** A 401 means that the token is already invalid. */
const REVOKED_STATUSES = [204, 401];

/** A sign-in during either await resets the flag, and the keychain then holds the new token. */
const revokeStoredTokenAtom = atom(null, async (get, set) => {
  const {config, tokenStorage} = get(adaptersAtom);
  const token = await tokenStorage.getToken();
  if (!get(isRevocationPendingAtom)) {
    return;
  }
  await createApi(config.apiUrl, token).revokeToken({
    validateStatus: status => REVOKED_STATUSES.includes(status),
  });
  if (get(isRevocationPendingAtom)) {
    set(isRevocationPendingAtom, false);
    await tokenStorage.clearToken();
  }
});

/** Revokes the token after a sign-out. A failure is retried on launch, foreground and reconnection. */
export function useTokenRevocation(): void {
  const isRevocationPending = useAtomValue(isRevocationPendingAtom);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const revokeStoredToken = useSetAtom(revokeStoredTokenAtom);
  const {mutate} = useMutation({mutationFn: () => revokeStoredToken()});
  useEffect(() => {
    if (isRevocationPending && isOnline && isForeground) {
      mutate();
    }
  }, [isRevocationPending, isOnline, isForeground, mutate]);
}
