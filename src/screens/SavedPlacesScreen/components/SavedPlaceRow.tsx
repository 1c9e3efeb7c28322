import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import type {PublicPlace} from '@/api/generated/model';
import {mayHaveClosed, usePlaceQuery} from '@/api/places';
import {Notice} from '@/components/Notice';
import {PlaceRow} from '@/features/places/PlaceRow';
import {SaveButton} from '@/features/storedPlaces/SaveButton';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Refreshes its place while on screen, so that suitability rests on the latest reviews. */
export function SavedPlaceRow({savedPlace}: {savedPlace: PublicPlace}) {
  const {t} = useTranslation('place');
  const navigation = useAppNavigation();
  const query = usePlaceQuery(savedPlace.id);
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
      {mayHaveClosed(query) && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          message={t('mayHaveClosed')}
          className="mx-gutter mb-3"
        />
      )}
    </>
  );
}
