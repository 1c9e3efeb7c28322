import {useAtomValue} from 'jotai';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary, Review} from '@/api/generated/model';
import {memberIdAtom} from '@/atoms/session';
import {IconButton} from '@/components/IconButton';
import {Notice} from '@/components/Notice';
import {ReviewContent} from '@/features/reviews/ReviewContent';
import {useOpenReviewForm} from '@/features/reviews/useOpenReviewForm';

interface ReviewRowProps {
  review: Review;
  place: PlaceSummary | undefined;
  onOptionsPress: () => void;
}

export function ReviewRow({review, place, onOptionsPress}: ReviewRowProps) {
  const {t} = useTranslation('card');
  const openReviewForm = useOpenReviewForm();
  const isOwn = useAtomValue(memberIdAtom) === review.userId;
  const action = isOwn
    ? {
        icon: Pencil,
        label: t('reviews.edit'),
        onPress: () => openReviewForm(review.placeId),
      }
    : {
        icon: EllipsisVertical,
        label: t('reviews.options', {name: review.authorName}),
        onPress: onOptionsPress,
      };
  return (
    <View className="gap-2.5 px-gutter pb-4 pt-3">
      <ReviewContent
        review={review}
        place={place}
        trailing={
          <IconButton {...action} color="text-secondary" className="-mr-3" />
        }
      />
      {review.status === 'reported' && (
        <Notice tone="warning" icon={Flag} message={t('reviews.reported')} />
      )}
    </View>
  );
}
