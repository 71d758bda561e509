import type { Page } from "playwright-core";

import type { ScreenState } from "../support/screenState";
import { addAddress, pressButton } from "../support/steps";

function setConnected(page: Page, isConnected: boolean) {
  return page.evaluate((value) => dev.adapters.network.setConnected(value), isConnected);
}

function createButtonState(name: string, buttonName: string | RegExp): ScreenState {
  return { name, scenario: "subscriber", prepare: (page) => pressButton(page, buttonName) };
}

export const states: ScreenState[] = [
  { name: "today", scenario: "subscriber" },
  { name: "today-free-estimate", scenario: "free", now: "2027-01-20T16:30:00-06:00" },
  { name: "today-empty", scenario: "empty" },
  { name: "today-empty-with-places", scenario: "empty-subscriber" },
  { name: "today-past-day", scenario: "subscriber", path: "/day?date=2026-12-14" },
  {
    name: "today-read-only",
    scenario: "lapsed",
    path: "/day?date=2026-12-15&vehicleId=vehicle-van",
  },
  createButtonState("today-drawer", "Menu"),
  createButtonState("today-vehicles", "Subaru Outback"),
  createButtonState("today-reorder", "Reorder stops"),
  createButtonState("today-edit-stop", /^Office, /),
  createButtonState("today-move", "Move to another vehicle"),
  {
    name: "today-repeat",
    scenario: "subscriber",
    async prepare(page) {
      await pressButton(page, "Repeat this day");
      await page.getByRole("checkbox", { name: "Monday, December 14" }).click();
      await page.getByText("Mon, Dec 14, 2026").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "today-unresolved",
    scenario: "free",
    async prepare(page) {
      await addAddress(page, "9 Nowhere Ln, Fairhaven", "Add anyway");
      await setConnected(page, false);
      await pressButton(page, "Home");
      await pressButton(page, "Office");
      await page.getByText("Use last time’s").waitFor();
    },
  },
  {
    name: "today-check-address",
    scenario: "empty",
    async prepare(page) {
      await addAddress(page, "100 Main St");
      await setConnected(page, false);
      await addAddress(page, "742 prairie");
      await setConnected(page, true);
      await pressButton(page, /Check address/);
    },
  },
  {
    name: "today-stop-added",
    scenario: "subscriber",
    async prepare(page) {
      await pressButton(page, "Harvest Bank");
      await page.getByRole("button", { name: /^Sign shop to Harvest Bank, .* mi,/ }).waitFor();
    },
  },
  {
    name: "today-undo",
    scenario: "subscriber",
    async prepare(page) {
      await pressButton(page, /^Office, /);
      await pressButton(page, "Delete stop");
      await page.getByText("Undo").waitFor();
    },
  },
  {
    name: "today-longest-text",
    scenario: "empty",
    async prepare(page) {
      await page.evaluate(async () => {
        const { ledger, stops, vehicles } = dev.services;
        const vehicleId = ledger.store.getState().profile.vehicles[0]?.id ?? "";
        const label = "Wolfeschlegelsteinhausen Waterworks & Co";
        await vehicles.edit(vehicleId, { name: label });
        for (const lat of [38.1, 38.2]) {
          const location = {
            placeId: null,
            label,
            address: "12345 Northwest Martin Luther King Junior Memorial Boulevard, Fairhaven, KS",
            lat,
            lon: -98,
            addressStatus: "confirmed" as const,
            pastedText: null,
            isLocationApproximate: true,
          };
          await stops.add({ date: "2026-12-15", vehicleId, location });
        }
      });
      await page.getByText("Proposed").waitFor();
    },
  },
  {
    name: "today-save-failed",
    scenario: "free",
    async prepare(page) {
      await page.evaluate(() => {
        dev.adapters.storage.setItem = () => Promise.reject(new Error("no space left on device"));
      });
      await pressButton(page, "Home");
      await page.getByRole("button", { name: "Dismiss" }).waitFor();
    },
  },
  { name: "today-link-not-found", scenario: "free", path: "/day?date=yesterday" },
];
