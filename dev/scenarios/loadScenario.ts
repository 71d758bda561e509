import { getMonthKey, getToday, type IsoDate } from "../../src/domain/dates";
import { groupBy } from "../../src/domain/groupBy";
import type { MonthChanges } from "../../src/domain/records/month";
import { applyChanges, type Changes, type Collections } from "../../src/domain/records/version";
import type { Clock } from "../../src/platform/clock";
import type { KeyValueStorage } from "../../src/platform/keyValueStorage";
import { ENTITLEMENT_STORAGE_KEY } from "../../src/services/subscription/SubscriptionService";
import {
  getGeometryDocument,
  getMonthDocument,
  PROFILE_DOCUMENT,
  writeDocument,
  writeJson,
  type DocumentDescriptor,
} from "../../src/storage/documents";
import { LedgerRepository } from "../../src/storage/LedgerRepository";
import type { LandmarkId } from "../fairhaven/fixedAnswers";
import type { FakeBilling, FakeBillingState } from "../fakes/FakeBilling";
import {
  createSampleDayChanges,
  getDayNumber,
  listWorkingDates,
  planRoundTrip,
  type SampleDay,
} from "./sampleDays";
import { CAR_ID, createSampleProfile, SAMPLE_VERSION, VAN_ID } from "./sampleProfile";

interface Scenario {
  billingState: FakeBillingState;
  vehicleCount: number;
  places: LandmarkId[];
  planDays: (today: IsoDate) => SampleDay[];
}

const FOUR_PLACES: LandmarkId[] = ["home", "office", "titleCompany", "signShop"];
const SIX_PLACES: LandmarkId[] = [...FOUR_PLACES, "bank", "hardwareStore"];

function planToday(today: IsoDate): SampleDay {
  return { date: today, vehicleId: CAR_ID, landmarkIds: ["home", "office", "client", "signShop"] };
}

function planTypicalDays(dayCount: number, usesVan: boolean): Scenario["planDays"] {
  return (today) => [
    ...listWorkingDates(today, dayCount).map((date) => ({
      date,
      vehicleId: usesVan && getDayNumber(date) % 6 === 0 ? VAN_ID : CAR_ID,
      landmarkIds: planRoundTrip(date, 1 + (((getDayNumber(date) * 7) % 11) % 5)),
    })),
    planToday(today),
  ];
}

function planEightStopDays(dayCount: number): Scenario["planDays"] {
  return (today) => [
    ...listWorkingDates(today, dayCount).map((date) => ({
      date,
      vehicleId: CAR_ID,
      landmarkIds: planRoundTrip(date, 5),
    })),
    planToday(today),
  ];
}

const SUBSCRIBER = { billingState: "subscriber", vehicleCount: 2, places: SIX_PLACES } as const;

const SCENARIOS = {
  "first-launch": { billingState: "free", vehicleCount: 0, places: [], planDays: () => [] },
  empty: { billingState: "free", vehicleCount: 1, places: [], planDays: () => [] },
  /** A subscriber with places and two vehicles, and no days. */
  "empty-subscriber": { ...SUBSCRIBER, planDays: () => [] },
  free: {
    billingState: "free",
    vehicleCount: 1,
    places: FOUR_PLACES,
    planDays: planTypicalDays(30, false),
  },
  subscriber: { ...SUBSCRIBER, planDays: planTypicalDays(300, true) },
  lapsed: { ...SUBSCRIBER, billingState: "lapsed", planDays: planTypicalDays(60, true) },
  "one-year": { ...SUBSCRIBER, planDays: planEightStopDays(290) },
  "ten-years": { ...SUBSCRIBER, planDays: planEightStopDays(2500) },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

interface Device {
  billing: FakeBilling;
  clock: Clock;
  storage: KeyValueStorage;
}

function writeChanges<T extends Collections>(
  storage: KeyValueStorage,
  { key, emptyRecords }: DocumentDescriptor<T>,
  changeList: MonthChanges[],
): Promise<void> {
  const names = Object.keys(emptyRecords) as (keyof MonthChanges)[];
  const changes = Object.fromEntries(
    names.map((name) => [name, changeList.flatMap((entry): object[] => entry[name] ?? [])]),
  );
  const stamp = { ...SAMPLE_VERSION, timestamp: SAMPLE_VERSION.modifiedAt };
  return writeDocument(storage, key, {
    revision: stamp.revision,
    records: applyChanges(emptyRecords, changes as Changes<T>, stamp),
  });
}

/** Replaces everything in `storage` and sets the fake store's state. Call it before the services start. */
export async function loadScenario(
  name: ScenarioName,
  { billing, clock, storage }: Device,
): Promise<void> {
  const scenario: Scenario = SCENARIOS[name];
  for (const key of await storage.getAllKeys()) await storage.removeItem(key);
  billing.state = scenario.billingState;
  if (scenario.vehicleCount === 0) return;

  const entitlementResult = await billing.getEntitlement();
  if (entitlementResult.status === "ok")
    await writeJson(storage, ENTITLEMENT_STORAGE_KEY, entitlementResult.entitlement);
  const records = createSampleProfile(scenario.vehicleCount, scenario.places);
  await writeDocument(storage, PROFILE_DOCUMENT.key, {
    revision: SAMPLE_VERSION.revision,
    records,
  });

  for (const [month, days] of groupBy(scenario.planDays(getToday(clock)), (day) =>
    getMonthKey(day.date),
  )) {
    const changeList = days.flatMap((day) => createSampleDayChanges(day, scenario.places, clock));
    await writeChanges(storage, getGeometryDocument(month), changeList);
    await writeChanges(storage, getMonthDocument(month), changeList);
  }
  await new LedgerRepository(storage, () => SAMPLE_VERSION.deviceId).pendingMonths.set([]);
}
