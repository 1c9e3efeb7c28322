import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that either system allows. */
const FETCH_INTERVAL_MINUTES = 15;

/** Runs `task` periodically in the background; on Android, also after the app has ended. */
export function registerBackgroundFetch(task: () => Promise<void>): void {
  async function runTask(taskId: string) {
    // The next run repeats a task that failed.
    await task().catch(() => {});
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
    // iOS rejects when the user has turned Background App Refresh off.
  ).catch(() => {});
}
