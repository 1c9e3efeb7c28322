import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import type {PublicPlace} from '@/api/generated/model';
import {mayHaveClosed, usePlaceQuery} from '@/api/places';
import {Notice} from '@/components/Notice';
import {PlaceRow} from '@/features/places/PlaceRow';
import {SaveButton} from '@/features/storedPlaces/SaveButton';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Refreshes its place while on screen, so that suitability rests on the latest reviews. */
export function SavedPlaceRow({savedPlace}: {savedPlace: PublicPlace}) {
  const {t} = useTranslation(['place', 'card']);
  const navigation = useAppNavigation();
  const query = usePlaceQuery(savedPlace.id);
  const isOnline = useIsOnline();
  const isGone = mayHaveClosed(query);
  const place = query.data ?? savedPlace;
  return (
    <>
      <PlaceRow
        place={place}
        onPress={() =>
          navigation.popTo('Map', {target: {type: 'place', placeId: place.id}})
        }
        trailing={<SaveButton place={place} />}
      />
      {(isGone || (isOnline && query.isError)) && (
        <Notice
          tone="warning"
          icon={isGone ? MapPinOff : CloudOff}
          message={t(isGone ? 'mayHaveClosed' : 'card:refreshFailed')}
          className="mx-gutter mb-3"
        />
      )}
    </>
  );
}
