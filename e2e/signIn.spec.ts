import type {Page} from '@playwright/test';

import {createEmail} from './support/backend';
import {getButton} from './support/card';
import {expect, test} from './support/fixtures';
import {
  REVIEW_TEXT,
  openCardAsMember,
  fillReview,
  listReviews,
  revokeToken,
} from './support/review';

async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', {name: 'E-mail address'}).fill(email);
  await getButton(page, 'Send code').tap();
  await page.getByRole('heading', {name: 'Check your e-mail'}).waitFor();
}

async function submitCode(page: Page, code: string) {
  await page.getByRole('textbox', {name: '6-digit code'}).fill(code);
  await getButton(page, 'Sign in').tap();
}

test('acceptance check 6: a visitor signs in and reaches the form of the same place', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  const email = createEmail();
  await phone.launch({near: place, placeId: place.id});

  await getButton(page, 'Write review').tap();
  await requestCode(page, email);
  await submitCode(page, await backend.readSignInCode(email));
  await page.getByRole('textbox', {name: 'Display name'}).fill('Noemi');
  await getButton(page, 'Accept and continue').tap();

  await expect(getButton(page, 'Post review')).toBeVisible();
  await expect(page.getByRole('heading', {name: place.name})).toBeVisible();
});

test('a wrong code shows an error beside the field', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  const email = createEmail();
  await phone.launch({near: place, placeId: place.id});
  await getButton(page, 'Write review').tap();
  await requestCode(page, email);
  const code = await backend.readSignInCode(email);

  await submitCode(page, code === '000000' ? '111111' : '000000');

  await expect(
    page.getByText('That code isn’t right. Check it and try again.'),
  ).toBeVisible();
});

test('a 401 leads to Sign-in, and the typed review is then posted', async ({
  page,
  phone,
  backend,
}) => {
  const {place, member} = await openCardAsMember(phone, backend);
  await fillReview(page, 3);
  await revokeToken(backend, member);

  await getButton(page, 'Post review').tap();
  await requestCode(page, member.email);
  await submitCode(page, await backend.readSignInCode(member.email));

  await expect(page.getByText('1 review', {exact: true})).toBeVisible();
  expect(await listReviews(backend, place)).toMatchObject([
    {score: 3, text: REVIEW_TEXT},
  ]);
});
