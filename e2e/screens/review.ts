import {failRequests, stallRequests} from '../support/network';
import {
  PHOTO_PATH,
  TEXT_FILE,
  exhaustDailyLimit,
  pickFile,
  revokeToken,
} from '../support/review';
import {
  type Context,
  PLACE,
  LONG_NAME,
  REVIEW_CONTENT,
  tapButton,
  waitForText,
  openCard,
  openForm,
  startReview,
  moderateReview,
} from '../support/reviewScenarios';
import {type Scenario, defineScreens} from '../support/screenshots';

const CARD_URL = '**/places/*-*';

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
    await stallRequests(context.page, CARD_URL);
    await tapButton(context.page, context.t('card:writeReview'));
  },
  loadFailed: async context => {
    const {page, phone, backend, t} = context;
    const place = await backend.createPlace(PLACE);
    await failRequests(page, CARD_URL);
    await phone.launch({
      member: await backend.createMember(),
      storage: {photoPickerPlaceId: place.id},
    });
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
    await stallRequests(page, '**/photos');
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
