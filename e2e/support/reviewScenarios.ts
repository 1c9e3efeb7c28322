import type {Page} from '@playwright/test';

import {failRequests} from './network';
import {getScoreOption, removeReportedReview} from './review';
import {type Scenario} from './screenshots';

export type Context = Parameters<Scenario>[0];

export const PLACE = {name: 'Osteria del Ponte', tags: {amenity: 'restaurant'}};
export const LONG_NAME =
  'Antica Osteria e Locanda del Ponte Vecchio sul Fiume Serena, con Cucina Casalinga e Giardino Estivo dal Milleottocentodue';
export const REVIEW_CONTENT = {
  score: 4,
  stepFree: 'no',
  entranceSteps: 'singleHighStep',
  ramp: 'yes',
  text: 'One step at the door, but the staff bring out a ramp as soon as they see you.',
};

export function tapButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).last().tap();
}

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true}).first().waitFor();
}

export async function openCard({phone, backend}: Context, name = PLACE.name) {
  const place = await backend.createPlace({...PLACE, name});
  const member = await backend.createMember();
  await phone.launch({member, near: place, placeId: place.id});
  return {place, member};
}

export async function openForm({page, t}: Context) {
  await tapButton(page, t('card:writeReview'));
  await waitForText(page, t('review:score.title'));
}

export async function startReview(context: Context) {
  const data = await openCard(context);
  await openForm(context);
  await getScoreOption(context.page, 4).tap();
  return data;
}

export async function queueReview(context: Context) {
  const {page, t} = context;
  const {member} = await startReview(context);
  await failRequests(page, url => url.pathname === '/reviews');
  await tapButton(page, t('review:post'));
  await waitForText(page, t('card:writeReview'));
  return member;
}

export async function queueEdit(context: Context) {
  const {page, backend, t} = context;
  const {place, member} = await openCard(context);
  await backend.createReview(place, REVIEW_CONTENT, member);
  await openForm(context);
  await getScoreOption(page, 2).tap();
  await failRequests(page, '**/reviews/*');
  await tapButton(page, t('review:saveChanges'));
  await page.getByText(t('review:score.title')).waitFor({state: 'hidden'});
}

/** Goes back from the Sign-in that a 401 has opened. */
export async function leaveSignIn({page, t}: Context) {
  await waitForText(page, t('signIn:email.title.expired'));
  await tapButton(page, t('back'));
}

export async function moderateReview(
  {backend}: Context,
  reviewId: string,
  status: 'reported' | 'removed',
) {
  const member = await backend.createMember({role: 'moderator'});
  await backend.call('POST', `/reviews/${reviewId}/report`, {member, body: {}});
  if (status === 'removed') {
    await removeReportedReview(backend, member, reviewId);
  }
}

export function openProfile({page, t}: Context) {
  return page.getByRole('button', {name: t('map:profile')}).tap();
}

export async function openMyReviews(context: Context) {
  await openProfile(context);
  await tapButton(context.page, context.t('myReviews:seeAllLabel'));
}
