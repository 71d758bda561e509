import { getDay } from "date-fns/getDay";

import { IRS_RATE_TABLE } from "../../contract/irsRates";
import {
  getUtcOffsetAt,
  shiftDate,
  toCalendarDate,
  toTimestamp,
  type IsoDate,
  type TimeZone,
} from "../../src/domain/dates";
import type { DayKey } from "../../src/domain/day";
import { storeRoutes } from "../../src/domain/edits/legEdits";
import { createDayRecord } from "../../src/domain/edits/stopEdits";
import { deriveLeg } from "../../src/domain/leg";
import { createLocationFromPlace } from "../../src/domain/location";
import { getIrsRate } from "../../src/domain/rates";
import { deriveId } from "../../src/domain/records/ids";
import type { MonthChanges, Stop } from "../../src/domain/records/month";
import type { Route } from "../../contract/api";
import { FAIRHAVEN_ROUTES, findLandmarkRoute, type LandmarkId } from "../fairhaven/fixedAnswers";
import { createSamplePlace, SAMPLE_PURPOSES, SAMPLE_VERSION } from "./sampleProfile";

export interface SampleDay extends DayKey {
  landmarkIds: LandmarkId[];
}

const DAY_MS = 86_400_000;
const FIRST_STOP_MINUTE = 8 * 60 + 5;
const ERRANDS: LandmarkId[] = ["client", "titleCompany", "signShop", "bank", "hardwareStore"];

/** Sample values depend on the date alone, so a longer log has the same recent days as a shorter one. */
export function getDayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

/** The last `dayCount` working days before `today`: weekdays and every second Saturday. */
export function listWorkingDates(today: IsoDate, dayCount: number): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let date = shiftDate(today, -1); dates.length < dayCount; date = shiftDate(date, -1)) {
    const weekday = getDay(toCalendarDate(date));
    if (weekday !== 0 && (weekday !== 6 || getDayNumber(date) % 2 === 0)) dates.unshift(date);
  }
  return dates;
}

/** Home, the office, `errandCount` of the five errands, and home again. */
export function planRoundTrip(date: IsoDate, errandCount: number): LandmarkId[] {
  const dayNumber = getDayNumber(date);
  const step = 1 + (dayNumber % 4);
  const errands = Array.from(
    { length: errandCount },
    (_, index) => ERRANDS[(dayNumber + index * step) % ERRANDS.length] ?? "client",
  );
  return ["home", "office", ...errands, "home"];
}

const routesByPair = new Map<string, Route[]>([["home client", FAIRHAVEN_ROUTES]]);

function getRoutes(fromId: LandmarkId, toId: LandmarkId): Route[] {
  const routes = routesByPair.get(`${fromId} ${toId}`) ?? [findLandmarkRoute(fromId, toId)];
  routesByPair.set(`${fromId} ${toId}`, routes);
  return routes;
}

export function createSampleDayChanges(
  { date, vehicleId, landmarkIds }: SampleDay,
  savedLandmarkIds: LandmarkId[],
  timeZone: TimeZone,
): MonthChanges[] {
  const changes: MonthChanges[] = [
    { days: [createDayRecord({ date, vehicleId }, getIrsRate(date, IRS_RATE_TABLE))] },
  ];
  const utcOffsetMinutes = getUtcOffsetAt({ date, minuteOfDay: FIRST_STOP_MINUTE }, timeZone);
  let previous: { stop: Stop; landmarkId: LandmarkId } | undefined;

  landmarkIds.forEach((landmarkId, seq) => {
    const location = createLocationFromPlace(createSamplePlace(landmarkId));
    const minuteOfDay = FIRST_STOP_MINUTE + (seq === 0 ? 0 : 15 + (seq - 1) * 85);
    const arrivedAt = toTimestamp({ date, minuteOfDay }, utcOffsetMinutes);
    const stop: Stop = {
      ...SAMPLE_VERSION,
      ...location,
      id: deriveId("sample", date, vehicleId, String(seq)),
      date,
      vehicleId,
      placeId: savedLandmarkIds.includes(landmarkId) ? location.placeId : null,
      arrivedAt,
      utcOffsetMinutes,
      isTimeApproximate: false,
      seq,
      loggedAt: arrivedAt,
      isCommuteEndpoint: landmarkId === "home",
      isDeleted: false,
    };
    changes.push({ stops: [stop] });
    if (previous) {
      const isPurposeForgotten = getDayNumber(date) % 29 === 0 && seq === 2;
      const note =
        isPurposeForgotten || previous.landmarkId === "home" ? "" : SAMPLE_PURPOSES[landmarkId];
      changes.push(
        storeRoutes(
          deriveLeg(previous.stop, stop, [], null),
          getRoutes(previous.landmarkId, landmarkId),
        ),
      );
      changes.push({
        legDetails: [{ id: stop.id, tag: "business", taggedFromStopId: null, note, tollsCents: 0 }],
      });
    }
    previous = { stop, landmarkId };
  });
  return changes;
}
