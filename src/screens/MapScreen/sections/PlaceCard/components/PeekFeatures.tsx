import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Place} from '@/api/generated/model';
import {Skeleton, SkeletonBlock} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {listChips} from '@/features/placeCard/featureStatus';
import {FeatureTag} from '@/features/reviews/FeatureTag';
import {isNeutralNo} from '@/features/suitability/interior';
import {useSuitability} from '@/features/suitability/useSuitability';

import {OsmNotice} from './OsmNotice';

export function PeekFeatures({query}: {query: UseQueryResult<Place>}) {
  const place = query.data;
  if (place === undefined) {
    return query.isError ? null : <ChipsSkeleton />;
  }
  return (
    <View className="gap-2.5 px-gutter">
      <OsmAnswer place={place} />
      <Chips place={place} />
    </View>
  );
}

/** Shown where reviews give no answer, unless the suitability panel already cites it. */
function OsmAnswer({place}: {place: Place}) {
  const hasOsmAnswer = Object.values(place.features).some(
    ({answerSource}) => answerSource === 'openStreetMap',
  );
  const isCited = useSuitability(place)?.findings.some(
    ({source}) => source === 'openStreetMap',
  );
  return hasOsmAnswer && !isCited && <OsmNotice osm={place.osm} />;
}

function Chips({place}: {place: Place}) {
  const {t} = useTranslation(['card', 'place']);
  // Without reviews every chip is unverified, and one heading says so.
  const hasHeading = place.reviewCount === 0;
  return (
    <View className="gap-1.5">
      {hasHeading && (
        <Text size="label" color="text-secondary">
          {t('status.unverified')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {listChips(place).map(({feature, status}) => {
          const name = t(`place:feature.${feature}`);
          const text = t(`chip.${status}`, {feature: name});
          return (
            <FeatureTag
              key={feature}
              status={status}
              text={hasHeading ? name : text}
              label={
                status === 'yes' ? t('chip.spokenYes', {feature: name}) : text
              }
              isNoNeutral={isNeutralNo(place, feature)}
            />
          );
        })}
      </View>
    </View>
  );
}

function ChipsSkeleton() {
  return (
    <Skeleton className="flex-row flex-wrap gap-1.5 px-gutter">
      <SkeletonBlock className="h-7 w-[48%] rounded-tag" />
      <SkeletonBlock className="h-7 w-[42%] rounded-tag" />
      <SkeletonBlock className="h-7 w-[34%] rounded-tag" />
      <SkeletonBlock className="h-7 w-[50%] rounded-tag" />
      <SkeletonBlock className="h-7 w-[44%] rounded-tag" />
      <SkeletonBlock className="h-7 w-[36%] rounded-tag" />
    </Skeleton>
  );
}
