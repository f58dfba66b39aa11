import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'shiftproof-sync';
// Android's minimum. iOS treats it as a hint, and chooses the time from how the app is used.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the bundle loads: the system can start the task with no screen mounted. */
export function registerBackgroundSync(sync: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await sync();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(error);
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
