import {getButton, getCard} from './support/card';
import {expect, test} from './support/fixtures';
import {pressByKeyboard} from './support/keyboard';

test('acceptance check 5: Directions opens the chosen app, then skips the chooser', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace({name: 'Bar Sport'});
  await phone.launch({near: place});
  const readOpenedUrls = async () => (await phone.readLog()).openedUrls;
  await phone.getMarkers(place.name).tap();

  await getButton(page, 'Directions').tap();
  await getButton(page, 'Citymapper').tap();

  await expect.poll(readOpenedUrls).toHaveLength(1);
  const url = new URL((await readOpenedUrls())[0]!);
  expect(url.protocol).toBe('citymapper:');
  expect(url.searchParams.get('endname')).toBe('Bar Sport');
  expect(url.searchParams.get('endcoord')!.split(',').map(Number)).toEqual([
    expect.closeTo(place.lat, 5),
    expect.closeTo(place.lng, 5),
  ]);

  await getButton(page, 'Directions').tap();

  await expect.poll(readOpenedUrls).toEqual([url.href, url.href]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('acceptance check 9: the badge stays at 4.5 and goes below 4.3', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  const [firstReview] = await backend.createReviews(place, [5, 5, 5, 4, 4]);
  await phone.launch({
    member: await backend.createMember(),
    near: place,
    placeId: place.id,
  });
  await phone.waitForLiveConnection();
  const card = getCard(page);
  await expect(card.getByText('4.6', {exact: true})).toBeVisible();

  await backend.call('DELETE', `/reviews/${firstReview!.id}`, {
    member: firstReview!.author,
  });

  await expect(card.getByText('4.5', {exact: true})).toBeVisible();
  await expect(card.getByText('4 reviews')).toBeVisible();
  await expect(card.getByText('Varco badge')).toBeVisible();

  await backend.createReview(place, {score: 2});

  await expect(card.getByText('4.0', {exact: true})).toBeVisible();
  await expect(card.getByText('Varco badge')).toBeHidden();
  await expect(phone.getMarkers(place.name)).not.toHaveAccessibleName(/badge/);
});

test('Share lists the confirmed features and no other', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace({
    tags: {amenity: 'cafe', 'toilets:wheelchair': 'yes'},
  });
  await backend.createReviews(place, [5, 4], {stepFree: 'yes', parking: 'no'});
  await backend.createReview(place, {score: 3, lift: 'yes'});
  await phone.launch({near: place, placeId: place.id});

  await getButton(page, 'Share').tap();

  await expect
    .poll(async () => (await phone.readLog()).shares[0]?.message.split('\n'))
    .toEqual([
      place.name,
      'Via delle Prove 1, Collaudo',
      'Accessibility: 4.0 out of 5 (3 reviews)',
      'Confirmed by visitors: Step-free entrance',
      expect.stringContaining(`mlat=${place.lat.toString().slice(0, 7)}`),
      `Open in Varco: varco://places/${place.id}`,
    ]);
});

test('a reported review leaves the list and the average', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  const author = await backend.createMember({displayName: 'Bruno'});
  await backend.createReview(place, {score: 5});
  await backend.createReview(place, {score: 1, text: 'Buy my book'}, author);
  await phone.launch({
    member: await backend.createMember(),
    near: place,
    placeId: place.id,
  });
  await getButton(page, /^Expand/).tap();

  await getButton(page, 'Options for the review by Bruno').tap();
  await getButton(page, 'Report').tap();
  await page.getByLabel('Reason (optional)').fill('Advertising');
  await getButton(page, 'Report review').tap();

  await expect(page.getByText('Buy my book')).toBeHidden();
  await expect(getCard(page).getByText('5.0', {exact: true})).toBeAttached();
  await expect(
    getCard(page).getByText('1 review', {exact: true}),
  ).toBeAttached();
});

test('reviews page 20 at a time with no gap or repeat while a new one arrives', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  for (let number = 1; number <= 22; number += 1) {
    await backend.createReview(place, {text: `Visit ${number}`});
  }
  await phone.launch({near: place, placeId: place.id});
  await getButton(page, /^Expand/).tap();
  await getButton(page, 'Show more').scrollIntoViewIfNeeded();
  const getReview = (number: number) =>
    page.getByText(`Visit ${number}`, {exact: true});
  await expect(getReview(3)).toBeVisible();
  await expect(getReview(2)).toBeHidden();

  await backend.createReview(place, {text: 'Visit 23'});
  await getButton(page, 'Show more').tap();

  await expect(getReview(2)).toBeVisible();
  await getReview(2).scrollIntoViewIfNeeded();
  await expect(getReview(1)).toBeVisible();
  await expect(getReview(3)).toHaveCount(1);
});

test('an expanded card is still open after a visit to Hidden authors', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  await backend.createReview(place, {text: 'Level all the way.'});
  await phone.launch({near: place, placeId: place.id});
  await getButton(page, /^Expand/).tap();
  await getButton(page, 'Options for the review by Alessia').tap();
  await getButton(page, 'Hide this author').tap();
  await getButton(page, 'Hide author').tap();

  await getButton(page, 'Manage hidden authors').tap();
  await getButton(page, 'Show again: Alessia').tap();
  await getButton(page, 'Back').tap();

  await expect(getButton(page, 'Collapse card')).toBeInViewport();
  await expect(page.getByText('Level all the way.')).toBeVisible();
});

test('a card opens offline after a restart', async ({page, phone, backend}) => {
  const place = await backend.createPlace();
  await backend.createReviews(place, [4, 4], {toilet: 'yes'});
  await phone.launch({near: place});
  await phone.getMarkers(place.name).tap();
  const card = getCard(page);
  await expect(card.getByText('Accessible toilet')).toBeVisible();

  await phone.update({isOnline: false});
  await phone.restart();
  await phone.getMarkers(place.name).tap();

  await expect(card.getByText('Offline — may be outdated')).toBeVisible();
  await expect(card.getByText('Via delle Prove 1')).toBeVisible();
  await expect(card.getByText('Accessible toilet')).toBeVisible();
});

test('the card works with the keyboard alone', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  await backend.createReview(place, {text: 'Level all the way.'});
  await phone.launch({near: place, placeId: place.id});
  await expect(getCard(page).locator(':focus')).toHaveAccessibleName(
    place.name,
  );

  await pressByKeyboard(getButton(page, /^Expand/));
  await expect(page.getByText('Level all the way.')).toBeVisible();
  await pressByKeyboard(getButton(page, 'Directions'));
  await pressByKeyboard(getButton(page, 'Waze'));
  await expect(getButton(page, 'Directions')).toBeFocused();
  await pressByKeyboard(getButton(page, 'Close card'));

  await expect(getCard(page)).toBeHidden();
  expect((await phone.readLog()).openedUrls).toEqual([
    expect.stringMatching(/^waze:/),
  ]);
});
