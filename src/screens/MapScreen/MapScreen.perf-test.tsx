import {useState} from 'react';
import {measureRenders} from 'reassure';

import {AppProviders} from '@/AppProviders';
import {createQueryClient} from '@/api/queryClient';
import {createAppStore} from '@/atoms/adapters';
import {Navigation} from '@/navigation/Navigation';
import {createTestAdapters} from '@/testing/adapters';
import {
  PIN_SCENARIOS,
  UNCHANGED_PIN_COUNT,
  loadFullMap,
  spyOnUnchangedPins,
} from '@/testing/pinScenarios';

const RUN_COUNT = 5;
const BENCHMARK_TIMEOUT_MS = 600_000;

function FreshInstall({children}) {
  const [store] = useState(() => createAppStore(createTestAdapters()));
  const [queryClient] = useState(createQueryClient);
  return (
    <AppProviders store={store} queryClient={queryClient}>
      {children}
    </AppProviders>
  );
}

beforeEach(() => {
  // React's profiler reads the real clock through `performance`.
  jest.useFakeTimers({doNotFake: ['performance', 'hrtime']});
});

// Every row includes the launch, so the first row is the baseline of the others.
it.each(Object.entries({'nothing else': async () => {}, ...PIN_SCENARIOS}))(
  'launch with 100 pins, then %s',
  async (_, runScenario) => {
    const getRenderCount = spyOnUnchangedPins();

    await measureRenders(<Navigation />, {
      wrapper: FreshInstall,
      runs: RUN_COUNT,
      warmupRuns: 1,
      scenario: async () => {
        await loadFullMap();
        await runScenario();
      },
    });

    expect(getRenderCount()).toBe((RUN_COUNT + 1) * UNCHANGED_PIN_COUNT);
  },
  BENCHMARK_TIMEOUT_MS,
);
