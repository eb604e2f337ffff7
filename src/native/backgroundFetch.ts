import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundFetchService } from '../services/device/backgroundFetch';

const MINIMUM_INTERVAL_MINUTES = 15;

/** The system throttles an app that does not finish a task, so a failed one finishes too. */
async function runTask(
  taskId: string,
  task: () => Promise<void>,
): Promise<void> {
  await Promise.allSettled([task()]);
  BackgroundFetch.finish(taskId);
}

export const nativeBackgroundFetch: BackgroundFetchService = {
  async startBackgroundFetch(task) {
    // iOS rejects if the user turned Background App Refresh off. The app then syncs on launch.
    await Promise.allSettled([
      BackgroundFetch.configure(
        {
          minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        taskId => void runTask(taskId, task),
        taskId => BackgroundFetch.finish(taskId),
      ),
    ]);
  },
  async stopBackgroundFetch() {
    await BackgroundFetch.stop();
  },
};

/** Registers the task that Android runs after the app was terminated. Call it outside React. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, task);
    }
  });
}
