import BackgroundFetch from 'react-native-background-fetch';

import {registerBackgroundFetch} from './native';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

function registerTask(task) {
  registerBackgroundFetch(task);
  const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.calls[0];
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.calls[0];
  return {onEvent, onTimeout, onHeadlessEvent};
}

it('finishes only after the task has completed', async () => {
  let finishCountDuringTask;
  const {onEvent} = registerTask(async () => {
    await Promise.resolve();
    finishCountDuringTask = BackgroundFetch.finish.mock.calls.length;
  });

  await onEvent('fetch');

  expect(finishCountDuringTask).toBe(0);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes when the task fails', async () => {
  const {onEvent} = registerTask(() => Promise.reject(new Error('Offline')));

  await onEvent('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes at the timeout', () => {
  registerTask(jest.fn()).onTimeout('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it.each([
  [false, 1],
  [true, 0],
])(
  'for a headless event with timeout %s runs the task %i times',
  async (timeout, expectedCount) => {
    const task = jest.fn(async () => {});

    await registerTask(task).onHeadlessEvent({taskId: 'fetch', timeout});

    expect(task).toHaveBeenCalledTimes(expectedCount);
  },
);
