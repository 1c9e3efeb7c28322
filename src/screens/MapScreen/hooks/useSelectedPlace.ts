import {useStore} from 'jotai';
import {useEffect} from 'react';

import type {PlaceSummary} from '@/api/generated/model';
import {usePlaceQuery} from '@/api/places';
import {cameraAtom} from '@/features/map/viewport';

import type {CameraControl} from './useCamera';
import type {CardPanel} from './usePanel';

/** Returns the open card's place, and keeps it centred in the strip of map above the card. */
export function useSelectedPlace(
  card: CardPanel | null,
  cardHeight: number,
  moveCamera: CameraControl['moveCamera'],
): PlaceSummary | undefined {
  const store = useStore();
  const place =
    usePlaceQuery(card?.placeId ?? null, card?.summary).data ?? card?.summary;
  const lat = place?.lat;
  const lng = place?.lng;

  useEffect(() => {
    if (card !== null && lat !== undefined && lng !== undefined) {
      const zoom = Math.max(store.get(cameraAtom).zoom, card.minZoom ?? 0);
      moveCamera({center: {lat, lng}, zoom});
    }
  }, [card, cardHeight, lat, lng, moveCamera, store]);

  return place;
}
