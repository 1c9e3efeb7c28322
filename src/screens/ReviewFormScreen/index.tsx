import {useAtomValue} from 'jotai';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';

import {usePlaceQuery} from '@/api/places';
import {memberIdAtom} from '@/atoms/session';
import {ErrorState} from '@/components/ErrorState';
import {Screen} from '@/components/Screen';
import {ScreenScrollView} from '@/components/ScreenScrollView';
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
    if (source && !source.lockedReview) {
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
    if (!isSignedIn) {
      return null;
    }
    if (source?.lockedReview) {
      return <LockedReview review={source.lockedReview} />;
    }
    if (placeQuery.isError && !placeQuery.isFetching) {
      return (
        <ScreenScrollView>
          <ErrorState
            title={t('loadFailed')}
            onRetry={() => placeQuery.refetch()}
          />
        </ScreenScrollView>
      );
    }
    return <FormSkeleton />;
  }

  return (
    <Screen isTask title={place ? getPlaceName(place) : t('title')}>
      {!isSignedIn && <SignInPrompt icon={Pencil} message={t('signedOut')} />}
      {renderContent()}
    </Screen>
  );
}
