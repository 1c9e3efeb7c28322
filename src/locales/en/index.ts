import common from './common.json';
import place from './place.json';
import map from './map.json';
import search from './search.json';
import card from './card.json';
import directions from './directions.json';
import saved from './saved.json';
import review from './review.json';
import signIn from './signIn.json';
import myReviews from './myReviews.json';
import needs from './needs.json';
import profile from './profile.json';
import notifications from './notifications.json';
import moderation from './moderation.json';

export const en = {common, place, map, search, card, directions, saved, review, signIn, myReviews, needs, profile, notifications, moderation};
