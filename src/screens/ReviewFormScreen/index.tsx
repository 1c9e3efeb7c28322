import {useAtomValue} from 'jotai';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';

import {usePlaceQuery} from '@/api/places';
import {memberIdAtom} from '@/atoms/session';
import {ErrorState} from '@/components/ErrorState';
import {Screen} from '@/components/Screen';
import {SignInPrompt} from '@/components/SignInPrompt';
import {usePlaceText} from '@/features/places/usePlaceText';
import type {ScreenProps} from '@/navigation/types';

import {FormSkeleton} from './components/FormSkeleton';
import {useFormSource} from './hooks/useFormSource';
import {LockedReview} from './sections/LockedReview';
import {ReviewEditor} from './sections/ReviewEditor';

export function ReviewFormScreen({route}: ScreenProps<'ReviewForm'>) {
  const {placeId} = route.params;
  const {t} = useTranslation('review');
  const {getPlaceName} = usePlaceText();
  const isSignedIn = useAtomValue(memberIdAtom) !== null;
  const placeQuery = usePlaceQuery(placeId);
  const source = useFormSource(placeId, placeQuery);
  const place = source?.draft.place ?? placeQuery.data;

  function renderContent() {
    if (source?.lockedReview) {
      return isSignedIn && <LockedReview review={source.lockedReview} />;
    }
    if (source) {
      // The editor stays mounted after a 401, so that its submission continues after Sign-in.
      return (
        <ReviewEditor
          key={`${source.draft.memberId}/${placeId}`}
          source={source}
          place={placeQuery.data}
          isSignedIn={isSignedIn}
        />
      );
    }
    if (placeQuery.isError && !placeQuery.isFetching) {
      return (
        isSignedIn && (
          <ErrorState
            title={t('loadFailed')}
            onRetry={() => placeQuery.refetch()}
          />
        )
      );
    }
    return isSignedIn && <FormSkeleton />;
  }

  return (
    <Screen isTask title={place ? getPlaceName(place) : t('title')}>
      {!isSignedIn && <SignInPrompt icon={Pencil} message={t('signedOut')} />}
      {renderContent()}
    </Screen>
  );
}
