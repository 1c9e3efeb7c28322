import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Feature, type PlaceSummary, type Review} from '@/api/generated/model';
import {Avatar} from '@/components/Avatar';
import {StarRating} from '@/components/StarRating';
import {Text} from '@/components/Text';
import {isNeutralNo} from '@/features/suitability/interior';
import {useFormatters} from '@/hooks/useFormatters';

import {FeatureTag} from './FeatureTag';
import {PhotoStrip} from './PhotoStrip';
import {listDetailKeys} from './accessDetails';

const FEATURES = Object.values(Feature);

interface ReviewContentProps {
  review: Review;
  /** Decides whether a missing lift is an obstacle. Without it, it is drawn as one. */
  place?: PlaceSummary;
  /** Drawn at the end of the author's line. */
  trailing?: ReactNode;
}

/** A review's author, score, date, text, answers and photos. The caller adds the padding. */
export function ReviewContent({review, place, trailing}: ReviewContentProps) {
  const {t} = useTranslation('card');
  const {formatDate} = useFormatters();
  const details = FEATURES.flatMap(feature => listDetailKeys(review, feature));
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={review.authorName} />
        <View className="flex-1">
          <Text weight="semibold">{review.authorName}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <StarRating score={review.score} size={15} />
            <Text size="caption" color="text-secondary" className="shrink">
              {t('reviews.visited', {date: formatDate(review.visitDate)})}
            </Text>
          </View>
        </View>
        {trailing}
      </View>
      {review.text !== '' && <Text selectable>{review.text}</Text>}
      <AnswerTags review={review} place={place} />
      {details.length > 0 && (
        <Text size="label" color="text-secondary">
          {details.map(key => t(`detail.${key}`)).join(' · ')}
        </Text>
      )}
      {review.photos.length > 0 && <PhotoStrip photos={review.photos} />}
    </View>
  );
}

function AnswerTags({review, place}: ReviewContentProps) {
  const {t} = useTranslation(['card', 'place']);
  const answers = (['yes', 'no'] as const).flatMap(answer =>
    FEATURES.filter(feature => review[feature] === answer).map(feature => ({
      feature,
      answer,
    })),
  );
  if (answers.length === 0) {
    return null;
  }
  const isNoNeutral = (feature: Feature) =>
    feature === 'ramp'
      ? review.stepFree === 'yes'
      : place !== undefined && isNeutralNo(place, feature);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {answers.map(({feature, answer}) => {
        const name = {feature: t(`place:featureShort.${feature}`)};
        return (
          <FeatureTag
            key={feature}
            status={answer}
            text={t(`chip.${answer}`, name)}
            label={answer === 'yes' ? t('chip.spokenYes', name) : undefined}
            isNoNeutral={isNoNeutral(feature)}
          />
        );
      })}
    </View>
  );
}
