import type {Locator, Page} from '@playwright/test';

import type {NeedsProfile} from '@/features/suitability/needsProfile';

export const POWER_WHEELCHAIR_NEEDS: NeedsProfile = {
  mobilityAid: 'powerWheelchair',
  stepTolerance: 'none',
  minDoorWidthCm: 80,
  needsToilet: false,
  needsParking: false,
};

/** The card's content. Its action buttons are outside it. */
export function getCard(page: Page): Locator {
  return page.getByRole('region', {name: 'Place card'});
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}
