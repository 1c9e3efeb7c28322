import type {Backend} from './support/backend';
import {expect, test} from './support/fixtures';
import {pressByKeyboard} from './support/keyboard';

async function readReviewCount(backend: Backend, place: {id: string}) {
  const path = `/places/${place.id}`;
  return (await backend.call<{reviewCount: number}>('GET', path)).reviewCount;
}

test('acceptance check 12: deleting the account removes its three reviews', async ({
  page,
  phone,
  backend,
}) => {
  const member = await backend.createMember();
  const places = await backend.createPlaces([{}, {}, {}]);
  for (const place of places) {
    await backend.createReview(place, {}, member);
  }
  await phone.launch({member, near: places[0]});
  await page.getByRole('button', {name: 'Profile'}).tap();
  await page.getByRole('button', {name: 'Delete account'}).tap();

  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await page.getByRole('button', {name: 'Delete my account'}).tap();

  await page.getByRole('button', {name: 'Back to the map'}).tap();
  await phone.getMarkers(places[0].name).tap();
  await expect(page.getByText('No reviews yet')).toBeVisible();
  expect(
    await Promise.all(places.map(place => readReviewCount(backend, place))),
  ).toEqual([0, 0, 0]);
});

test('keyboard only: signing out revokes the token', async ({
  page,
  phone,
  backend,
}) => {
  const member = await backend.createMember();
  await phone.launch({member, near: await backend.createPlace()});
  const revokedResponse = page.waitForResponse('**/auth/token');

  await pressByKeyboard(page.getByRole('button', {name: 'Profile'}));
  await pressByKeyboard(page.getByRole('button', {name: 'Sign out'}));
  await pressByKeyboard(
    page.getByRole('dialog').getByRole('button', {name: 'Sign out'}),
  );

  await revokedResponse;
  await expect(backend.call('GET', '/me', {member})).rejects.toThrow('401');
});

test('keyboard only: a visitor’s needs survive a restart', async ({
  page,
  phone,
  backend,
}) => {
  await phone.launch({near: await backend.createPlace()});
  await pressByKeyboard(page.getByRole('button', {name: 'Profile'}));
  await pressByKeyboard(page.getByRole('button', {name: 'My needs'}));
  await pressByKeyboard(page.getByRole('radio', {name: 'Power wheelchair'}));
  await pressByKeyboard(page.getByRole('button', {name: 'Save'}));

  await phone.restart();

  await pressByKeyboard(page.getByRole('button', {name: 'Profile'}));
  await expect(
    page.getByRole('button', {name: 'My needs, Power wheelchair'}),
  ).toBeVisible();
});

test('a moderator restores a reported review', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace({name: 'Bar dei Moderatori'});
  const review = await backend.createReview(place);
  await backend.call('POST', `/reviews/${review.id}/report`, {
    member: await backend.createMember(),
    body: {reason: 'Wrong place'},
  });
  const moderator = await backend.createMember({role: 'moderator'});
  await phone.launch({member: moderator, near: place});
  await page.getByRole('button', {name: 'Profile'}).tap();
  await page.getByRole('button', {name: 'Moderation queue'}).tap();

  await page
    .getByRole('button', {name: `Restore the review of ${place.name}`})
    .tap();
  await page.getByRole('button', {name: 'Restore review'}).tap();

  await expect.poll(() => readReviewCount(backend, place)).toBe(1);
});
