import type {MyReview} from '@/api/generated/model';
import {useMyReviewsQuery} from '@/api/reviews';
import {useQueuedReviews} from '@/features/reviewQueue/queue';
import type {QueuedReview} from '@/features/reviewQueue/schemas';

export type MyReviewItem = QueuedReview | MyReview;

interface MyReviewItems {
  /** Queue entries first, each replacing the posted review of its place. */
  items: MyReviewItem[];
  /** Undefined until the server has answered. */
  totalCount: number | undefined;
  query: ReturnType<typeof useMyReviewsQuery>;
}

export function useMyReviewItems(): MyReviewItems {
  const query = useMyReviewsQuery();
  const entries = useQueuedReviews();
  const reviews = query.data?.reviews ?? [];
  const queuedPlaceIds = new Set(entries.map(({place}) => place.id));
  const reviewedPlaceIds = new Set(reviews.map(({placeId}) => placeId));
  const newEntryCount = entries.filter(
    entry => !entry.isPosted && !reviewedPlaceIds.has(entry.place.id),
  ).length;
  return {
    items: [
      ...[...entries].reverse(),
      ...reviews.filter(({placeId}) => !queuedPlaceIds.has(placeId)),
    ],
    totalCount: query.data && query.data.totalCount + newEntryCount,
    query,
  };
}
