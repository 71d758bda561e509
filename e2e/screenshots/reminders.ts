import type { Page } from "playwright-core";

import type { ScreenState } from "../support/screenState";

const PLACES = { scenario: "subscriber", path: "/places" } as const;

function toggleHomeReminder(page: Page) {
  return page.getByRole("switch", { name: "Arrival reminder for Home" }).click();
}

export const states: ScreenState[] = [
  { name: "reminders-on", ...PLACES, prepare: toggleHomeReminder },
  ...(["denied", "approximate"] as const).map((permission) => ({
    name: `reminders-location-${permission}`,
    ...PLACES,
    async prepare(page: Page) {
      await page.evaluate((value) => dev.adapters.geofencing.setPermission(value), permission);
      await toggleHomeReminder(page);
      await page.getByRole("button", { name: "Open Settings" }).waitFor();
    },
  })),
  {
    name: "reminders-lapsed",
    scenario: "lapsed",
    path: "/places",
    async prepare(page) {
      await page.evaluate(() => dev.services.places.edit("place-home", { reminderOn: true }));
      await page.getByText("Reminders are paused").waitFor();
    },
  },
];
