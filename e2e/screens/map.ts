import type {Page} from '@playwright/test';

import {POWER_WHEELCHAIR_NEEDS} from '../support/card';
import {expect} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';
import {type Scenario, defineScreens} from '../support/screenshots';

const UNMATCHED_FILTERS = {
  categories: ['transport'],
  features: ['lift', 'parking', 'ramp'],
  hasBadge: true,
};
const OPEN_SEA = {lat: 39.5, lng: 12};
const LONG_NAME =
  'Antica Pasticceria e Confetteria dei Fratelli Bartolomeo e Massimiliano Della Rovere Sanseverino, fondata nell’anno 1872';

const LIST_BUTTON = {name: /^(List|Elenca) /};
const ROW = {name: /\d m,/};

async function openList(page: Page) {
  await page.getByRole('button', LIST_BUTTON).click();
}

const launchWithPins: Scenario = async ({phone}) => {
  await phone.launch({storage: {needsProfile: POWER_WHEELCHAIR_NEEDS}});
  await expect(phone.getMarkers('Libreria Aurora')).toBeVisible();
};

defineScreens('map', {
  pins: launchWithPins,

  country: async ({page, phone, t}) => {
    await phone.launch({locationStatus: 'denied'});
    await expect(page.getByText(t('map:banner.locationOff'))).toBeVisible();
    await expect(phone.getMarkers().first()).toBeVisible();
  },

  noFix: async ({page, phone, t}) => {
    await phone.launch({locationStatus: 'unavailable'});
    await expect(page.getByText(t('map:banner.noFix'))).toBeVisible();
  },

  failed: async context => {
    const {page, t} = context;
    await launchWithPins(context);
    await failRequests(page, '**/places?*');
    await page.getByRole('button', {name: t('map:zoomOut')}).click();
    await expect(page.getByText(t('map:banner.loadFailed'))).toBeVisible();
  },

  loading: async ({page, phone, t}) => {
    await stallRequests(page, '**/places?*');
    await phone.launch();
    await expect(page.getByLabel(t('map:loadingPlaces'))).toBeVisible();
  },

  offline: async context => {
    const {page, phone, t} = context;
    await launchWithPins(context);
    await phone.update({isOnline: false});
    await expect(page.getByText(t('map:banner.offline'))).toBeVisible();
  },

  noPlaces: async ({page, phone, t}) => {
    await phone.launch({position: OPEN_SEA});
    await expect(page.getByText(t('map:banner.noPlaces'))).toBeVisible();
  },

  filters: async context => {
    const {page, t} = context;
    await launchWithPins(context);
    await page.getByRole('button', {name: t('map:filters.title')}).click();
    await page.getByRole('checkbox', {name: t('place:feature.toilet')}).click();
  },

  legend: async context => {
    const {page, t} = context;
    await launchWithPins(context);
    await page.getByRole('button', {name: t('map:filters.title')}).click();
    await page
      .getByText(t('map:legend.unsuitable.text'))
      .scrollIntoViewIfNeeded();
  },

  list: async context => {
    await launchWithPins(context);
    await openList(context.page);
    await expect(context.page.getByRole('button', ROW).first()).toBeVisible();
  },

  listAfterCard: async context => {
    const {page, t} = context;
    await launchWithPins(context);
    await openList(page);
    await page.getByRole('button', ROW).nth(5).click();
    await page.getByRole('button', {name: t('card:close')}).click();
    await expect(page.getByRole('button', ROW).first()).toBeVisible();
  },

  listLoading: async context => {
    const {page, t} = context;
    await stallRequests(page, '**/places/nearby?*');
    await launchWithPins(context);
    await openList(page);
    await expect(page.getByLabel(t('loading'), {exact: true})).toBeVisible();
  },

  listFailed: async context => {
    const {page, t} = context;
    await failRequests(page, '**/places/nearby?*');
    await launchWithPins(context);
    await openList(page);
    await expect(page.getByText(t('map:list.failed'))).toBeVisible();
  },

  listNoMatches: async ({page, phone, t}) => {
    await phone.launch({storage: {filters: UNMATCHED_FILTERS}});
    await expect(page.getByText(t('map:banner.noMatches'))).toBeVisible();
    await openList(page);
    await expect(page.getByText(t('map:list.noMatchesMessage'))).toBeVisible();
  },

  listNoFit: async ({page, phone, backend, t}) => {
    const near = await backend.createPlace();
    await phone.launch({
      near,
      storage: {needsProfile: POWER_WHEELCHAIR_NEEDS, isFitOnly: true},
    });
    await expect(phone.getMarkers(near.name)).toBeVisible();
    await openList(page);
    await expect(page.getByText(t('map:list.noFit.title'))).toBeVisible();
  },

  listOfflineLongName: async ({page, phone, backend, t}) => {
    const [near] = await backend.createPlaces([{name: LONG_NAME}, {}]);
    await phone.launch({near});
    await expect(phone.getMarkers(LONG_NAME)).toBeVisible();
    await phone.update({isOnline: false});
    await openList(page);
    await expect(page.getByText(t('map:list.offline'))).toBeVisible();
  },

  toilets: async context => {
    const {page, t} = context;
    await launchWithPins(context);
    await page.getByRole('button', {name: t('map:toilets.chip')}).click();
    await expect(page.getByRole('button', ROW).first()).toBeVisible();
  },

  toiletsFailed: async ({page, phone, t}) => {
    await failRequests(page, '**/places/nearby?*');
    await phone.launch({position: OPEN_SEA});
    await page.getByRole('button', {name: t('map:toilets.chip')}).click();
    await expect(page.getByText(t('map:banner.loadFailed'))).toBeVisible();
  },

  toiletsEmpty: async ({page, phone, t}) => {
    await phone.launch({position: OPEN_SEA});
    await expect(page.getByText(t('map:banner.noPlaces'))).toBeVisible();
    await page.getByRole('button', {name: t('map:toilets.chip')}).click();
    await expect(page.getByText(t('map:toilets.emptyTitle'))).toBeVisible();
  },
});
