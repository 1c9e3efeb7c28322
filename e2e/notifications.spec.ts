import type {Backend, Member} from './support/backend';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';

async function createPlaceWithFourReviews(backend: Backend) {
  const place = await backend.createPlace();
  const reviews = await backend.createReviews(place, [5, 5, 5, 5]);
  return {place, authors: reviews.map(review => review.author)};
}

async function listNotificationTypes(backend: Backend, member: Member) {
  const {notifications} = await backend.call<{notifications: {type: string}[]}>(
    'GET',
    '/notifications',
    {member},
  );
  return notifications.map(notification => notification.type);
}

async function listBadgeNotifications(phone: Phone) {
  const {notifications} = await phone.readLog();
  return notifications.filter(({channel}) => channel.id === 'badgeAwarded');
}

test('acceptance check 8: a fifth review brings the badge to the card, the pin and an earlier reviewer', async ({
  page,
  phone,
  backend,
}) => {
  const {place, authors} = await createPlaceWithFourReviews(backend);
  await phone.launch({
    member: authors[0],
    near: place,
    placeId: place.id,
    pushPermission: 'granted',
  });
  await expect(page.getByText('4 reviews')).toBeVisible();
  await phone.waitForLiveConnection();

  await backend.createReview(place, {score: 5});

  await expect(page.getByText('Varco badge', {exact: true})).toBeVisible();
  await expect(phone.getMarkers(place.name)).toHaveAccessibleName(
    /Varco badge/,
  );
  await expect
    .poll(() => listBadgeNotifications(phone))
    .toMatchObject([{title: `${place.name} earned the Varco badge`}]);
});

test('a reviewer who turned badge alerts off gets none', async ({
  page,
  phone,
  backend,
}) => {
  const {place, authors} = await createPlaceWithFourReviews(backend);
  await phone.launch({member: authors[0], near: place});
  await page.getByRole('button', {name: 'Profile'}).tap();
  await page.getByRole('button', {name: 'Notification settings'}).tap();
  const savedResponse = page.waitForResponse(
    response => response.request().method() === 'PUT',
  );
  await page.getByRole('switch', {name: 'Badge alerts'}).tap();
  await savedResponse;

  await backend.createReview(place, {score: 5});

  expect(await listNotificationTypes(backend, authors[0]!)).not.toContain(
    'badgeAwarded',
  );
});

test('a notification that arrived while the app was closed opens its place', async ({
  page,
  phone,
  backend,
}) => {
  const {place, authors} = await createPlaceWithFourReviews(backend);
  await backend.createReview(place, {score: 5});
  await phone.launch({member: authors[0], pushPermission: 'granted'});
  await expect.poll(() => listBadgeNotifications(phone)).toHaveLength(1);
  const [notification] = await listBadgeNotifications(phone);

  await phone.pressNotification(notification!.id);

  await expect(page.getByRole('heading', {name: place.name})).toBeVisible();
});

test('opening Updates clears the unread count', async ({
  page,
  phone,
  backend,
}) => {
  const {place, authors} = await createPlaceWithFourReviews(backend);
  await phone.launch({member: authors[0], near: place});
  await page.getByRole('button', {name: 'Profile'}).tap();

  await page.getByRole('button', {name: 'Updates, 1 new'}).tap();
  await expect(page.getByText(`${place.name} has a new review`)).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).tap();

  await expect(
    page.getByRole('button', {name: 'Updates', exact: true}),
  ).toBeVisible();
});
