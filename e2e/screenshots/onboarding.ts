import type { ScreenState } from "../support/screenState";
import { pressButton } from "../support/steps";

export const states: ScreenState[] = [
  ...["chain", "routes", "reports"].map((panelName, panelIndex): ScreenState => ({
    name: `onboarding-${panelName}`,
    async prepare(page) {
      for (let index = 0; index < panelIndex; index++) await pressButton(page, "Continue");
      await page.getByLabel(`Page ${panelIndex + 1} of 3`).waitFor();
    },
  })),
  { name: "onboarding-setup", prepare: (page) => pressButton(page, "Skip") },
  {
    name: "onboarding-invalid",
    async prepare(page) {
      await pressButton(page, "Skip");
      await page.getByText("Custom rate").click();
      await page.getByLabel("Rate per mile").fill("70");
      await pressButton(page, "Start logging");
    },
  },
];
