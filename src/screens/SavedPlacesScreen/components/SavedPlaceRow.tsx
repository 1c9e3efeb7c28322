import {useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import type {PublicPlace} from '@/api/generated/model';
import {mayHaveClosed, useSavedPlaceQuery} from '@/api/places';
import {Notice} from '@/components/Notice';
import {PlaceRow} from '@/features/places/PlaceRow';
import {SaveButton} from '@/features/storedPlaces/SaveButton';
import {savedPlacesAtom} from '@/features/storedPlaces/savedPlaces';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Refreshes its place while on screen, so that suitability rests on the latest reviews. */
export function SavedPlaceRow({savedPlace}: {savedPlace: PublicPlace}) {
  const {t} = useTranslation(['place', 'card']);
  const navigation = useAppNavigation();
  const query = useSavedPlaceQuery(savedPlace.id);
  const isOnline = useIsOnline();
  // Live updates reach the stored copy. A place that was just removed has none.
  const storedPlace = useAtomValue(savedPlacesAtom).find(
    ({id}) => id === savedPlace.id,
  );
  const place = storedPlace ?? query.data ?? savedPlace;
  const isGone = !place.isListed || mayHaveClosed(query);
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
