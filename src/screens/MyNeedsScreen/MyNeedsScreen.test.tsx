import {screen} from '@testing-library/react-native';

import {
  INITIAL_NEEDS,
  needsProfileAtom,
} from '@/features/suitability/needsProfile';
import {pressButton, pressControl} from '@/testing/actions';
import {renderScreen} from '@/testing/render';

it('pre-fills the door width from the mobility aid', async () => {
  await renderScreen('MyNeeds');

  await pressControl('radio', /^Power wheelchair/);

  expect(screen.getByRole('radio', {name: /^80 cm/})).toBeChecked();
});

it('saves a visitor’s answers, including changes to pre-filled ones', async () => {
  const {store} = await renderScreen('MyNeeds');
  await pressControl('radio', /^Power wheelchair/);
  await pressControl('radio', /^Any/);
  await pressControl('switch', 'I need an accessible toilet');

  await pressButton('Save');

  expect(store.get(needsProfileAtom)).toEqual({
    mobilityAid: 'powerWheelchair',
    stepTolerance: 'none',
    minDoorWidthCm: null,
    needsToilet: true,
    needsParking: false,
  });
});

it('asks before discarding changed answers', async () => {
  await renderScreen('MyNeeds');
  await pressControl('radio', /^Power wheelchair/);

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('clears the profile after a confirmation', async () => {
  const {store} = await renderScreen('MyNeeds', {
    initializeStore: appStore => appStore.set(needsProfileAtom, INITIAL_NEEDS),
  });
  await pressButton('Clear my answers');

  await pressButton('Clear answers');

  expect(store.get(needsProfileAtom)).toBeNull();
});
