export const URL_SCHEME = 'varco';
export const PLACES_TO_REVIEW_URL = `${URL_SCHEME}://places-to-review`;

const PLACE_URL_PATTERN = new RegExp(
  `^${URL_SCHEME}://places/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/?(?:[?#].*)?$`,
);

export type DeepLink =
  {type: 'place'; placeId: string} | {type: 'placesToReview'};

export function buildPlaceUrl(placeId: string): string {
  return `${URL_SCHEME}://places/${placeId}`;
}

export function parseDeepLink(url: string): DeepLink | null {
  const lowercaseUrl = url.toLowerCase();
  if (lowercaseUrl === PLACES_TO_REVIEW_URL) {
    return {type: 'placesToReview'};
  }
  const placeId = PLACE_URL_PATTERN.exec(lowercaseUrl)?.[1];
  return placeId === undefined ? null : {type: 'place', placeId};
}
