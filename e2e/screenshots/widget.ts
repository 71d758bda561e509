import type { Page } from "playwright-core";

import type { ScreenState } from "../support/screenState";

/** Relaunches with the dev panel, which draws the widget's real layout. */
async function openWidgetPreview(page: Page) {
  await page.goto(new URL("/?scenario=subscriber", page.url()).href);
  await page.getByRole("button", { name: "Open dev panel" }).click();
  await page.getByText("STOPS", { exact: true }).scrollIntoViewIfNeeded();
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, 2000);
}

export const states: ScreenState[] = [
  { name: "widget", scenario: "empty", prepare: openWidgetPreview },
  {
    name: "widget-long-values",
    scenario: "empty",
    async prepare(page) {
      await openWidgetPreview(page);
      const values = {
        businessMiles: "888.8",
        totalMiles: "999.9",
        stopCount: 24,
        unresolvedLegCount: 12,
      };
      await page.evaluate((entry) => dev.adapters.widget.setTimeline([entry]), {
        timestamp: 0,
        values,
      });
    },
  },
];
