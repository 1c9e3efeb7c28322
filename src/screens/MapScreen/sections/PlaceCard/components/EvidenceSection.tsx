import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Feature, type PublicPlace} from '@/api/generated/model';
import {Heading} from '@/components/Heading';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {describeEvidence} from '@/features/placeCard/evidenceText';
import {getFeatureStatus} from '@/features/placeCard/featureStatus';
import {FEATURE_ICONS} from '@/features/places/icons';
import {FeatureTag} from '@/features/reviews/FeatureTag';
import {isNeutralNo} from '@/features/suitability/interior';

import {OsmNotice} from './OsmNotice';

export function EvidenceSection({place}: {place: PublicPlace}) {
  const {t} = useTranslation('card');
  return (
    <View className="gap-3.5 px-gutter py-4">
      <View>
        <Heading>{t('evidence.title')}</Heading>
        <Text size="caption" color="text-secondary">
          {t('evidence.introduction')}
        </Text>
      </View>
      {Object.values(Feature).map(feature => (
        <EvidenceRow key={feature} place={place} feature={feature} />
      ))}
      <OsmNotice osm={place.osm} />
    </View>
  );
}

function EvidenceRow({place, feature}: {place: PublicPlace; feature: Feature}) {
  const {t, i18n} = useTranslation(['card', 'place']);
  const evidence = place.features[feature];
  const status = getFeatureStatus(evidence);
  const {counts, details, source} = describeEvidence(i18n, place, feature);
  const isContradicted =
    evidence.answerSource === 'recentReviews' || status === 'doubtfulYes';
  return (
    <View accessible className="flex-row items-start gap-3">
      <View className="pt-2.5">
        <Icon glyph={FEATURE_ICONS[feature]} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="medium" className="shrink">
            {t(`place:feature.${feature}`)}
          </Text>
          <FeatureTag
            status={status}
            text={t(`status.${status}`)}
            isNoNeutral={isNeutralNo(place, feature)}
          />
        </View>
        {counts && (
          <Text size="caption" color="text-secondary">
            {counts}
          </Text>
        )}
        {source && (
          <Text
            size="caption"
            weight={isContradicted ? 'semibold' : 'regular'}
            color={isContradicted ? 'warning' : 'text-secondary'}>
            {source}
          </Text>
        )}
        {details && (
          <Text size="caption" weight="medium">
            {details}
          </Text>
        )}
      </View>
    </View>
  );
}
