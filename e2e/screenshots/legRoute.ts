import type { Page } from "playwright-core";

import { FAIRHAVEN_MATCHES } from "../../dev/fairhaven/fixedAnswers";
import { CAR_ID, VAN_ID } from "../../dev/scenarios/sampleProfile";
import {
  createLocationFromMatch,
  createLocationFromText,
  type StopLocation,
} from "../../src/domain/location";
import { deriveId, deriveLegId } from "../../src/domain/records/ids";
import type { ScreenState } from "../support/screenState";

/** The `free` scenario has no stops on this Sunday, or on the one before it. */
const DATE = "2026-12-13";
const EARLIER_DATE = "2026-12-06";
const START = {
  ...createLocationFromMatch({ ...FAIRHAVEN_MATCHES[0], lat: 38.4186 }),
  label: "Office",
};
const END = { ...createLocationFromMatch(FAIRHAVEN_MATCHES[1]), label: "Alvarez listing" };

/** The route is opened first, and shows the leg once `addLeg` has created it. */
const addedLeg = {
  scenario: "free",
  path: `/leg?date=${DATE}&legId=${deriveLegId(`${DATE}/0`, `${DATE}/1`)}`,
} as const;

function getSampleLegPath(date: string, vehicleId: string, legIndex: number): string {
  const getStopId = (seq: number) => deriveId("sample", date, vehicleId, String(seq));
  return `/leg?date=${date}&legId=${deriveLegId(getStopId(legIndex), getStopId(legIndex + 1))}`;
}

async function addLeg(page: Page, locations: StopLocation[] = [START, END], date = DATE) {
  await page.getByText("Couldn’t find this leg").waitFor();
  for (const [index, location] of locations.entries()) {
    const stop = { id: `${date}/${index}`, date, vehicleId: CAR_ID, location };
    await page.evaluate((input) => dev.services.stops.add(input), stop);
  }
}

async function waitForMap(page: Page, selector = ".distance") {
  await page.frameLocator("iframe").locator(selector).first().waitFor();
}

async function addReadyLeg(page: Page, locations?: StopLocation[]) {
  await addLeg(page, locations);
  await waitForMap(page);
}

export const states: ScreenState[] = [
  { name: "leg-route", ...addedLeg, prepare: (page) => addReadyLeg(page) },
  {
    name: "leg-route-chosen-on-map",
    ...addedLeg,
    async prepare(page) {
      await addReadyLeg(page);
      await page.frameLocator("iframe").locator(".distance", { hasText: "7.5 mi" }).click();
      await page.getByText("7.5 mi · Chosen").waitFor();
    },
  },
  {
    name: "leg-route-invalid-miles",
    ...addedLeg,
    path: `${addedLeg.path}&manual=1`,
    async prepare(page) {
      await addReadyLeg(page);
      await page.getByLabel("Miles driven").fill("1,200");
      await page.getByRole("button", { name: "Save" }).click();
      await page.getByText("between 0.1 and 999").waitFor();
    },
  },
  {
    name: "leg-route-longest-text",
    ...addedLeg,
    async prepare(page) {
      await addReadyLeg(page, [
        { ...START, label: "Fairhaven Regional Association of Realty" },
        { ...END, label: "Montgomery-Wellington Memorial Hospitals" },
      ]);
      await page.getByLabel("Purpose").fill("Walked the property with the inspector. ".repeat(3));
    },
  },
  {
    name: "leg-route-discard",
    ...addedLeg,
    async prepare(page) {
      await addReadyLeg(page);
      await page.getByLabel("Purpose").fill("Second showing");
      await page.getByRole("button", { name: "Back" }).click();
      await page.getByText("Discard your changes?").waitFor();
    },
  },
  {
    name: "leg-route-outline-only",
    ...addedLeg,
    async prepare(page) {
      await page.evaluate(() => {
        dev.adapters.mapTiles.readBytes = () => Promise.reject(new Error("no archive"));
      });
      await addReadyLeg(page);
    },
  },
  {
    name: "leg-route-offline",
    ...addedLeg,
    async prepare(page) {
      await addLeg(page, [START, END], EARLIER_DATE);
      await page.evaluate(() => dev.services.legResolver.resolvePendingLegs());
      await page.evaluate(() => dev.adapters.network.setConnected(false));
      await addLeg(page);
      await page.getByText("Use last time’s").waitFor();
      await waitForMap(page, ".endpoint");
    },
  },
  {
    name: "leg-route-address-not-found",
    ...addedLeg,
    async prepare(page) {
      await addLeg(page, [START, createLocationFromText("Lot 14, Ridge Rd", "notFound")]);
      await waitForMap(page, ".endpoint");
    },
  },
  {
    name: "leg-route-commute",
    scenario: "free",
    path: getSampleLegPath("2026-12-15", CAR_ID, 0),
    prepare: (page) => waitForMap(page),
  },
  {
    name: "leg-route-read-only",
    scenario: "lapsed",
    path: getSampleLegPath("2026-12-09", VAN_ID, 1),
    prepare: (page) => waitForMap(page),
  },
  { name: "leg-route-not-found", ...addedLeg },
];
