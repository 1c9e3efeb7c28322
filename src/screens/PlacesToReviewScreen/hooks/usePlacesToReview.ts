import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import type {PlaceSummary} from '@/api/generated/model';
import {useMyReviewsQuery} from '@/api/reviews';
import {useQueuedReviews} from '@/features/reviewQueue/queue';
import {listPlacesToReview} from '@/features/storedPlaces/placesToReview';
import {recentDestinationsAtom} from '@/features/storedPlaces/recentDestinations';
import {savedPlacesAtom} from '@/features/storedPlaces/savedPlaces';

interface PlacesToReview {
  /** Null until all of the member's reviews have loaded. */
  places: PlaceSummary[] | null;
  isError: boolean;
  retry: () => void;
}

/** Compares on the phone, so that no request names a saved place or a destination. */
export function usePlacesToReview(): PlacesToReview {
  const destinations = useAtomValue(recentDestinationsAtom);
  const savedPlaces = useAtomValue(savedPlacesAtom);
  const queuedReviews = useQueuedReviews();
  const {data, hasNextPage, isFetching, isError, fetchNextPage, refetch} =
    useMyReviewsQuery();

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);

  const reviewedPlaceIds = [...(data?.reviews ?? []), ...queuedReviews].map(
    review => review.place.id,
  );
  const places = listPlacesToReview(
    destinations,
    savedPlaces,
    reviewedPlaceIds,
  );
  const hasAllReviews = data !== undefined && !hasNextPage;
  return {
    places: hasAllReviews || places.length === 0 ? places : null,
    isError: isError && !isFetching,
    retry: () => refetch(),
  };
}
