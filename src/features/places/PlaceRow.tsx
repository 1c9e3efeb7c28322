import clsx from 'clsx';
import Award from 'lucide-react-native/icons/award';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewInstance} from 'react-native';

import type {PlaceSummary} from '@/api/generated/model';
import {Icon} from '@/components/Icon';
import {Star} from '@/components/Star';
import {Tag, type TagProps} from '@/components/Tag';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {useDistanceMeters} from '@/features/location/useDistanceMeters';
import {useSuitabilityTag} from '@/features/suitability/useSuitabilityTag';
import {useFormatters} from '@/hooks/useFormatters';

import {getPlaceIcon} from './icons';
import {usePlaceText} from './usePlaceText';

interface PlaceRowProps {
  ref?: Ref<ViewInstance>;
  place: PlaceSummary;
  onPress: () => void;
  /** Replaces the suitability and badge tags. */
  tags?: TagProps[];
  /** A separate 48 dp control at the top right. */
  trailing?: ReactNode;
}

export function PlaceRow({ref, place, onPress, tags, trailing}: PlaceRowProps) {
  const {t} = useTranslation(['place', 'common']);
  const {getPlaceName} = usePlaceText();
  const {formatDistance} = useFormatters();
  const distance = formatDistance(useDistanceMeters(place));
  const defaultTags = useDefaultTags(place);
  const shownTags = tags ?? defaultTags;
  const name = getPlaceName(place);
  const kind = t(`subcategory.${place.subcategory}`);
  const caption = (name === kind ? [distance] : [kind, distance]).join(' · ');
  const rating =
    place.reviewCount === 0
      ? [t('noReviews')]
      : [
          t('common:scoreOutOfFive', {score: place.avgScore}),
          t('reviewCount', {count: place.reviewCount}),
        ];
  const tagTexts = shownTags.map(tag => tag.text);
  return (
    <View>
      <TouchTarget
        ref={ref}
        label={[name, caption, ...rating, ...tagTexts].join(', ')}
        onPress={onPress}
        className="flex-row gap-3 px-gutter py-3 active:bg-surface-muted">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-pin">
          <Icon glyph={getPlaceIcon(place)} size={20} color="on-pin" />
        </View>
        <View className="flex-1">
          <View className={clsx('gap-0.5', trailing ? 'pr-14' : 'pr-0')}>
            <Text weight="semibold" numberOfLines={3}>
              {name}
            </Text>
            <View
              className={clsx(
                'flex-row flex-wrap gap-x-3',
                trailing ? 'justify-start' : 'justify-between',
              )}>
              <Text size="label" color="text-secondary" className="shrink">
                {caption}
              </Text>
              {(!trailing || place.reviewCount > 0) && (
                <PlaceScore place={place} />
              )}
            </View>
          </View>
          {shownTags.length > 0 && (
            <View className="mt-1.5 flex-row flex-wrap gap-1.5">
              {shownTags.map(tag => (
                <Tag key={tag.text} {...tag} />
              ))}
            </View>
          )}
        </View>
      </TouchTarget>
      {trailing && <View className="absolute right-4 top-2.5">{trailing}</View>}
    </View>
  );
}

function useDefaultTags(place: PlaceSummary): TagProps[] {
  const {t} = useTranslation('place');
  const suitabilityTag = useSuitabilityTag(place);
  const badgeTag: TagProps = {text: t('badge'), tone: 'badge', icon: Award};
  return [suitabilityTag, place.hasBadge ? badgeTag : null].filter(
    tag => tag !== null,
  );
}

function PlaceScore({place}: {place: PlaceSummary}) {
  const {t} = useTranslation('place');
  const {formatScore} = useFormatters();
  if (place.reviewCount === 0) {
    return (
      <Text size="label" color="text-secondary" className="shrink">
        {t('noReviews')}
      </Text>
    );
  }
  return (
    <View className="flex-row items-center gap-1">
      <Star size={14} fill="full" />
      <Text size="label" weight="bold">
        {formatScore(place.avgScore)}
      </Text>
      <Text size="label">({place.reviewCount})</Text>
    </View>
  );
}
