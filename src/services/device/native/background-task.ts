import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The shortest interval that Android allows. The OS decides when the task really runs. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the bundle loads: the OS may start the app only to run the task, without React. */
export function scheduleBackgroundTask(name: string, task: () => Promise<void>): Promise<void> {
  defineTask(name, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(name, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
