import type {
  Category,
  Feature,
  PlaceSummary,
  Subcategory,
} from '@/api/generated/model';

import type {Finding} from './types';

const MIN_SUITABLE_SCORE = 3;

const MULTI_FLOOR_CATEGORIES: Category[] = [
  'lodging',
  'culture',
  'health',
  'publicOffices',
];
const SINGLE_FLOOR_SUBCATEGORIES: Subcategory[] = ['pharmacy', 'publicToilet'];

const LEVEL_RANGE_PATTERN = /^(-?\d+(?:\.\d+)?)(?:-(-?\d+(?:\.\d+)?))?$/;

/** `level` is an OpenStreetMap value such as "1", "-1;0" or "0-2". Unrecognized values are false. */
export function includesGroundFloor(level: string): boolean {
  return level.split(';').some(range => {
    const [, first, last = first] =
      LEVEL_RANGE_PATTERN.exec(range.replaceAll(' ', '')) ?? [];
    const floors = [Number(first), Number(last)];
    return Math.min(...floors) <= 0 && Math.max(...floors) >= 0;
  });
}

function isOnOtherFloor({level}: PlaceSummary): boolean {
  return level !== null && !includesGroundFloor(level);
}

function requiresLift(place: PlaceSummary): boolean {
  return place.category === 'transport' || isOnOtherFloor(place);
}

function mayHaveSeveralFloors({category, subcategory}: PlaceSummary): boolean {
  return (
    MULTI_FLOOR_CATEGORIES.includes(category) &&
    !SINGLE_FLOOR_SUBCATEGORIES.includes(subcategory)
  );
}

function evaluateLift(place: PlaceSummary): Finding | null {
  const {resolvedAnswer, answerSource: source} = place.features.lift;
  const doubt = {topic: 'lift', status: 'unknown', source} as const;
  if (!requiresLift(place) && !mayHaveSeveralFloors(place)) {
    return null;
  }
  if (source === 'recentReviews') {
    return {...doubt, reason: 'liftChanged'};
  }
  if (resolvedAnswer === 'no') {
    return {...doubt, reason: 'noLift'};
  }
  if (!requiresLift(place)) {
    return null;
  }
  if (resolvedAnswer === 'yes') {
    return {topic: 'lift', status: 'suitable', reason: 'lift', source};
  }
  const reason = isOnOtherFloor(place) ? 'otherFloor' : 'liftUnknown';
  return {...doubt, reason};
}

function evaluateScore({reviewCount, avgScore}: PlaceSummary): Finding | null {
  return reviewCount > 0 && avgScore < MIN_SUITABLE_SCORE
    ? {
        topic: 'score',
        status: 'unknown',
        reason: 'lowScore',
        source: reviewCount === 1 ? 'singleReview' : 'reviews',
      }
    : null;
}

/** A level entrance says nothing about the inside. */
export function evaluateInterior(place: PlaceSummary): Finding[] {
  return [evaluateLift(place), evaluateScore(place)].filter(
    finding => finding !== null,
  );
}

/** True when a "no" for `feature` is no obstacle at `place`, and so is not drawn in red. */
export function isNeutralNo(place: PlaceSummary, feature: Feature): boolean {
  if (feature === 'ramp') {
    return place.features.stepFree.resolvedAnswer === 'yes';
  }
  return (
    feature === 'lift' && !requiresLift(place) && !mayHaveSeveralFloors(place)
  );
}
