import type {NavigationContainerRef} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import type {RootStackParams} from '@/navigation/types';

import {resumeSignInAtom} from './pendingSignIn';

/** Reopens the code step when the app was ended during a sign-in. `navigation` is null until the navigator is ready. */
export function useResumedSignIn(
  navigation: NavigationContainerRef<RootStackParams> | null,
): void {
  const resumeSignIn = useSetAtom(resumeSignInAtom);
  useEffect(() => {
    const pending = navigation && resumeSignIn();
    if (pending) {
      navigation.navigate('SignIn', {reviewPlaceId: pending.reviewPlaceId});
    }
  }, [navigation, resumeSignIn]);
}
