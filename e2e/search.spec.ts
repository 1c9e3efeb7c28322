import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {pressByKeyboard} from './support/keyboard';

function getSearchBar(page: Page) {
  return page.getByRole('button', {name: 'Search places or addresses'});
}

test('acceptance check 3: an address moves the camera to zoom 17 and adds no marker', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await expect(phone.getMarkers().first()).toBeVisible();
  await page.getByRole('button', {name: 'Zoom out'}).tap();

  await getSearchBar(page).tap();
  const searchResponse = page.waitForResponse('**/search?*');
  await page.getByRole('searchbox').fill('via roma 10');
  const [address] = (await (await searchResponse).json()).suggestions;
  await page
    .getByRole('button', {name: /^Via Roma 10, Valserena, Address/})
    .tap();

  await expect
    .poll(async () => (await phone.readLog()).viewport)
    .toMatchObject({
      zoom: expect.closeTo(17, 3),
      center: {
        lat: expect.closeTo(address.lat, 4),
        lng: expect.closeTo(address.lng, 4),
      },
    });
  await expect(phone.getMarkers('Via Roma')).toHaveCount(0);
  await expect(
    phone.getMarkers().and(page.locator('[aria-current=true]')),
  ).toHaveCount(0);
});

test('acceptance check 4: a place suggestion opens its card with address and distance', async ({
  page,
  phone,
}) => {
  await phone.launch();

  await getSearchBar(page).tap();
  await page.getByRole('searchbox').fill('caffe del portico');
  await page.getByRole('button', {name: /^Caffè del Portico, .*, Place/}).tap();

  const card = page.getByRole('region', {name: 'Place card'});
  await expect(card.getByText(/Café · \d+ m · .+, Valserena/)).toBeVisible();
});

test('keyboard only: a search opens a card', async ({page, phone}) => {
  await phone.launch();

  await pressByKeyboard(getSearchBar(page));
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('libreria aurora');
  await pressByKeyboard(
    page.getByRole('button', {name: /^Libreria Aurora, .*, Place/}),
  );

  await expect(page.locator(':focus')).toHaveAccessibleName('Libreria Aurora');
});
