import {
  type NavigationAction,
  StackActions,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useAppNavigation} from '@/navigation/useAppNavigation';

interface LeaveGuard {
  /** True while a navigation waits for the member's answer. */
  isAsking: boolean;
  /** Continues that navigation, or else closes the screen, without asking. */
  leave: () => void;
  stay: () => void;
}

/** Holds back Close, Back, the swipe and links while `isActive`. */
export function useLeaveGuard(isActive: boolean): LeaveGuard {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [allowedAction, setAllowedAction] = useState<NavigationAction>();

  usePreventRemove(isActive && !allowedAction, ({data}) =>
    setBlockedAction(data.action),
  );

  // The guard lifts on the next render, so the dispatch waits for it.
  useEffect(() => {
    if (allowedAction) {
      navigation.dispatch(allowedAction);
    }
  }, [navigation, allowedAction]);

  return {
    isAsking: blockedAction !== undefined,
    leave: () => {
      setAllowedAction(blockedAction ?? StackActions.pop());
      setBlockedAction(undefined);
    },
    stay: () => setBlockedAction(undefined),
  };
}
