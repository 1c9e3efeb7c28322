import type {UseQueryResult} from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Place, PlaceSummary} from '@/api/generated/model';
import {Heading} from '@/components/Heading';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useDistanceMeters} from '@/features/location/useDistanceMeters';
import {listChangedFeatures} from '@/features/placeCard/featureStatus';
import {usePlaceText} from '@/features/places/usePlaceText';
import {QueuedReviewNotice} from '@/features/reviewQueue/QueuedReviewNotice';
import {SuitabilityPanel} from '@/features/suitability/SuitabilityPanel';
import {useFormatters} from '@/hooks/useFormatters';

import {AskVenue} from '../modals/AskVenue';
import {FreshnessNotice} from './FreshnessNotice';
import {ScoreLine} from './ScoreLine';

interface OverviewProps {
  summary: PlaceSummary;
  query: UseQueryResult<Place>;
  hasName: boolean;
}

/** The top of the card at both heights. Warnings come first, so that they show on a small screen. */
export function Overview({summary, query, hasName}: OverviewProps) {
  const {t} = useTranslation('place');
  const {getPlaceName, formatAddress} = usePlaceText();
  const {formatDistance} = useFormatters();
  const distanceMeters = useDistanceMeters(summary);
  const place = query.data;
  const facts = [
    t(`subcategory.${summary.subcategory}`),
    formatDistance(distanceMeters),
    place && formatAddress(place),
  ];
  return (
    <View className="gap-2.5 px-gutter">
      <View className="gap-1">
        {hasName && <Heading size="heading">{getPlaceName(summary)}</Heading>}
        <Text size="label" color="text-secondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <RecentChangeWarning place={summary} />
      <FreshnessNotice query={query} />
      <QueuedReviewNotice placeId={summary.id} />
      <ScoreLine summary={summary} badgeSince={place?.badgeSince ?? null} />
      <SuitabilityPanel place={summary} />
      <AskVenue place={summary} phone={place?.phone ?? null} />
    </View>
  );
}

function RecentChangeWarning({place}: {place: PlaceSummary}) {
  const {t} = useTranslation(['card', 'place']);
  const features = listChangedFeatures(place);
  if (features.length === 0) {
    return null;
  }
  return (
    <Notice
      isAnnounced
      tone="warning"
      icon={History}
      title={t('recentChange')}
      message={features
        .map(feature => t(`place:feature.${feature}`))
        .join(', ')}
    />
  );
}
