import type { BackgroundTask } from "../../src/platform/backgroundTask";

export class FakeBackgroundTask implements BackgroundTask {
  isEnabled = false;
  private runTask: () => Promise<void> = async () => {};

  defineTask(runTask: () => Promise<void>): void {
    this.runTask = runTask;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  /** Runs the task as the system would: only while it is enabled. */
  async run(): Promise<void> {
    if (this.isEnabled) await this.runTask();
  }
}
