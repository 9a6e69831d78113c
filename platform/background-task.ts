import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync';
/** The shortest interval that Android allows. */
const INTERVAL_MINUTES = 15;

/** Must be called while the entry module loads: the system can start the task without mounting any screen. */
export function registerBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
