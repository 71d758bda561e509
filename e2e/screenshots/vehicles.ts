import type { Page } from "playwright-core";

import { VAN_ID } from "../../dev/scenarios/sampleProfile";
import type { ScreenState } from "../support/screenState";

const vehicles = { scenario: "empty-subscriber", path: "/vehicles" } as const;

async function openVan(page: Page) {
  await page.getByRole("button", { name: "Ford Transit" }).click();
  await page.getByRole("dialog").waitFor();
}

export const states: ScreenState[] = [
  {
    name: "vehicles",
    ...vehicles,
    async prepare(page) {
      await page.getByText("Ford Transit").waitFor();
      await page.evaluate(async (vanId) => {
        await dev.services.vehicles.add("Mercedes-Benz Sprinter 2500 high roof 4W", "KS 731 QRT");
        await dev.services.vehicles.archive(vanId);
      }, VAN_ID);
      await page.getByText("Archived").waitFor();
    },
  },
  { name: "vehicles-edit", ...vehicles, prepare: openVan },
  { name: "vehicles-free", ...vehicles, scenario: "empty" },
  { name: "vehicles-lapsed", ...vehicles, scenario: "lapsed" },
  { name: "vehicles-read-only", ...vehicles, scenario: "lapsed", prepare: openVan },
];
