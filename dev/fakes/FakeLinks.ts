import type { Links } from "../../src/platform/links";

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  systemSettingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}
