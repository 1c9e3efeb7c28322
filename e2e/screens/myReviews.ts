import {
  type Context,
  PLACE,
  LONG_NAME,
  REVIEW_CONTENT,
  tapButton,
  waitForText,
  interceptRequests,
  startReview,
  moderateReview,
  openMyReviews,
} from '../support/reviewScenarios';
import {defineScreens} from '../support/screenshots';

async function queueReview(context: Context) {
  const {page, t} = context;
  const {member} = await startReview(context);
  await interceptRequests(page, /^\/reviews$/, 'fail');
  await tapButton(page, t('review:post'));
  await waitForText(page, t('card:writeReview'));
  return member;
}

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
  empty: async context => {
    const {page, t} = context;
    await queueReview(context);
    await openMyReviews(context);
    await page.getByRole('button', {name: `${PLACE.name}, 4`}).tap();
    await tapButton(page, t('review:discard.action'));
    await tapButton(page, t('review:discard.confirm'));
  },
});
