import {
  type Answer,
  Feature,
  type Notification,
  type Place,
  type Review,
  type User,
} from '@/api/generated/model';

import {USER_COORDINATE} from './adapters';

type FeatureEvidence = Place['features'][Feature];

export const PLACE_ID = '00000000-0000-5000-8000-000000000001';

const VISIT_DATE = '2027-01-07';
const TIMESTAMP = '2027-01-07T10:00:00Z';

const NO_DETAILS: Place['details'] = {
  entranceSteps: null,
  hasHandrail: null,
  rampType: null,
  doorWidthRange: null,
};

/** Returns the evidence of two reviews that both gave `answer`. */
function buildFeatureEvidence(answer: Answer = 'unknown'): FeatureEvidence {
  const isKnown = answer !== 'unknown';
  return {
    resolvedAnswer: answer,
    answerSource: isKnown ? 'reviews' : null,
    chipStatus: isKnown ? answer : 'unverified',
    yesCount: answer === 'yes' ? 2 : 0,
    noCount: answer === 'no' ? 2 : 0,
    answerDate: isKnown ? VISIT_DATE : null,
    lastVisitDate: isKnown ? VISIT_DATE : null,
  };
}

interface PlaceOptions extends Partial<Omit<Place, 'details' | 'features'>> {
  answers?: Partial<Record<Feature, Answer>>;
  details?: Partial<Place['details']>;
  /** Overrides single fields of the evidence that `answers` implies. */
  features?: Partial<Record<Feature, Partial<FeatureEvidence>>>;
}

/** Returns an unreviewed café 222 m north of `USER_COORDINATE`. */
export function buildPlace({
  answers,
  details,
  features,
  ...overrides
}: PlaceOptions = {}): Place {
  const featureEntries = Object.values(Feature).map(feature => [
    feature,
    {...buildFeatureEvidence(answers?.[feature]), ...features?.[feature]},
  ]);
  return {
    id: PLACE_ID,
    providerPlaceId: 'osm:n1',
    name: 'Caffè del Portico',
    category: 'foodAndDrink',
    subcategory: 'cafe',
    address: 'Via dei Tigli 14, Valserena',
    addressKind: 'exact',
    lat: USER_COORDINATE.lat + 0.002,
    lng: USER_COORDINATE.lng,
    reviewCount: 0,
    avgScore: 0,
    hasBadge: false,
    badgeSince: null,
    updatedAt: null,
    isListed: true,
    level: null,
    toiletAccess: null,
    hasToiletFee: null,
    phone: null,
    website: null,
    openingHours: null,
    osm: {wheelchair: null, toiletsWheelchair: null, date: null},
    features: Object.fromEntries(featureEntries),
    details: {...NO_DETAILS, ...details},
    ownReview: null,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    email: 'giulia@example.com',
    displayName: 'Giulia',
    role: 'member',
    locale: 'en',
    preferredNavApp: null,
    termsAcceptedAt: TIMESTAMP,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** Returns a review of the default place by the default user. */
export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: '00000000-0000-4000-8000-0000000000b1',
    placeId: PLACE_ID,
    userId: buildUser().id,
    authorName: 'Giulia',
    score: 4,
    stepFree: 'unknown',
    ramp: 'unknown',
    toilet: 'unknown',
    lift: 'unknown',
    parking: 'unknown',
    wideDoors: 'unknown',
    ...NO_DETAILS,
    text: '',
    visitDate: VISIT_DATE,
    status: 'visible',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    photos: [],
    ...overrides,
  };
}

/** Returns an unread badge notification for the default place, sent just now. */
export function buildNotification(
  overrides: Partial<Notification> = {},
): Notification {
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    type: 'badgeAwarded',
    placeId: PLACE_ID,
    placeName: 'Caffè del Portico',
    body: 'Text in the language of the last sign-in',
    sentAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}
