import {failRequests, stallRequests} from '../support/network';
import {
  PLACE,
  LONG_NAME,
  REVIEW_CONTENT,
  tapButton,
  waitForText,
  leaveSignIn,
  openProfile,
  queueEdit,
  queueReview,
  moderateReview,
  openMyReviews,
} from '../support/reviewScenarios';
import {type Scenario, defineScreens} from '../support/screenshots';

const openDiscardSheet: Scenario = async context => {
  const {page, t} = context;
  await queueReview(context);
  await openMyReviews(context);
  await page.getByRole('button', {name: `${PLACE.name}, 4`}).tap();
  await tapButton(page, t('review:discard.action'));
};

defineScreens('myReviews', {
  list: async context => {
    const {backend} = context;
    const member = await queueReview(context);
    const [visible, removed, reported] = await backend.createPlaces([
      {name: LONG_NAME},
      {name: 'Libreria Aurora'},
      {name: 'Museo Civico'},
    ]);
    await backend.createReview(visible, REVIEW_CONTENT, member);
    for (const [place, status] of [
      [removed, 'removed'],
      [reported, 'reported'],
    ] as const) {
      const {id} = await backend.createReview(place, {score: 2}, member);
      await moderateReview(context, id, status);
    }
    await openMyReviews(context);
  },
  offline: async context => {
    await queueReview(context);
    await context.phone.update({isOnline: false});
    await openMyReviews(context);
  },
  error: async context => {
    await queueReview(context);
    await failRequests(context.page, '**/me/reviews');
    await openMyReviews(context);
  },
  profileLoading: async context => {
    await stallRequests(context.page, '**/me/reviews');
    await context.phone.launch({member: await context.backend.createMember()});
    await openProfile(context);
  },
  signedOut: async context => {
    const {page, phone, backend, t} = context;
    const {author} = await backend.createReview(await backend.createPlace());
    await phone.launch({member: author});
    await openProfile(context);
    await waitForText(page, t('myReviews:seeAll'));
    await failRequests(page, '**/me/reviews', 401);
    await tapButton(page, t('myReviews:seeAllLabel'));
    await leaveSignIn(context);
  },
  discard: openDiscardSheet,
  discardEdit: async context => {
    const {page, t} = context;
    await queueEdit(context);
    await openMyReviews(context);
    await page.getByRole('button', {name: `${PLACE.name}, 2`}).tap();
    await tapButton(page, t('review:discard.editAction'));
  },
  empty: async context => {
    await openDiscardSheet(context);
    await tapButton(context.page, context.t('review:discard.confirm'));
  },
});
