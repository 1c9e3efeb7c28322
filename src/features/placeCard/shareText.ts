import type {i18n as I18n} from 'i18next';

import type {PublicPlace} from '@/api/generated/model';
import {buildPlaceUrl} from '@/navigation/deepLinks';
import {createFormatters} from '@/utils/formatters';

import {listConfirmedFeatures} from './featureStatus';

function buildMapUrl({lat, lng}: PublicPlace): string {
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=19/${lat}/${lng}`;
}

/** Takes nothing about the user, so the text cannot hold their position or needs. */
export function buildShareText(
  i18n: I18n,
  place: PublicPlace,
  {name, address}: {name: string; address: string},
): string {
  const t = i18n.getFixedT(null, ['card', 'place']);
  const features = listConfirmedFeatures(place).map(feature =>
    t(`place:feature.${feature}`),
  );
  const score =
    place.reviewCount === 0
      ? t('place:noReviews')
      : t('share.score', {
          score: createFormatters(i18n).formatScore(place.avgScore),
          reviews: t('place:reviewCount', {count: place.reviewCount}),
        });
  return [
    name,
    address,
    !place.isListed && t('place:mayHaveClosed'),
    score,
    features.length > 0 && t('share.features', {features: features.join(', ')}),
    t('share.mapLink', {url: buildMapUrl(place)}),
    t('share.appLink', {url: buildPlaceUrl(place.id)}),
  ]
    .filter(Boolean)
    .join('\n');
}
