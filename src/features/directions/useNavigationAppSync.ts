import {useMutation} from '@tanstack/react-query';
import {useAtom, useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {useApi} from '@/api/ApiProvider';
import {memberIdAtom} from '@/atoms/session';
import {useIsOnline} from '@/hooks/useIsOnline';

import {NAVIGATION_APP_IDS, type NavigationAppId} from './navigationApps';
import {preferredAppIdAtom} from './preferredApp';

/**
 * Sends the phone's choice to the member's account; a phone without one takes the account's.
 * A failure is retried at the next launch, sign-in or reconnection.
 */
export function useNavigationAppSync(): void {
  const api = useApi();
  const memberId = useAtomValue(memberIdAtom);
  const isOnline = useIsOnline();
  const [preferredAppId, setPreferredAppId] = useAtom(preferredAppIdAtom);

  const {mutate: syncApp} = useMutation({
    // Mutations of one scope run in order, so the last choice wins.
    scope: {id: 'navigationApp'},
    mutationFn: async (appId: NavigationAppId | null) => {
      const {preferredNavApp} = (await api.getMe()).data;
      if (appId === null) {
        const accountAppId = NAVIGATION_APP_IDS.find(
          id => id === preferredNavApp,
        );
        if (accountAppId) {
          setPreferredAppId(currentAppId => currentAppId ?? accountAppId);
        }
      } else if (appId !== preferredNavApp) {
        await api.updateMe({preferredNavApp: appId});
      }
    },
  });

  useEffect(() => {
    if (memberId !== null && isOnline) {
      syncApp(preferredAppId);
    }
  }, [memberId, isOnline, preferredAppId, syncApp]);
}
