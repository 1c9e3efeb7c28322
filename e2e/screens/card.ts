import type {Locator, Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import type {Backend} from '../support/backend';
import {POWER_WHEELCHAIR_NEEDS, getButton} from '../support/card';
import {expect} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';
import {type Scenario, defineScreens} from '../support/screenshots';

type Context = Parameters<Scenario>[0];

const WITH_NEEDS = {needsProfile: POWER_WHEELCHAIR_NEEDS};
const LONG_NAME = 'Premiata Trattoria e Locanda della Stazione Vecchia '
  .repeat(3)
  .slice(0, 120);
const PHOTO_COLORS = {
  entrance: '#d9b892',
  toilet: '#b9d3dc',
  inside: '#c9cfae',
};

async function waitForCard({page, t}: Context) {
  await expect(getButton(page, t('card:share.action'))).toBeEnabled();
}

function openSample(
  name: string,
  storage: Record<string, unknown> = WITH_NEEDS,
): Scenario {
  return async context => {
    const placeId = await context.backend.findSamplePlaceId(name);
    await context.phone.launch({placeId, storage});
    await waitForCard(context);
  };
}

const openCafe = openSample('Caffè del Portico');

function openStoredCard(
  status: number,
  noticeKey: 'card:refreshFailed' | 'place:mayHaveClosed',
): Scenario {
  return async ({page, phone, backend, t}) => {
    const placeId = await backend.findSamplePlaceId('Osteria del Ponte');
    const card = await backend.call('GET', `/places/${placeId}`);
    const json = status === 404 ? {code: 'not_found'} : {};
    await page.route(
      url => url.pathname === `/places/${placeId}`,
      route => route.fulfill({status, json}),
    );
    await phone.launch({
      placeId,
      storage: {...WITH_NEEDS, cachedCards: [card]},
    });
    await expect(page.getByText(t(noticeKey))).toBeVisible();
  };
}

/** `scrollIntoView` would also shift the clipped views around the list. */
async function scrollToTop(element: Locator) {
  await element.evaluate(node => {
    let list = node.parentElement!;
    while (getComputedStyle(list).overflowY !== 'auto') {
      list = list.parentElement!;
    }
    list.scrollTop +=
      node.getBoundingClientRect().top - list.getBoundingClientRect().top;
  });
}

async function expandTo({page, t}: Context, headingName: string) {
  await getButton(page, t('card:expand')).click();
  await scrollToTop(page.getByRole('heading', {name: headingName}).first());
}

function drawPhoto(page: Page, color: string): Promise<Buffer> {
  const svg = `<svg width="360" height="270" style="background: ${color}">
    <path d="M0 220h360v50H0z" fill="#8d8a84"/>
    <path d="M125 220V105a55 55 0 0 1 110 0v115z" fill="#4b3a2c"/>
    <path d="M30 90h55v70H30zM275 90h55v70h-55z" fill="#eef4f8"/></svg>`;
  return page.setContent(svg).then(() => page.locator('svg').screenshot());
}

async function createReviewWithPhotos(
  page: Page,
  backend: Backend,
  place: {id: string},
) {
  const {id, author} = await backend.createReview(place, {
    score: 3,
    stepFree: 'no',
    entranceSteps: 'singleLowStep',
    wideDoors: 'yes',
    text: 'Un gradino basso all’ingresso, poi tutto in piano. '
      .repeat(20)
      .slice(0, 1000),
  });
  for (const [label, color] of Object.entries(PHOTO_COLORS)) {
    const file = {
      name: 'photo.png',
      mimeType: 'image/png',
      buffer: await drawPhoto(page, color),
    };
    await page.request.post(`/reviews/${id}/photos`, {
      headers: {Authorization: `Bearer ${author.token}`},
      multipart: {id: randomUUID(), label, file},
      failOnStatusCode: true,
    });
  }
}

const openPhotos: Scenario = async context => {
  const {page, phone, backend, t} = context;
  const place = await backend.createPlace({
    tags: {
      amenity: 'cafe',
      phone: '+39 0000 123456',
      website: 'https://www.example.com/caffe',
      opening_hours: 'Mo-Fr 07:00-13:00,15:00-19:30; Sa 08:00-13:00; Su off',
    },
  });
  await createReviewWithPhotos(page, backend, place);
  await createReviewWithPhotos(page, backend, place);
  await phone.launch({near: place, placeId: place.id});
  await expandTo(context, t('card:photos.title'));
};

function openViewer({page, t}: Context) {
  const label = t('card:photos.label.entrance');
  return getButton(
    page,
    t('card:photos.description', {label, number: 1, total: 6}),
  ).click();
}

defineScreens('card', {
  peek: openCafe,
  noProfile: openSample('Trattoria Belvedere', {}),
  changed: openSample('Albergo della Rocca'),

  openStreetMap: async context => {
    const place = await context.backend.createPlace({
      tags: {amenity: 'cafe', wheelchair: 'yes'},
    });
    await context.phone.launch({
      near: place,
      placeId: place.id,
      storage: WITH_NEEDS,
    });
    await waitForCard(context);
  },

  offline: async context => {
    await openSample('Farmacia Centrale', {isNeedsInvitationDismissed: true})(
      context,
    );
    await context.phone.update({isOnline: false});
  },

  longName: async context => {
    const place = await context.backend.createPlace({name: LONG_NAME});
    await context.phone.launch({near: place, placeId: place.id});
    await waitForCard(context);
  },

  loading: async ({page, phone, backend, t}) => {
    const place = await backend.createPlace();
    await stallRequests(page, `**/places/${place.id}`);
    await phone.launch({near: place});
    await phone.getMarkers(place.name).click();
    await expect(
      page.getByRole('region', {name: t('card:label')}),
    ).toBeVisible();
  },

  failed: async ({page, phone, t}) => {
    const placeId = randomUUID();
    await failRequests(page, url => url.pathname === `/places/${placeId}`);
    await phone.launch({placeId});
    await expect(page.getByText(t('card:loadFailed'))).toBeVisible();
  },

  refreshFailed: openStoredCard(503, 'card:refreshFailed'),
  mayHaveClosed: openStoredCard(404, 'place:mayHaveClosed'),

  notFound: async ({page, phone, t}) => {
    await phone.launch({placeId: randomUUID()});
    await expect(page.getByText(t('card:notFound.title'))).toBeVisible();
  },

  expanded: async context => {
    await openCafe(context);
    await getButton(context.page, context.t('card:expand')).click();
  },

  evidence: async context => {
    await openSample('Albergo della Rocca')(context);
    await expandTo(context, context.t('card:evidence.title'));
  },

  reviews: async context => {
    await openCafe(context);
    await getButton(context.page, context.t('card:expand')).click();
    const firstOptions = context.page
      .getByLabel(context.t('card:reviews.options', {name: ''}))
      .first();
    await firstOptions.scrollIntoViewIfNeeded();
    await scrollToTop(
      context.page.getByRole('heading', {
        name: context.t('card:reviews.title'),
      }),
    );
  },

  noReviews: async context => {
    await openSample('Farmacia Centrale')(context);
    await getButton(context.page, context.t('card:expand')).click();
    await getButton(
      context.page,
      context.t('card:reviews.empty.action'),
    ).scrollIntoViewIfNeeded();
  },

  reviewsFailed: async context => {
    await failRequests(context.page, '**/places/*/reviews');
    await openCafe(context);
    await getButton(context.page, context.t('card:expand')).click();
    await getButton(context.page, context.t('retry')).scrollIntoViewIfNeeded();
  },

  photos: openPhotos,

  viewer: async context => {
    await openPhotos(context);
    await openViewer(context);
    await expect(context.page.getByRole('progressbar')).toBeHidden();
  },

  viewerFailed: async context => {
    await context.page.route('**/photos/*/display*', route => route.abort());
    await openPhotos(context);
    await openViewer(context);
    await expect(
      context.page.getByText(context.t('card:photos.loadFailed')),
    ).toBeVisible();
  },

  badge: async context => {
    await openCafe(context);
    await getButton(context.page, context.t('card:badge.action')).click();
  },

  chooser: async context => {
    await openCafe(context);
    await getButton(context.page, context.t('directions:action')).click();
    await expect(getButton(context.page, 'Waze')).toBeVisible();
  },

  askVenue: async ({page, phone, backend, t}) => {
    const place = await backend.createPlace({
      tags: {amenity: 'cafe', phone: '+39 0000 123456'},
    });
    await phone.launch({near: place, placeId: place.id, storage: WITH_NEEDS});
    await getButton(page, t('card:ask.title')).click();
  },
});
