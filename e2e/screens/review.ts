import type {Page} from '@playwright/test';

import {createEmail} from '../support/backend';
import {
  PHOTO_PATH,
  TEXT_FILE,
  exhaustDailyLimit,
  getScoreOption,
  pickFile,
  removeReportedReview,
  revokeToken,
} from '../support/review';
import {type Scenario, defineScreens} from '../support/screenshots';

type Context = Parameters<Scenario>[0];

const PLACE = {name: 'Osteria del Ponte', tags: {amenity: 'restaurant'}};
const LONG_NAME =
  'Antica Osteria e Locanda del Ponte Vecchio sul Fiume Serena, con Cucina Casalinga e Giardino Estivo dal Milleottocentodue';
const REVIEW_CONTENT = {
  score: 4,
  stepFree: 'no',
  entranceSteps: 'singleHighStep',
  ramp: 'yes',
  text: 'One step at the door, but the staff bring out a ramp as soon as they see you.',
};

function tapButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).last().tap();
}

function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true}).first().waitFor();
}

/** Leaves matching requests unanswered, or answers them with a 500. */
function interceptRequests(page: Page, path: RegExp, result: 'hang' | 'fail') {
  return page.route(
    url => path.test(url.pathname),
    route => result === 'fail' && route.fulfill({status: 500}),
  );
}

async function openCard({phone, backend}: Context, name = PLACE.name) {
  const place = await backend.createPlace({...PLACE, name});
  const member = await backend.createMember();
  await phone.launch({member, near: place, placeId: place.id});
  return {place, member};
}

async function openForm({page, t}: Context) {
  await tapButton(page, t('card:writeReview'));
  await waitForText(page, t('review:score.title'));
}

async function startReview(context: Context) {
  const data = await openCard(context);
  await openForm(context);
  await getScoreOption(context.page, 4).tap();
  return data;
}

async function openEdit(context: Context) {
  const {place, member} = await openCard(context);
  await context.backend.createReview(place, REVIEW_CONTENT, member);
  await openForm(context);
}

function openPhotoSheet({page, t}: Context) {
  const label = t('card:photos.label.entrance');
  return tapButton(page, t('review:photos.add', {label}));
}

async function addPhoto(
  context: Context,
  file: Parameters<typeof pickFile>[1],
) {
  const {page, t} = context;
  await openPhotoSheet(context);
  const button = page.getByRole('button', {name: t('review:photos.library')});
  await pickFile(button, file);
  await button.waitFor({state: 'hidden'});
}

async function moderateReview(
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

function showLockedReview(status: 'reported' | 'removed'): Scenario {
  return async context => {
    const {page, backend, t} = context;
    const {place, member} = await openCard(context);
    const {id} = await backend.createReview(place, REVIEW_CONTENT, member);
    await moderateReview(context, id, status);
    await tapButton(page, t('card:writeReview'));
    await waitForText(page, t(`review:locked.${status}.message`));
  };
}

async function failValidation(context: Context) {
  const {page, t} = context;
  await startReview(context);
  await page.getByLabel(t('review:text.label')).fill('Null \u0000 character');
  await tapButton(page, t('review:post'));
  await waitForText(page, t('review:text.invalid'));
}

defineScreens('review', {
  empty: async context => {
    await openCard(context, LONG_NAME);
    await openForm(context);
  },
  edit: openEdit,
  loading: async context => {
    await openCard(context);
    await waitForText(context.page, context.t('card:writeReview'));
    await interceptRequests(context.page, /^\/places\/[\w-]{36}$/, 'hang');
    await tapButton(context.page, context.t('card:writeReview'));
  },
  loadFailed: async context => {
    const {page, phone, backend, t} = context;
    const {author} = await backend.createReview(
      await backend.createPlace(PLACE),
    );
    await phone.launch({member: author});
    await openMyReviews(context);
    await interceptRequests(page, /^\/places\/[\w-]{36}$/, 'fail');
    await page.getByRole('button', {name: `${PLACE.name}, 5`}).tap();
    await waitForText(page, t('review:loadFailed'));
  },
  draftRestored: async context => {
    const {place} = await startReview(context);
    await context.phone.restart();
    await context.phone.openLink(`varco://places/${place.id}`);
    await openForm(context);
  },
  missingScore: async context => {
    await openCard(context);
    await openForm(context);
    await tapButton(context.page, context.t('review:post'));
  },
  textTooLong: async context => {
    const {page, t} = context;
    await startReview(context);
    await page
      .getByLabel(t('review:text.label'))
      .fill('Ingresso comodo. '.repeat(60));
    await tapButton(page, t('review:post'));
  },
  refusedField: failValidation,
  photoSheet: async context => {
    await startReview(context);
    await context.phone.update({isCameraAllowed: false});
    await openPhotoSheet(context);
    await tapButton(context.page, context.t('review:photos.camera'));
  },
  uploading: async context => {
    const {page, t} = context;
    await startReview(context);
    await addPhoto(context, PHOTO_PATH);
    await interceptRequests(page, /\/photos$/, 'hang');
    await tapButton(page, t('review:post'));
    await page.locator('[aria-valuenow]:visible').scrollIntoViewIfNeeded();
  },
  photoRefused: async context => {
    const {page, t} = context;
    await startReview(context);
    await addPhoto(context, TEXT_FILE);
    await tapButton(page, t('review:post'));
    await waitForText(page, t('review:queue.photosRefused', {count: 1}));
  },
  leave: async context => {
    await startReview(context);
    await tapButton(context.page, context.t('close'));
  },
  delete: async context => {
    await openEdit(context);
    await tapButton(context.page, context.t('review:delete.action'));
  },
  conflict: async context => {
    const {page, backend, t} = context;
    const {place, member} = await startReview(context);
    await backend.createReview(place, REVIEW_CONTENT, member);
    await tapButton(page, t('review:post'));
    await waitForText(page, REVIEW_CONTENT.text);
  },
  reported: showLockedReview('reported'),
  removed: showLockedReview('removed'),
  signedOut: async context => {
    const {page, backend, t} = context;
    const {member} = await startReview(context);
    await revokeToken(backend, member);
    await tapButton(page, t('review:post'));
    await tapButton(page, t('back'));
  },
  cardDailyLimit: async context => {
    const {page, backend, t} = context;
    const {member} = await startReview(context);
    await exhaustDailyLimit(backend, member);
    await tapButton(page, t('review:post'));
    await waitForText(page, t('card:writeReview'));
  },
  cardNotPosted: async context => {
    await failValidation(context);
    await tapButton(context.page, context.t('close'));
  },
});

async function openSignIn({page, phone, backend, t}: Context) {
  const place = await backend.createPlace(PLACE);
  await phone.launch({near: place, placeId: place.id});
  await tapButton(page, t('card:writeReview'));
}

async function requestCode(context: Context, email = createEmail()) {
  const {page, t} = context;
  await openSignIn(context);
  await page.getByLabel(t('signIn:email.label')).fill(email);
  await tapButton(page, t('signIn:email.submit'));
  return email;
}

async function submitCode({page, t}: Context, code: string) {
  await page.getByLabel(t('signIn:code.label'), {exact: true}).fill(code);
  await tapButton(page, t('signIn'));
}

function openProfile({page, t}: Context) {
  return page.getByRole('button', {name: t('map:profile')}).tap();
}

defineScreens('signIn', {
  email: openSignIn,
  invalidEmail: context => requestCode(context, 'giulia@example'),
  expired: async context => {
    const {page, backend, t} = context;
    const {member} = await startReview(context);
    await revokeToken(backend, member);
    await tapButton(page, t('review:post'));
    await waitForText(page, t('signIn:email.title.expired'));
  },
  code: async context => {
    const {page, t} = context;
    await requestCode(context);
    await page.getByLabel(t('signIn:code.label'), {exact: true}).fill('048');
  },
  wrongCode: async context => {
    await requestCode(context);
    await submitCode(context, '048213');
    await waitForText(context.page, context.t('signIn:code.wrong'));
  },
  firstName: async context => {
    const email = await requestCode(context);
    await submitCode(context, await context.backend.readSignInCode(email));
    await waitForText(context.page, context.t('signIn:name.title'));
  },
  editName: async context => {
    const {page, phone, backend, t} = context;
    await phone.launch({member: await backend.createMember()});
    await openProfile(context);
    await tapButton(page, t('profile:editLabel'));
  },
});

async function queueReview(context: Context) {
  const {page, t} = context;
  const {member} = await startReview(context);
  await interceptRequests(page, /^\/reviews$/, 'fail');
  await tapButton(page, t('review:post'));
  await waitForText(page, t('card:writeReview'));
  return member;
}

async function openMyReviews(context: Context) {
  await openProfile(context);
  await tapButton(context.page, context.t('myReviews:seeAllLabel'));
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
