import type {Place} from '@/api/generated/model';

import {POWER_WHEELCHAIR_NEEDS, getButton} from '../support/card';
import {expect} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';
import {type Scenario, defineScreens} from '../support/screenshots';

type Context = Parameters<Scenario>[0];

const SAVED_NAMES = [
  'Caffè del Portico',
  'Farmacia Centrale',
  'Osteria del Ponte',
  'Trattoria Belvedere',
];

async function launchWithSavedPlaces(
  {phone, backend}: Context,
  names: string[],
) {
  const savedPlaces = await Promise.all(
    names.map(async name =>
      backend.call<Place>(
        'GET',
        `/places/${await backend.findSamplePlaceId(name)}`,
      ),
    ),
  );
  await phone.launch({
    member: await backend.createMember(),
    storage: {savedPlaces, needsProfile: POWER_WHEELCHAIR_NEEDS},
  });
}

function openSavedPlaces(names: string[]): Scenario {
  return async context => {
    const {page, t} = context;
    await launchWithSavedPlaces(context, names);
    await getButton(page, t('map:profile')).click();
    await page.getByRole('button', {name: t('saved:title')}).click();
  };
}

function openPlacesToReview(names: string[]): Scenario {
  return async context => {
    await launchWithSavedPlaces(context, names);
    await context.phone.openLink('varco://places-to-review');
  };
}

defineScreens('saved', {
  list: openSavedPlaces(SAVED_NAMES),
  empty: openSavedPlaces([]),

  offline: async context => {
    await openSavedPlaces(SAVED_NAMES)(context);
    await context.phone.update({isOnline: false});
  },

  toReview: async context => {
    await openPlacesToReview(SAVED_NAMES)(context);
    await expect(
      context.page.getByText(context.t('saved:toReview.introduction')),
    ).toBeVisible();
  },

  toReviewEmpty: openPlacesToReview([]),

  toReviewLoading: async context => {
    await stallRequests(context.page, '**/me/reviews');
    await openPlacesToReview(SAVED_NAMES)(context);
  },

  toReviewFailed: async context => {
    const {page, t} = context;
    await failRequests(page, '**/me/reviews');
    await openPlacesToReview(SAVED_NAMES)(context);
    await expect(page.getByText(t('saved:toReview.loadFailed'))).toBeVisible();
  },

  toReviewSignedOut: async ({phone}) => {
    await phone.launch();
    await phone.openLink('varco://places-to-review');
  },
});
