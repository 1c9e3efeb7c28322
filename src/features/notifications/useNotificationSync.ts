import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useApi} from '@/api/ApiProvider';
import {
  buildNotificationsKey,
  useNotificationsQuery,
} from '@/api/notifications';
import {useAdapters} from '@/atoms/adapters';
import {memberIdAtom} from '@/atoms/session';
import {useIsOnline} from '@/hooks/useIsOnline';

import {displayNewNotifications} from './display';
import {usePushPermission} from './usePushPermission';

/** Displays what the socket sends, and what a fetch finds that the socket missed. */
export function useNotificationSync(): void {
  const {t} = useTranslation('notifications');
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const memberId = useAtomValue(memberIdAtom);
  const latestNotifications =
    useNotificationsQuery().data?.pages[0]?.notifications;
  useDeviceRegistration();

  useEffect(() => {
    if (latestNotifications) {
      void displayNewNotifications(adapters, t, latestNotifications);
    }
  }, [adapters, t, latestNotifications]);

  useEffect(() => {
    if (memberId === null) {
      return;
    }
    const refetchList = () =>
      queryClient.invalidateQueries({
        queryKey: buildNotificationsKey(memberId),
      });
    const subscriptions = [
      adapters.liveConnection.onConnect(refetchList),
      adapters.pushGateway.onMessage(notification => {
        void displayNewNotifications(adapters, t, [notification]);
        void refetchList();
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [adapters, t, queryClient, memberId]);
}

/** Never prompts. A failure is retried at the next launch or reconnection. */
function useDeviceRegistration(): void {
  const api = useApi();
  const {config, pushGateway} = useAdapters();
  const memberId = useAtomValue(memberIdAtom);
  const isOnline = useIsOnline();
  const {permission} = usePushPermission();
  const {mutate: registerDevice} = useMutation({
    mutationFn: async () =>
      api.registerDevice({
        token: await pushGateway.register(),
        platform: config.platform,
      }),
  });
  useEffect(() => {
    if (memberId !== null && isOnline && permission === 'granted') {
      registerDevice();
    }
  }, [memberId, isOnline, permission, registerDevice]);
}
