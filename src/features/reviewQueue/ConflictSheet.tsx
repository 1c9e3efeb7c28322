import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usePlaceQuery} from '@/api/places';
import {Button} from '@/components/Button';
import {ErrorNotice} from '@/components/ErrorNotice';
import {ModalSheet} from '@/components/ModalSheet';
import {SkeletonRows} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {ReviewContent} from '@/features/reviews/ReviewContent';

import {replaceExistingReviewAtom} from './queue';
import type {QueuedReview} from './schemas';

interface ConflictSheetProps {
  entry: QueuedReview;
  onReplace: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

/** Shows the member's existing review of the place before the entry may replace it. */
export function ConflictSheet({
  entry,
  onReplace,
  onDiscard,
  onClose,
}: ConflictSheetProps) {
  const {t} = useTranslation('review');
  const replaceExistingReview = useSetAtom(replaceExistingReviewAtom);
  const {data: place, isFetching, refetch} = usePlaceQuery(entry.place.id);
  const existingReview = place?.ownReview;
  return (
    <ModalSheet
      title={t('conflict.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            title={t('conflict.replace')}
            isDisabled={!existingReview}
            onPress={() => {
              replaceExistingReview(entry);
              onReplace();
            }}
          />
          <Button
            variant="neutral"
            title={t('conflict.discard')}
            onPress={onDiscard}
          />
        </>
      }>
      <View className="gap-4 px-gutter">
        <Text color="text-secondary">
          {t('conflict.message', {count: existingReview?.photos.length ?? 0})}
        </Text>
        {existingReview && (
          <View className="rounded-card border border-divider p-3">
            {/* A photo opens a screen, which this sheet would cover. */}
            <ReviewContent
              review={{...existingReview, photos: []}}
              place={place}
            />
          </View>
        )}
        {!existingReview && isFetching && <SkeletonRows rowCount={1} />}
        {!existingReview && !isFetching && (
          <ErrorNotice
            message={t('conflict.loadFailed')}
            onRetry={() => refetch()}
          />
        )}
      </View>
    </ModalSheet>
  );
}
