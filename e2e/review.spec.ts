import type {Page} from '@playwright/test';

import {getButton, getCard} from './support/card';
import {expect, test} from './support/fixtures';
import {pressByKeyboard} from './support/keyboard';
import {
  PHOTO_PATH,
  REVIEW_TEXT,
  getTextField,
  openCardAsMember,
  fillReview,
  TEXT_FILE,
  exhaustDailyLimit,
  getScoreOption,
  listReviews,
  pickFile,
} from './support/review';

async function addPhoto(
  page: Page,
  label: string,
  file: Parameters<typeof pickFile>[1],
) {
  await getButton(page, `${label}, add a photo`).tap();
  await pickFile(getButton(page, 'Choose from library'), file);
  await getButton(page, `${label}, change or remove the photo`).waitFor();
}

test('acceptance check 7: a first review gives a count of 1, an average of 4.0 and an unverified chip', async ({
  page,
  phone,
  backend,
}) => {
  await openCardAsMember(phone, backend);

  await getButton(page, 'Write review').tap();
  await getScoreOption(page, 4).tap();
  await page.getByRole('radio', {name: 'Yes, Step-free entrance'}).tap();
  await getButton(page, 'Post review').tap();

  await expect(page.getByText('1 review', {exact: true})).toBeVisible();
  await expect(page.getByText('4.0', {exact: true}).first()).toBeVisible();
  await expect(page.getByLabel('Step-free entrance: unverified')).toBeVisible();
});

test('acceptance check 10: a second Write review opens Edit pre-filled', async ({
  page,
  phone,
  backend,
}) => {
  await openCardAsMember(phone, backend);
  await fillReview(page, 2);
  await page.getByRole('radio', {name: 'No, Step-free entrance'}).tap();
  await page.getByRole('radio', {name: /^One, high/}).tap();
  await getButton(page, 'Post review').tap();

  await getButton(page, 'Write review').tap();

  await expect(page.getByText('Edit your review')).toBeVisible();
  await expect(getScoreOption(page, 2)).toBeChecked();
  await expect(page.getByRole('radio', {name: /^One, high/})).toBeChecked();
  await expect(getTextField(page)).toHaveValue(REVIEW_TEXT);
});

test('acceptance check 11: an offline review shows Queued and is posted on reconnect', async ({
  page,
  phone,
  backend,
}) => {
  const {place} = await openCardAsMember(phone, backend);
  await getButton(page, 'Write review').waitFor();
  await phone.update({isOnline: false});
  await fillReview(page, 5);

  await getButton(page, 'Post review').tap();
  await expect(getCard(page).getByText('Queued', {exact: true})).toBeVisible();
  expect(await listReviews(backend, place)).toEqual([]);
  await phone.update({isOnline: true});

  await expect(page.getByText('1 review', {exact: true})).toBeVisible();
  expect(await listReviews(backend, place)).toMatchObject([
    {text: REVIEW_TEXT},
  ]);
});

test('a review whose response is lost is posted once', async ({
  page,
  phone,
  backend,
}) => {
  const {place} = await openCardAsMember(phone, backend);
  await page.route(
    url => url.pathname === '/reviews',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await fillReview(page, 4);

  await getButton(page, 'Post review').tap();

  await expect(page.getByText('1 review', {exact: true})).toBeVisible();
  await expect(page.getByText('Queued', {exact: true})).toHaveCount(0);
  expect(await listReviews(backend, place)).toHaveLength(1);
});

test('the 21st review of a day says when it will be posted', async ({
  page,
  phone,
  backend,
}) => {
  const {member} = await openCardAsMember(phone, backend);
  await exhaustDailyLimit(backend, member);
  await fillReview(page, 4);

  await getButton(page, 'Post review').tap();

  await expect(
    getCard(page).getByText(
      /20 reviews a day\. We’ll post this one .+ at \d\d:\d\d/,
    ),
  ).toBeVisible();
});

test('photos queued offline are uploaded with their labels after a restart', async ({
  page,
  phone,
  backend,
}) => {
  const {place} = await openCardAsMember(phone, backend);
  await fillReview(page, 5);
  await addPhoto(page, 'Entrance', PHOTO_PATH);
  await addPhoto(page, 'Inside', PHOTO_PATH);
  await phone.update({isOnline: false});
  await getButton(page, 'Post review').tap();
  await getButton(page, 'Write review').waitFor();

  await phone.restart();
  await phone.update({isOnline: true});

  await expect
    .poll(() => listReviews(backend, place))
    .toMatchObject([{photos: [{label: 'entrance'}, {label: 'inside'}]}]);
});

test('a file that is no image is refused, and the review keeps its other photo', async ({
  page,
  phone,
  backend,
}) => {
  const {place} = await openCardAsMember(phone, backend);
  await fillReview(page, 5);
  await addPhoto(page, 'Entrance', TEXT_FILE);
  await addPhoto(page, 'Toilet', PHOTO_PATH);

  await getButton(page, 'Post review').tap();

  await expect(
    page.getByText(/Entrance: that file isn’t a JPEG/).filter({visible: true}),
  ).toBeInViewport();
  expect(await listReviews(backend, place)).toMatchObject([
    {text: REVIEW_TEXT, photos: [{label: 'toilet'}]},
  ]);
});

test('a score and all six answers take 9 single taps from the card', async ({
  page,
  phone,
  backend,
}) => {
  const {place} = await openCardAsMember(phone, backend);
  const answerNames = [
    'No, Step-free entrance',
    'Yes, Ramp',
    'Yes, Wide doors',
    'No, Accessible toilet',
    'No, Lift',
    'Yes, Reserved parking',
  ];
  const controls = [
    getButton(page, 'Write review'),
    getScoreOption(page, 4),
    ...answerNames.map(name => page.getByRole('radio', {name})),
    getButton(page, 'Post review'),
  ];

  for (const control of controls) {
    await control.tap();
  }

  await expect
    .poll(() => listReviews(backend, place))
    .toMatchObject([
      {
        score: 4,
        stepFree: 'no',
        ramp: 'yes',
        wideDoors: 'yes',
        toilet: 'no',
        lift: 'no',
        parking: 'yes',
      },
    ]);
});

test('a review can be written with the keyboard alone', async ({
  page,
  phone,
  backend,
}) => {
  const {place} = await openCardAsMember(phone, backend);

  await pressByKeyboard(getButton(page, 'Write review'));
  await pressByKeyboard(getScoreOption(page, 5));
  await pressByKeyboard(page.getByRole('radio', {name: 'Yes, Ramp'}));
  await pressByKeyboard(getButton(page, 'Post review'));

  await expect
    .poll(() => listReviews(backend, place))
    .toMatchObject([{score: 5, ramp: 'yes'}]);
});

test('a review deleted from My reviews leaves the list and the server', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  const {author} = await backend.createReview(place);
  await phone.launch({member: author, near: place});
  await page.getByRole('button', {name: /^Profile/}).tap();
  await getButton(page, 'See all my reviews').tap();
  await page.getByRole('button', {name: `${place.name}, 5 out of 5`}).tap();

  await getButton(page, 'Delete review').tap();
  await getButton(page, 'Delete').tap();

  await expect(
    page.getByRole('heading', {name: 'No reviews yet'}),
  ).toBeVisible();
  expect(await listReviews(backend, place)).toEqual([]);
});
