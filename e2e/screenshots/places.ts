import type { Page } from "playwright-core";

import { getPlaceId } from "../../dev/scenarios/sampleProfile";
import type { ScreenState } from "../support/screenState";

const homeEditor = {
  scenario: "subscriber",
  path: `/place?placeId=${getPlaceId("home")}`,
} as const;

async function pressButton(page: Page, name: string, expectedText: string) {
  await page.getByRole("button", { name }).click();
  await page.getByText(expectedText).waitFor();
}

export const states: ScreenState[] = [
  { name: "places", scenario: "free", path: "/places" },
  { name: "places-empty", scenario: "empty", path: "/places" },
  { name: "places-lapsed", scenario: "lapsed", path: "/places" },
  {
    name: "places-no-match",
    scenario: "free",
    path: "/places",
    prepare: (page) => page.getByLabel("Search places").fill("airport"),
  },
  {
    name: "place-search",
    scenario: "empty",
    path: "/place",
    async prepare(page) {
      await page.getByLabel("Address", { exact: true }).fill("742 Prairie Rd");
      await page.getByText("Fairhaven, KS 67999").first().waitFor();
    },
  },
  {
    name: "place-errors",
    scenario: "empty",
    path: "/place",
    prepare: (page) => pressButton(page, "Save", "Enter a name."),
  },
  { name: "place-home", ...homeEditor },
  {
    name: "place-retag",
    ...homeEditor,
    async prepare(page) {
      for (const year of [2026, 2025]) {
        await page.getByLabel(`Main place of business in ${year}`).getByText("Yes").click();
      }
      await pressButton(page, "Save", "Retag past legs?");
    },
  },
  {
    name: "place-update-past-stops",
    scenario: "free",
    path: `/place?placeId=${getPlaceId("office")}`,
    async prepare(page) {
      await page.getByLabel("Name", { exact: true }).fill("Fairhaven Realty");
      await pressButton(page, "Save", "Update past stops too?");
    },
  },
  {
    name: "place-delete",
    ...homeEditor,
    prepare: (page) => pressButton(page, "Delete place", "Delete “Home”?"),
  },
];
