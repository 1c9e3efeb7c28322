import {
  PIN_SCENARIOS,
  UNCHANGED_PIN_COUNT,
  loadFullMap,
  spyOnUnchangedPins,
} from '@/testing/pinScenarios';
import {renderScreen} from '@/testing/render';

beforeEach(() => {
  jest.useFakeTimers();
});

it.each(Object.entries(PIN_SCENARIOS))(
  'renders each unchanged pin only once across %s',
  async (_, runScenario) => {
    const getRenderCount = spyOnUnchangedPins();
    await renderScreen('Map');
    await loadFullMap();

    await runScenario();

    expect(getRenderCount()).toBe(UNCHANGED_PIN_COUNT);
  },
);
