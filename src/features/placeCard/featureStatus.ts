import {
  Feature,
  type FeatureEvidence,
  type PlaceSummary,
  type PublicPlace,
} from '@/api/generated/model';
import type {FeatureStatus} from '@/features/reviews/FeatureTag';

const FEATURES = Object.values(Feature);

const CHIP_ORDER: FeatureStatus[] = ['doubtfulYes', 'yes', 'no', 'unverified'];

/** The chip follows visible reviews alone, but a contradicted "yes" is never drawn as a plain one. */
export function getFeatureStatus({
  chipStatus,
  resolvedAnswer,
}: FeatureEvidence): FeatureStatus {
  return chipStatus === 'yes' && resolvedAnswer !== 'yes'
    ? 'doubtfulYes'
    : chipStatus;
}

export function listChips(
  place: PublicPlace,
): {feature: Feature; status: FeatureStatus}[] {
  return CHIP_ORDER.flatMap(status =>
    FEATURES.filter(
      feature => getFeatureStatus(place.features[feature]) === status,
    ).map(feature => ({feature, status})),
  );
}

/** The features whose chip and resolved answer are both yes. */
export function listConfirmedFeatures(place: PublicPlace): Feature[] {
  return FEATURES.filter(
    feature => getFeatureStatus(place.features[feature]) === 'yes',
  );
}

/** The features where the latest visitors contradict an older majority. */
export function listChangedFeatures(place: PlaceSummary): Feature[] {
  return FEATURES.filter(
    feature => place.features[feature].answerSource === 'recentReviews',
  );
}
