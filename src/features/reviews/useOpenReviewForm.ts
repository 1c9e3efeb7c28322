import {useAtomValue} from 'jotai';

import {memberAtom} from '@/atoms/session';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Returns `openReviewForm`. A visitor, or a member without a display name, goes through Sign-in first. */
export function useOpenReviewForm(): (placeId: string) => void {
  const navigation = useAppNavigation();
  const member = useAtomValue(memberAtom);
  return placeId => {
    if (member?.displayName) {
      navigation.navigate('ReviewForm', {placeId});
    } else {
      navigation.navigate('SignIn', {reviewPlaceId: placeId});
    }
  };
}
