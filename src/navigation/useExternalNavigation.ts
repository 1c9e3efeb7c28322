import {
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/atoms/adapters';
import {isSignInRequiredAtom} from '@/atoms/session';
import {useToast} from '@/hooks/useToast';

import {parseDeepLink} from './deepLinks';
import type {RootStackParams} from './types';

/** Follows links, notification taps and a 401. `navigation` is null until the navigator is ready. */
export function useExternalNavigation(
  navigation: NavigationContainerRef<RootStackParams> | null,
): void {
  const {t} = useTranslation();
  const showToast = useToast();
  const {linking, pushGateway} = useAdapters();
  const [isSignInRequired, setIsSignInRequired] = useAtom(isSignInRequiredAtom);

  useEffect(() => {
    if (navigation === null) {
      return;
    }
    const openUrl = (url: string) => {
      const link = parseDeepLink(url);
      if (link === null) {
        showToast(t('errors.unknownLink'));
      } else if (link.type === 'place') {
        navigation.dispatch(StackActions.popTo('Map', {target: link}));
      } else {
        navigation.navigate('PlacesToReview');
      }
    };
    const subscriptions = [
      linking.onUrl(openUrl),
      pushGateway.onPress(openUrl),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigation, linking, pushGateway, showToast, t]);

  useEffect(() => {
    if (navigation !== null && isSignInRequired) {
      setIsSignInRequired(false);
      navigation.navigate('SignIn', {isSessionExpired: true}, {merge: true});
    }
  }, [navigation, isSignInRequired, setIsSignInRequired]);
}
