import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';

const PINS_URL = '**/places?*';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name});
}

async function readZoom(phone: Phone) {
  return (await phone.readLog()).viewport?.zoom;
}

test('acceptance check 1: the map centres on the user dot and shows nearby pins', async ({
  page,
  phone,
  backend,
}) => {
  const [cafe, pharmacy] = await backend.createPlaces([
    {},
    {name: 'Farmacia Prova', tags: {amenity: 'pharmacy'}},
  ]);

  await phone.launch({near: cafe});

  await expect(phone.getMarkers(cafe.name)).toBeInViewport();
  await expect(phone.getMarkers(pharmacy.name)).toBeInViewport();
  await expect(page.getByTestId('user-dot')).toBeInViewport();
  expect((await phone.readLog()).viewport?.center).toEqual({
    lat: expect.closeTo(cafe.areaCentre.lat, 4),
    lng: expect.closeTo(cafe.areaCentre.lng, 4),
  });
});

test('acceptance check 2: with location denied, a banner shows and distances read "—"', async ({
  page,
  phone,
  backend,
}) => {
  const placeId = await backend.findSamplePlaceId('Caffè del Portico');
  await phone.launch({locationStatus: 'denied'});
  await expect(
    page.getByText('Location off — showing default area'),
  ).toBeVisible();

  await phone.openLink(`varco://places/${placeId}`);

  await expect(page.getByText(/Café · — · /)).toBeVisible();
});

test('a varco:// link opens the card, with its pin visible above it', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();

  await phone.launch({placeId: place.id});

  const card = page.getByRole('region', {name: 'Place card'});
  await expect(card.getByRole('heading', {name: place.name})).toBeInViewport();
  await expect(async () => {
    const pinBox = (await phone.getMarkers(place.name).boundingBox())!;
    const cardBox = (await card.boundingBox())!;
    expect(pinBox.y + pinBox.height).toBeLessThan(cardBox.y);
  }).toPass({timeout: 10_000});
});

test('a request that takes 10 s keeps the pins and offers Retry', async ({
  page,
  phone,
  backend,
}) => {
  const [near, far] = await backend.createPlaces([
    {},
    {eastMeters: 260, northMeters: 0},
  ]);
  await phone.launch({near});
  await expect(phone.getMarkers(near.name)).toBeVisible();
  await page.route(PINS_URL, () => {}, {times: 1});

  await getButton(page, 'Zoom out').tap();

  await expect(
    page.getByRole('progressbar', {name: 'Loading places'}),
  ).toBeVisible();
  const retryButton = getButton(page, 'Could not load places — Retry');
  await expect(retryButton).toBeVisible({timeout: 20_000});
  await expect(phone.getMarkers(near.name)).toBeVisible();
  await retryButton.tap();
  await expect(phone.getMarkers(far.name)).toBeVisible();
});

test('a cluster zooms in, and one that cannot split opens the list', async ({
  page,
  phone,
  backend,
}) => {
  const [near] = await backend.createPlaces([
    {name: 'Piano Terra', eastMeters: 0, northMeters: 60},
    {name: 'Primo Piano', eastMeters: 0, northMeters: 60},
    {name: 'Porta Accanto', eastMeters: 30, northMeters: 60},
  ]);
  await phone.launch({near});

  await phone.getMarkers('3 places').tap();
  await expect.poll(() => readZoom(phone)).toBeGreaterThan(17);
  await phone.getMarkers('2 places').tap();

  await expect(
    page.getByRole('heading', {name: '2 places here'}),
  ).toBeVisible();
});

test('offline, the last pins survive a restart and the map says why no others load', async ({
  page,
  phone,
  backend,
}) => {
  const [near, far] = await backend.createPlaces([
    {},
    {eastMeters: 260, northMeters: 0},
  ]);
  await phone.launch({near});
  await expect(phone.getMarkers(near.name)).toBeVisible();

  await phone.update({isOnline: false});
  await phone.restart();
  await expect(page.getByTestId('user-dot')).toBeVisible();
  await getButton(page, 'Zoom out').tap();

  await expect(
    page.getByText('You’re offline, so new areas can’t load'),
  ).toBeVisible();
  await expect(phone.getMarkers()).toHaveCount(1);
  await phone.update({isOnline: true});
  await expect(phone.getMarkers(far.name)).toBeVisible();
});
