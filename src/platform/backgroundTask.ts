/** One periodic task, which the system runs at times of its own choosing. */
export interface BackgroundTask {
  /** Must be called while the entry module is evaluated, since a run can launch the app. */
  defineTask(runTask: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}
