import {
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useEffect} from 'react';
import * as v from 'valibot';

import {createPersistedAtom} from '@/atoms/persistedAtom';
import {memberIdAtom} from '@/atoms/session';
import type {RootStackParams} from '@/navigation/types';

/** The place whose review form waits for the camera or the library. The system may end the app meanwhile. */
export const photoPickerPlaceIdAtom = createPersistedAtom<string | null>({
  key: 'photoPickerPlaceId',
  version: 1,
  schema: v.nullable(v.string()),
  defaultValue: null,
});

/** Reopens that form, with its draft, above its card. `navigation` is null until the navigator is ready. */
export function useResumedReviewForm(
  navigation: NavigationContainerRef<RootStackParams> | null,
): void {
  const store = useStore();
  useEffect(() => {
    const placeId = store.get(photoPickerPlaceIdAtom);
    if (navigation === null || placeId === null) {
      return;
    }
    store.set(photoPickerPlaceIdAtom, null);
    if (store.get(memberIdAtom) !== null) {
      const target = {type: 'place', placeId};
      navigation.dispatch(StackActions.popTo('Map', {target}));
      navigation.navigate('ReviewForm', {placeId});
    }
  }, [navigation, store]);
}
