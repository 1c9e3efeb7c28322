import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {useApplyPlaceUpdate} from '@/api/places';
import {useAdapters} from '@/atoms/adapters';
import {tokenAtom} from '@/atoms/session';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsOnline} from '@/hooks/useIsOnline';

/**
 * Keeps the socket open while a member uses the app. The server sends every changed place
 * and the phone ignores those it does not show, so the server never learns which it does.
 */
export function useLivePlaceUpdates(): void {
  const {liveConnection} = useAdapters();
  const token = useAtomValue(tokenAtom);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const applyPlaceUpdate = useApplyPlaceUpdate();

  useEffect(
    () => liveConnection.onPlaceChange(applyPlaceUpdate),
    [liveConnection, applyPlaceUpdate],
  );

  useEffect(() => {
    if (token !== null && isForeground && isOnline) {
      return liveConnection.connect(token);
    }
  }, [liveConnection, token, isForeground, isOnline]);
}
