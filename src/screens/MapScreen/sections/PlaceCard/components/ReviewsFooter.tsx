import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceReviewsQuery} from '@/api/placeReviews';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ErrorNotice} from '@/components/ErrorNotice';
import {ListFooter} from '@/components/ListFooter';
import {Notice} from '@/components/Notice';
import {SkeletonRows} from '@/components/Skeleton';
import {useOpenReviewForm} from '@/features/reviews/useOpenReviewForm';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface ReviewsFooterProps {
  placeId: string;
  query: PlaceReviewsQuery;
  hiddenCount: number;
}

/** Whatever follows the loaded reviews: a state, a note on hidden authors, or the next page. */
export function ReviewsFooter({
  placeId,
  query,
  hiddenCount,
}: ReviewsFooterProps) {
  const {t} = useTranslation('card');
  const navigation = useAppNavigation();
  const openReviewForm = useOpenReviewForm();
  const isOnline = useIsOnline();
  if (query.isPending) {
    return <SkeletonRows rowCount={2} />;
  }
  if (query.data === undefined) {
    return (
      <View className="px-gutter py-3">
        {isOnline ? (
          <ErrorNotice
            message={t('reviews.loadFailed')}
            onRetry={() => query.refetch()}
          />
        ) : (
          <Notice
            tone="neutral"
            icon={CloudOff}
            message={t('reviews.offline')}
          />
        )}
      </View>
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={MessageSquarePlus}
        title={t('reviews.empty.title')}
        message={t('reviews.empty.message')}>
        <Button
          variant="secondary"
          title={t('reviews.empty.action')}
          onPress={() => openReviewForm(placeId)}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {hiddenCount > 0 && (
        <Notice
          tone="neutral"
          icon={EyeOff}
          message={t('reviews.hidden', {count: hiddenCount})}
          className="mx-gutter my-3">
          <Button
            isCompact
            variant="text"
            title={t('hiddenAuthors.manage')}
            label={t('hiddenAuthors.manageLabel')}
            onPress={() => navigation.navigate('HiddenAuthors')}
          />
        </Notice>
      )}
      <ListFooter query={query} />
    </>
  );
}
