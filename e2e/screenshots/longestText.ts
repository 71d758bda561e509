import type { Page } from "playwright-core";

import type { ScreenState } from "../support/screenState";
import { pressButton } from "../support/steps";

const NAME = "Montgomery-Wellington Medical Building";
const PURPOSE = "Walked the property with the inspectors ".repeat(3).replace(/ $/, ".");

/** Gives every name and purpose its maximum length, and every leg of December 999 miles. */
async function maximizeValues(page: Page): Promise<void> {
  await page.evaluate(
    async ({ name, note }) => {
      const { ledger, places, vehicles } = dev.services;
      const { profile } = ledger.store.getState();
      const getName = (index: number) => `${name} ${index + 1}`;
      for (const [index, { id }] of profile.vehicles.entries()) {
        await vehicles.edit(id, { name: getName(index) });
      }
      for (const [index, { id }] of profile.places.entries()) {
        await places.edit(id, { name: getName(index), defaultNote: note });
      }
      await ledger.updateMonth("2026-12", ({ records }) => ({
        stops: records.stops.map((stop) => ({ ...stop, label: getName(stop.seq) })),
        legRoutes: records.legRoutes.map((route) => ({
          ...route,
          distanceTenths: 9990,
          routeSource: "manual" as const,
        })),
        legDetails: records.legDetails.map((details) => ({
          ...details,
          note: details.note && note,
          tollsCents: 99_999,
        })),
      }));
    },
    { name: NAME, note: PURPOSE },
  );
}

function createState(
  name: string,
  path: string,
  prepare?: (page: Page) => Promise<void>,
): ScreenState {
  return {
    name: `longest-${name}`,
    scenario: "subscriber",
    path,
    async prepare(page) {
      await maximizeValues(page);
      await prepare?.(page);
    },
  };
}

export const states: ScreenState[] = [
  createState("day", "/day?date=2026-12-14"),
  createState("edit-stop", "/", (page) => pressButton(page, /^Montgomery.* 4, .*AM$/)),
  createState("reorder", "/", (page) => pressButton(page, "Reorder stops")),
  createState("move", "/", (page) => pressButton(page, "Move to another vehicle")),
  createState("add-stop", "/add-stop"),
  createState("days", "/days"),
  createState("reports", "/reports"),
  createState("tax-year", "/tax-year"),
  createState("places", "/places"),
  createState("place", "/places", (page) => pressButton(page, /^Montgomery.* 2/)),
];
