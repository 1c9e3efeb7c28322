import type {PlaceSummary} from '@/api/generated/model';

import {type RecentDestination, isRecent} from './recentDestinations';

/** Recent destinations come first, since the member has more likely been there. */
export function listPlacesToReview(
  destinations: RecentDestination[],
  savedPlaces: PlaceSummary[],
  reviewedPlaceIds: string[],
): PlaceSummary[] {
  const places = [
    ...destinations.filter(isRecent).map(({place}) => place),
    ...savedPlaces,
  ];
  const placesById = new Map(places.map(place => [place.id, place]));
  reviewedPlaceIds.forEach(placeId => placesById.delete(placeId));
  return [...placesById.values()];
}
