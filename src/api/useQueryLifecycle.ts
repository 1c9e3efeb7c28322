import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useAdapters} from '@/atoms/adapters';
import {memberIdAtom} from '@/atoms/session';

import {SESSION_QUERY_KEY} from './queryClient';

/** Tells React Query about connectivity, the foreground and the end of a session. */
export function useQueryLifecycle(): void {
  const {connectivity} = useAdapters();
  const queryClient = useQueryClient();
  const memberId = useAtomValue(memberIdAtom);

  useEffect(() => {
    onlineManager.setEventListener(connectivity.onOnlineChange);
  }, [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () => () =>
      queryClient.removeQueries({queryKey: [SESSION_QUERY_KEY, memberId]}),
    [queryClient, memberId],
  );
}
