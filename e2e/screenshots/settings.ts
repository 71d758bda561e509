import type { Page } from "playwright-core";

import type { ScreenState } from "../support/screenState";

async function saveCustomRate(page: Page, text: string, expectedText: string) {
  await page.getByRole("radio", { name: "Custom rate" }).click();
  await page.getByLabel("Rate per mile").fill(text);
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByText(expectedText).waitFor();
}

export const states: ScreenState[] = [
  { name: "settings", scenario: "free", path: "/settings" },
  {
    name: "settings-about",
    scenario: "free",
    path: "/settings",
    prepare: (page) => page.getByText("Map data").scrollIntoViewIfNeeded(),
  },
  {
    name: "settings-rate-error",
    scenario: "empty",
    path: "/settings/rate",
    prepare: (page) => saveCustomRate(page, "70", "Did you mean 0.70?"),
  },
  {
    name: "settings-rate-preview",
    scenario: "subscriber",
    path: "/settings/rate",
    prepare: (page) => saveCustomRate(page, "0.50", "Apply to past days?"),
  },
  { name: "settings-irs-rates", scenario: "empty", path: "/settings/irs-rates" },
  {
    name: "settings-irs-rates-estimate",
    scenario: "empty",
    path: "/settings/irs-rates",
    now: "2027-01-05T09:00:00-06:00",
  },
  { name: "settings-privacy", scenario: "empty", path: "/settings/privacy" },
  { name: "settings-terms", scenario: "empty", path: "/settings/terms" },
  { name: "settings-licenses", scenario: "empty", path: "/settings/licenses" },
  {
    name: "settings-license-text",
    scenario: "empty",
    path: "/settings/licenses",
    async prepare(page) {
      await page.getByRole("button", { name: "axios" }).click();
      await page.getByRole("dialog").waitFor();
    },
  },
];
