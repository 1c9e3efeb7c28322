import type {Locator, Page} from '@playwright/test';

import type {PlaceOptions} from './support/backend';
import {expect, test} from './support/fixtures';
import {pressByKeyboard} from './support/keyboard';

const STEP_FREE_CAFE = {amenity: 'cafe', wheelchair: 'yes'};
const PUBLIC_TOILET = {amenity: 'toilets', wheelchair: 'yes'};
const THREE_CAFES: [PlaceOptions, PlaceOptions, PlaceOptions] = [
  {name: 'Caffè Piano', tags: STEP_FREE_CAFE},
  {name: 'Caffè Ignoto'},
  {name: 'Caffè Scalino', tags: {amenity: 'cafe', wheelchair: 'no'}},
];

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name});
}

function getRows(page: Page): Locator {
  return page.getByRole('region').getByRole('button', {name: /reviews?\b/});
}

function buildStreetOfCafes(placeCount: number): PlaceOptions[] {
  return Array.from({length: placeCount}, (_, index) => ({
    eastMeters: 0,
    northMeters: 10 + index * 8,
  }));
}

/** The list mounts a row only when it comes near the screen. */
async function scrollListTo(control: Locator) {
  const {mouse} = control.page();
  await expect(async () => {
    await mouse.move(200, 600);
    await mouse.wheel(0, 300);
    await expect(control).toBeInViewport({timeout: 300});
  }).toPass({intervals: [0], timeout: 20_000});
}

test('a filter leaves out unknown places and survives a restart', async ({
  page,
  phone,
  backend,
}) => {
  const [stepFreeCafe] = await backend.createPlaces(THREE_CAFES);
  await phone.launch({near: stepFreeCafe});
  await expect(phone.getMarkers()).toHaveCount(3);

  await getButton(page, 'Filters').tap();
  await page.getByRole('checkbox', {name: 'Step-free entrance'}).tap();
  await getButton(page, 'Show 1 place').tap();
  await phone.restart();
  await getButton(page, 'List 1 place').tap();

  await expect(phone.getMarkers()).toHaveCount(1);
  await expect(getRows(page)).toHaveText([/Caffè Piano/]);
});

test('single taps: the list shows only places that fit, and a row opens its card', async ({
  page,
  phone,
  backend,
}) => {
  const [stepFreeCafe] = await backend.createPlaces(THREE_CAFES);
  const needsProfile = {
    mobilityAid: null,
    stepTolerance: 'none',
    minDoorWidthCm: null,
    needsToilet: false,
    needsParking: false,
  };
  await phone.launch({near: stepFreeCafe, storage: {needsProfile}});

  await getButton(page, 'List 3 places').tap();
  await page.getByRole('checkbox', {name: 'Only places that fit'}).tap();
  await expect(getRows(page)).toHaveText([/Caffè Piano.*Fits your needs/]);
  await getRows(page).tap();

  await expect(page.getByRole('heading', {name: 'Caffè Piano'})).toBeVisible();
});

test('the list pages through every place of the viewport', async ({
  page,
  phone,
  backend,
}) => {
  const places = await backend.createPlaces(buildStreetOfCafes(25));
  await phone.launch({near: places[0]});

  await getButton(page, 'List 25 places').tap();
  await expect(getRows(page).first()).toContainText('Caffè Prova 1');
  await scrollListTo(getButton(page, 'Show more'));
  await getButton(page, 'Show more').tap();

  await scrollListTo(getButton(page, /^Caffè Prova 25,/));
  await expect(getButton(page, 'Show more')).toHaveCount(0);
});

test('the list reopens on the row whose card was closed', async ({
  page,
  phone,
  backend,
}) => {
  const places = await backend.createPlaces(buildStreetOfCafes(20));
  await phone.launch({near: places[0]});
  await getButton(page, 'List 20 places').tap();
  const row = getButton(page, /^Caffè Prova 16,/);
  await scrollListTo(row);

  await row.tap();
  await getButton(page, 'Close card').tap();

  await expect(row).toBeInViewport();
});

test('keyboard only: the list opens a card, and the focus returns to each opener', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  await phone.launch({near: place});
  const listButton = getButton(page, 'List 1 place');

  await pressByKeyboard(listButton);
  await pressByKeyboard(getRows(page));
  await pressByKeyboard(getButton(page, 'Close card'));
  await expect(getRows(page)).toBeFocused();
  await pressByKeyboard(
    page
      .getByRole('region', {name: '1 place here'})
      .getByRole('button', {name: 'Close'}),
  );

  await expect(listButton).toBeFocused();
});

test('closing the toilet list returns the focus to its chip', async ({
  page,
  phone,
}) => {
  await phone.launch();
  const chip = getButton(page, /^Toilets$/);
  await chip.click();

  await getButton(page, /^Close$/).click();

  await expect(chip).toBeFocused();
});

test('directions to the nearest accessible toilet take 3 taps', async ({
  page,
  phone,
  backend,
}) => {
  const [, nearestToilet] = await backend.createPlaces([
    {
      name: 'Bar Gradino',
      tags: {amenity: 'cafe', wheelchair: 'no', 'toilets:wheelchair': 'yes'},
      eastMeters: 0,
      northMeters: 40,
    },
    {name: '', tags: PUBLIC_TOILET, eastMeters: 0, northMeters: -120},
    {
      name: 'Bagni del Parco',
      tags: PUBLIC_TOILET,
      eastMeters: 900,
      northMeters: 0,
    },
  ]);
  await phone.launch({near: nearestToilet, installedSchemes: ['waze']});
  await expect(phone.getMarkers('Public toilet')).toBeVisible();

  await getButton(page, 'Toilets').tap();
  await getButton(page, /^Directions to/)
    .first()
    .tap();
  await getButton(page, 'Waze').tap();

  await expect
    .poll(async () => (await phone.readLog()).openedUrls)
    .toHaveLength(1);
  const [url] = (await phone.readLog()).openedUrls;
  expect(new URL(url!).searchParams.get('ll')!.split(',').map(Number)).toEqual([
    expect.closeTo(nearestToilet.lat, 5),
    expect.closeTo(nearestToilet.lng, 5),
  ]);
});
