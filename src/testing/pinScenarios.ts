import {fireEvent, screen} from '@testing-library/react-native';

import * as iconModule from '@/components/Icon';
import {CATEGORY_ICONS} from '@/features/places/icons';

import {pressButton} from './actions';
import {
  advanceTime,
  buildPlaces,
  buildViewport,
  panMap,
  servePlaces,
} from './map';

/** Longer than both the viewport's and the search field's debounce. */
const SETTLE_TIME_MS = 500;

export const UNCHANGED_PIN_COUNT = 99;

const HOTEL = {category: 'lodging', subcategory: 'hotel'} as const;

/** Returns `getRenderCount`, which counts renders of the hotel pins that no scenario changes. */
export function spyOnUnchangedPins(): () => number {
  const {mock} = jest.spyOn(iconModule, 'Icon');
  return () =>
    mock.calls.filter(
      ([{glyph, color}]) =>
        glyph === CATEGORY_ICONS.lodging && color === 'on-pin',
    ).length;
}

async function panAndLoad(lng: number): Promise<void> {
  // Each response holds new objects, as one from the network does.
  servePlaces(buildPlaces([{}, ...Array(UNCHANGED_PIN_COUNT).fill(HOTEL)]));
  await panMap(buildViewport({lat: 45, lng}));
  await advanceTime(SETTLE_TIME_MS);
  await advanceTime(SETTLE_TIME_MS);
}

/** Fills the map with the 100 pins that a response holds at most: one café and the hotels. */
export function loadFullMap(): Promise<void> {
  return panAndLoad(11);
}

/** What a user does on a full map. Requires Jest's fake timers. */
export const PIN_SCENARIOS = {
  'a pan': () => panAndLoad(11.001),
  'a selection': async () => {
    await pressButton('Place 1, Café');
    await advanceTime(SETTLE_TIME_MS);
  },
  'typing in search': async () => {
    await pressButton('Search places or addresses');
    for (const text of ['v', 'vi', 'via', 'via r']) {
      await fireEvent.changeText(screen.getByRole('searchbox'), text);
      await advanceTime(SETTLE_TIME_MS);
    }
  },
};
