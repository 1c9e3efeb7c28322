import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {StarRating} from '@/components/StarRating';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {usePlaceText} from '@/features/places/usePlaceText';
import {getLocalDate} from '@/features/reviewQueue/reviewValues';
import {useOpenReviewForm} from '@/features/reviews/useOpenReviewForm';
import {useFormatters} from '@/hooks/useFormatters';

import type {MyReviewItem} from './useMyReviewItems';
import {useStatusTags} from './useStatusTags';

interface MyReviewRowProps {
  item: MyReviewItem;
  /** Adds the first lines of the review's text. */
  hasExcerpt?: boolean;
  /** Sets the horizontal padding. */
  className: string;
}

/** Opens the review form. */
export function MyReviewRow({
  item,
  hasExcerpt = false,
  className,
}: MyReviewRowProps) {
  const {t} = useTranslation(['myReviews', 'common']);
  const {formatDate} = useFormatters();
  const {getPlaceName} = usePlaceText();
  const openReviewForm = useOpenReviewForm();
  const tags = useStatusTags(item);
  const {score, visitDate, text} = 'state' in item ? item.values : item;
  const placeName = getPlaceName(item.place);
  const dateText =
    visitDate === getLocalDate() ? t('today') : formatDate(visitDate);
  const labelParts = [
    placeName,
    t('common:scoreOutOfFive', {score}),
    dateText,
    ...tags.map(tag => tag.text),
  ];
  return (
    <TouchTarget
      label={labelParts.join(', ')}
      onPress={() => openReviewForm(item.place.id)}
      className={clsx(
        'flex-row items-center gap-2 py-3 active:bg-surface-muted',
        className,
      )}>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="max-w-full">
            <Text weight="medium" numberOfLines={2}>
              {placeName}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <StarRating score={score} size={15} />
              <Text size="label" color="text-secondary">
                {dateText}
              </Text>
            </View>
          </View>
          {tags.map(tag => (
            <Tag key={tag.text} {...tag} />
          ))}
        </View>
        {hasExcerpt && text !== '' && (
          <Text size="label" color="text-secondary" numberOfLines={2}>
            {text}
          </Text>
        )}
      </View>
      <Icon glyph={ChevronRight} size={20} color="text-secondary" />
    </TouchTarget>
  );
}
