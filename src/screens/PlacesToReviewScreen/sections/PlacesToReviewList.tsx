import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated/model';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {IconButton} from '@/components/IconButton';
import {IntroducedList} from '@/components/IntroducedList';
import {SkeletonRows} from '@/components/Skeleton';
import {PlaceRow} from '@/features/places/PlaceRow';
import {usePlaceText} from '@/features/places/usePlaceText';
import {useOpenReviewForm} from '@/features/reviews/useOpenReviewForm';
import {ExploreMapButton} from '@/features/storedPlaces/ExploreMapButton';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {usePlacesToReview} from '../hooks/usePlacesToReview';

export function PlacesToReviewList() {
  const {t} = useTranslation('saved', {keyPrefix: 'toReview'});
  const {places, isError, retry} = usePlacesToReview();
  const pendingState = isError ? (
    <ErrorState title={t('loadFailed')} onRetry={retry} />
  ) : (
    <SkeletonRows />
  );
  return (
    <IntroducedList
      introduction={t('introduction')}
      data={places ?? []}
      keyExtractor={place => place.id}
      renderItem={({item}) => <PlaceToReviewRow place={item} />}
      ListEmptyComponent={
        places === null ? (
          pendingState
        ) : (
          <EmptyState
            icon={CircleCheck}
            title={t('empty.title')}
            message={t('empty.message')}>
            <ExploreMapButton />
          </EmptyState>
        )
      }
    />
  );
}

function PlaceToReviewRow({place}: {place: PlaceSummary}) {
  const {t} = useTranslation('saved', {keyPrefix: 'toReview'});
  const navigation = useAppNavigation();
  const openReviewForm = useOpenReviewForm();
  const name = usePlaceText().getPlaceName(place);
  return (
    <PlaceRow
      place={place}
      // The stored copy is not refreshed here, so its suitability may be outdated.
      tags={[]}
      onPress={() =>
        navigation.popTo('Map', {target: {type: 'place', placeId: place.id}})
      }
      trailing={
        <IconButton
          icon={Pencil}
          color="primary"
          label={t('action', {name})}
          onPress={() => openReviewForm(place.id)}
        />
      }
    />
  );
}
