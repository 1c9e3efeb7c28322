import {expect} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';
import {type Scenario, defineScreens} from '../support/screenshots';

type Context = Parameters<Scenario>[0];

async function openSearch({page, t}: Context) {
  await page.getByRole('button', {name: t('search:placeholder')}).click();
}

async function searchFor(context: Context, text: string) {
  await context.phone.launch({isBaseMapVisible: false});
  await expect(context.phone.getMarkers('Libreria Aurora')).toBeVisible();
  await openSearch(context);
  await context.page.getByRole('searchbox').fill(text);
}

defineScreens('search', {
  start: context => searchFor(context, ''),

  results: async context => {
    await searchFor(context, 'via roma 10');
    await expect(context.page.getByText('Via Roma 10').first()).toBeVisible();
  },

  recent: async context => {
    const {page} = context;
    await searchFor(context, 'via roma 10');
    await page.getByText('Via Roma 10').first().click();
    await openSearch(context);
    await expect(page.getByText('Via Roma 10')).toBeVisible();
  },

  loading: async context => {
    const {page, t} = context;
    await stallRequests(page, '**/search?*');
    await searchFor(context, 'farmacia');
    await expect(page.getByLabel(t('loading'), {exact: true})).toBeVisible();
  },

  noResults: async context => {
    const {page, t} = context;
    await searchFor(context, 'zzqqxx');
    await expect(page.getByText(t('search:noResults.title'))).toBeVisible();
  },

  failed: async context => {
    const {page, t} = context;
    await failRequests(page, '**/search?*');
    await searchFor(context, 'farmacia');
    await expect(page.getByText(t('search:failed'))).toBeVisible();
  },

  offline: async context => {
    const {page, phone, t} = context;
    await searchFor(context, 'farmacia');
    await phone.update({isOnline: false});
    await expect(page.getByText(t('search:offline.title'))).toBeVisible();
  },
});
