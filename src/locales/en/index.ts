import card from './card.json';
import common from './common.json';
import directions from './directions.json';
import map from './map.json';
import moderation from './moderation.json';
import myReviews from './myReviews.json';
import needs from './needs.json';
import notifications from './notifications.json';
import place from './place.json';
import profile from './profile.json';
import review from './review.json';
import saved from './saved.json';
import search from './search.json';
import signIn from './signIn.json';

export const en = {
  common,
  place,
  map,
  search,
  card,
  directions,
  saved,
  review,
  signIn,
  myReviews,
  needs,
  profile,
  notifications,
  moderation,
};
