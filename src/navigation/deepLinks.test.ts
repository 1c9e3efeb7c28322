import {PLACES_TO_REVIEW_URL, buildPlaceUrl, parseDeepLink} from './deepLinks';

const placeId = '0b6f5c1e-7a3d-5e42-9c10-2f8d4b6a1c3e';

describe('parseDeepLink', () => {
  it.each([
    buildPlaceUrl(placeId),
    `varco://places/${placeId}/`,
    `varco://places/${placeId}?source=chat`,
    `VARCO://places/${placeId.toUpperCase()}`,
  ])('reads the place id of %s', url => {
    expect(parseDeepLink(url)).toEqual({type: 'place', placeId});
  });

  it('reads the link of the monthly reminder', () => {
    expect(parseDeepLink(PLACES_TO_REVIEW_URL)).toEqual({
      type: 'placesToReview',
    });
  });

  it.each([
    'varco://places/',
    'varco://places/../me',
    `varco://places/${placeId.slice(0, -1)}`,
    `https://places/${placeId}`,
  ])('returns null for %s', url => {
    expect(parseDeepLink(url)).toBeNull();
  });
});
