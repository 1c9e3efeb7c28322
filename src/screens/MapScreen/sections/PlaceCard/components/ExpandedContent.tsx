import {useAtomValue} from 'jotai';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Place, Review} from '@/api/generated/model';
import {usePlaceReviewsQuery} from '@/api/placeReviews';
import {BottomPanelList} from '@/components/BottomPanelList';
import {Heading} from '@/components/Heading';
import {RowDivider, SectionBand} from '@/components/Separators';
import {Text} from '@/components/Text';
import {hiddenAuthorsAtom} from '@/features/hiddenAuthors/hiddenAuthors';
import {PhotoStrip} from '@/features/reviews/PhotoStrip';

import {ReviewOptionsSheet} from '../modals/ReviewOptionsSheet';
import {ContactSection} from './ContactSection';
import {EvidenceSection} from './EvidenceSection';
import {ReviewRow} from './ReviewRow';
import {ReviewsFooter} from './ReviewsFooter';

interface ExpandedContentProps {
  placeId: string;
  place: Place | undefined;
  overview: ReactNode;
}

export function ExpandedContent({
  placeId,
  place,
  overview,
}: ExpandedContentProps) {
  const query = usePlaceReviewsQuery(placeId);
  const hiddenAuthors = useAtomValue(hiddenAuthorsAtom);
  const [selectedReview, setSelectedReview] = useState<Review | null>(null);
  const loadedReviews = query.data ?? [];
  const reviews = loadedReviews.filter(
    review => !hiddenAuthors.some(({userId}) => userId === review.userId),
  );
  return (
    <>
      <BottomPanelList
        data={reviews}
        keyExtractor={review => review.id}
        renderItem={({item}) => (
          <ReviewRow
            review={item}
            place={place}
            onOptionsPress={() => setSelectedReview(item)}
          />
        )}
        ItemSeparatorComponent={RowDivider}
        // The default scrolls past the header when the first page arrives.
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <>
            {overview}
            {place && <PlaceDetails place={place} reviews={reviews} />}
          </>
        }
        ListFooterComponent={
          place && (
            <ReviewsFooter
              placeId={placeId}
              query={query}
              hiddenCount={loadedReviews.length - reviews.length}
            />
          )
        }
      />
      {selectedReview && (
        <ReviewOptionsSheet
          review={selectedReview}
          onClose={() => setSelectedReview(null)}
        />
      )}
    </>
  );
}

function PlaceDetails({place, reviews}: {place: Place; reviews: Review[]}) {
  const {t} = useTranslation('card');
  const photos = reviews
    .filter(review => review.status === 'visible')
    .flatMap(review => review.photos);
  return (
    <>
      <EvidenceSection place={place} />
      {photos.length > 0 && (
        <>
          <SectionBand />
          <View className="gap-3 px-gutter py-4">
            <Heading>{t('photos.title')}</Heading>
            <PhotoStrip photos={photos} />
          </View>
        </>
      )}
      <ContactSection place={place} />
      <SectionBand />
      <Heading className="px-gutter pt-4">
        {t('reviews.title')}
        {place.reviewCount > 0 && (
          <Text size="subheading" color="text-secondary">
            {` ${place.reviewCount}`}
          </Text>
        )}
      </Heading>
    </>
  );
}
