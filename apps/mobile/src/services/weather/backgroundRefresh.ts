import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'refresh-forecasts';
const EVERY_MINUTES = 120;

/** Must run as the bundle loads: the system starts the app with no screen to run the task. */
export function defineBackgroundRefresh(refresh: () => Promise<void>): void {
  TaskManager.defineTask(TASK, () =>
    refresh().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

/** The phone decides when it really runs, and may never. */
export function setBackgroundRefresh(on: boolean): Promise<void> {
  return on
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK);
}
