import * as ExpoBackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import type { BackgroundTask } from "../backgroundTask";

const TASK_NAME = "scheduled-reports";
const MINIMUM_INTERVAL_MINUTES = 60;

export const iosBackgroundTask: BackgroundTask = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return ExpoBackgroundTask.BackgroundTaskResult.Success;
      } catch {
        return ExpoBackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },

  setEnabled: (isEnabled) =>
    isEnabled
      ? ExpoBackgroundTask.registerTaskAsync(TASK_NAME, {
          minimumInterval: MINIMUM_INTERVAL_MINUTES,
        })
      : ExpoBackgroundTask.unregisterTaskAsync(TASK_NAME),
};
