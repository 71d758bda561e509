import { getMonthKey } from "../../src/domain/dates";
import { findDay, type Day, type DayKey } from "../../src/domain/day";
import type { Leg } from "../../src/domain/leg";
import { requireFound } from "../../src/domain/LedgerError";
import { createLocationFromMatch, type StopLocation } from "../../src/domain/location";
import type { Stop } from "../../src/domain/records/month";
import type { Services } from "../../src/services/createServices";
import { CAR_ID } from "../scenarios/sampleProfile";

/** A location that depends on `label` alone. */
export function createTestLocation(label: string): StopLocation {
  const lat = 38 + [...label].reduce((sum, character) => sum + character.charCodeAt(0), 0) / 1000;
  return createLocationFromMatch({
    label: `${label}, Fairhaven, KS`,
    lat,
    lon: -98,
    matchType: "address",
  });
}

/** Reads and edits one day through the services, naming stops by label. The default is the fake clock's today. */
export function createDayFixture(
  services: Services,
  { date = "2026-12-15", vehicleId = CAR_ID }: Partial<DayKey> = {},
) {
  const key = { date, vehicleId };

  function findCurrentDay(): Day | undefined {
    const state = services.ledger.store.getState().months[getMonthKey(date)];
    return state?.status === "ready" ? findDay(state.days, key) : undefined;
  }
  const getDay = (): Day => requireFound(findCurrentDay(), `day on ${date}`);
  const getLeg = (index: number): Leg => requireFound(getDay().legs[index], `leg ${index}`);

  return {
    key,
    getDay,
    getLeg,
    getStop: (index: number): Stop => requireFound(getDay().stops[index], `stop ${index}`),
    getLabels: (): string[] => findCurrentDay()?.stops.map((stop) => stop.label) ?? [],

    /** Appends the stops and waits for their routes. */
    async addStops(...labels: string[]): Promise<void> {
      for (const label of labels)
        await services.stops.add({ ...key, location: createTestLocation(label) });
      await services.legResolver.resolvePendingLegs();
    },
    async addStopAt(label: string, hour: number): Promise<void> {
      await services.stops.add({
        ...key,
        location: createTestLocation(label),
        minuteOfDay: hour * 60,
      });
    },
    async setMiles(legIndex: number, miles: number): Promise<void> {
      await services.legs.edit(getLeg(legIndex), {
        route: { manualTenths: Math.round(miles * 10) },
      });
    },
  };
}
