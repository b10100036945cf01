import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'lecture-alerts';
// The least wait that the system is asked for. It decides when the task really runs.
const MINUTES_BETWEEN_RUNS = 30;

/** Call while the entry file loads: the system may start the app for this task alone, with no screen. */
export function defineBackgroundCheck(check) {
  defineTask(TASK, async () => {
    await check();
    return BackgroundTaskResult.Success;
  });
}

export const scheduleBackgroundCheck = (isWanted) =>
  isWanted ? registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS }) : unregisterTaskAsync(TASK);
