import type {Page} from '@playwright/test';

import {POWER_WHEELCHAIR_NEEDS, getButton, getCard} from './support/card';
import {expect, test} from './support/fixtures';

const FITS = 'Fits your needs';
const WITH_NEEDS = {needsProfile: POWER_WHEELCHAIR_NEEDS};

function getVerdict(page: Page, text: string) {
  return getCard(page).getByText(text, {exact: true});
}

async function setNeeds(page: Page, optionNames: string[]) {
  await getButton(page, /^Will you get in/).tap();
  for (const name of optionNames) {
    await page
      .getByRole('radio', {name})
      .or(page.getByRole('switch', {name}))
      .tap();
  }
  await getButton(page, 'Save').tap();
}

for (const [need, expectedVerdict] of [
  ['70 cm', FITS],
  ['80 cm', 'Doesn’t fit your needs'],
] as const) {
  test(`a door of 70 to 79 cm reads "${expectedVerdict}" for a need of ${need}`, async ({
    page,
    phone,
    backend,
  }) => {
    const place = await backend.createPlace();
    await backend.createReviews(place, [4, 4], {
      stepFree: 'yes',
      wideDoors: 'no',
      doorWidthRange: 'cm70To79',
    });
    await phone.launch({near: place, placeId: place.id});

    await setNeeds(page, [need]);

    await expect(getVerdict(page, expectedVerdict)).toBeVisible();
    await expect(getCard(page).getByText(/door 70 to 79 cm/i)).toBeVisible();
  });
}

test('two recent "no" after five old "yes" warn and leave the step-free filter', async ({
  page,
  phone,
  backend,
}) => {
  const [changed, unchanged] = await backend.createPlaces([{}, {}]);
  const oldYes = {stepFree: 'yes', visitDate: '2024-05-01'};
  await backend.createReviews(changed, [5, 5, 5, 5, 5], oldYes);
  await backend.createReviews(changed, [3, 3], {stepFree: 'no'});
  await backend.createReviews(unchanged, [5, 5], oldYes);
  await phone.launch({near: changed});

  await phone.getMarkers(changed.name).tap();

  await expect(
    getVerdict(page, 'Recent visitors say this has changed'),
  ).toBeInViewport();
  await expect(getVerdict(page, 'Step-free entrance')).toBeInViewport();

  await getButton(page, 'Close card').tap();
  await page.getByRole('checkbox', {name: /^Step-free/}).tap();

  await expect(phone.getMarkers(changed.name)).toBeHidden();
  await expect(phone.getMarkers(unchanged.name)).toBeVisible();
});

for (const [description, tags, expectedVerdict] of [
  ['untagged', {}, 'Not enough information'],
  ['tagged wheelchair=no', {wheelchair: 'no'}, 'Doesn’t fit your needs'],
] as const) {
  test(`an unreviewed place that is ${description} never reads as fitting`, async ({
    page,
    phone,
    backend,
  }) => {
    const place = await backend.createPlace({tags: {amenity: 'cafe', ...tags}});
    const needsProfile = {...POWER_WHEELCHAIR_NEEDS, minDoorWidthCm: null};
    await phone.launch({near: place, storage: {needsProfile}});

    await phone.getMarkers(place.name).tap();

    await expect(getVerdict(page, expectedVerdict)).toBeVisible();
    await expect(page.getByText(FITS, {exact: true})).toBeHidden();
    await expect(phone.getMarkers(place.name)).not.toHaveAccessibleName(
      new RegExp(FITS),
    );
  });
}

test('Ask the venue shares exactly the unanswered questions', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace({
    tags: {amenity: 'cafe', wheelchair: 'yes'},
  });
  await phone.launch({near: place, placeId: place.id, storage: WITH_NEEDS});

  await getButton(page, 'Ask the venue').tap();
  await getButton(page, 'Share message').tap();

  await expect
    .poll(async () => (await phone.readLog()).shares[0]?.message.split('\n'))
    .toEqual([
      expect.stringMatching(/^Buongiorno/),
      '• La porta più stretta è larga almeno 80 cm?',
      'Grazie mille!',
    ]);
});

test('a saved place shows its suitability and opens offline after a restart', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  await backend.createReviews(place, [5, 5], {
    stepFree: 'yes',
    wideDoors: 'yes',
  });
  await phone.launch({near: place, placeId: place.id, storage: WITH_NEEDS});
  await getButton(page, `Save ${place.name}`).tap();

  await phone.update({isOnline: false});
  await phone.restart();
  await getButton(page, /^Profile/).tap();
  await getButton(page, /^Saved places/).tap();
  await getButton(page, new RegExp(`^${place.name}.* · .*${FITS}`)).tap();

  await expect(getVerdict(page, 'Offline — may be outdated')).toBeVisible();
  await expect(getVerdict(page, FITS)).toBeVisible();
});

test('no request contains any part of the needs profile', async ({
  page,
  phone,
  backend,
}) => {
  const place = await backend.createPlace();
  const requests: Promise<string>[] = [];
  page.on('request', request => {
    requests.push(
      request
        .allHeaders()
        .then(
          headers =>
            `${request.method()} ${request.url()} ${JSON.stringify(headers)} ${request.postData()}`,
        ),
    );
  });
  page.on('websocket', socket =>
    socket.on('framesent', ({payload}) =>
      requests.push(Promise.resolve(String(payload))),
    ),
  );
  await phone.launch({
    member: await backend.createMember(),
    near: place,
    placeId: place.id,
  });

  await setNeeds(page, [
    'Walker or crutches',
    'With a rail',
    '90 cm',
    'I need an accessible toilet',
    'I need reserved parking',
  ]);
  await getButton(page, `Save ${place.name}`).tap();
  await getButton(page, 'Directions').tap();
  await getButton(page, 'Waze').tap();
  await getButton(page, 'Write review').tap();
  await page.getByRole('radio', {name: /^4/}).tap();
  await getButton(page, 'Post review').tap();
  await expect(getVerdict(page, '1 review')).toBeVisible();
  await getButton(page, 'Close card').tap();
  await getButton(page, /^List/).tap();
  await page.getByLabel('Only places that fit').tap();
  await expect(page.getByLabel('Only places that fit')).toBeChecked();

  const sentText = (await Promise.all(requests)).join('\n');
  expect(sentText).toMatch(/POST \S+\/reviews /);
  expect(sentText).toContain('/places/nearby');
  expect(sentText).not.toMatch(
    /needs|mobility|walker|tolerance|withHandrail|minDoor|cm90|[=:]90\b(?!\.)|feature=/i,
  );
});
