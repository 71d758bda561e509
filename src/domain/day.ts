import { IRS_RATE_TABLE } from "../../contract/irsRates";
import { toLocalTime, type IsoDate } from "./dates";
import { groupBy } from "./groupBy";
import { deriveLeg, type Leg } from "./leg";
import { allocateDeductionCents, calculateDeductionCents } from "./money";
import { getIrsRate, type Rate } from "./rates";
import { deriveDayId } from "./records/ids";
import { compareText } from "./records/merge";
import type { MonthRecords, Stop } from "./records/month";

export interface DayKey {
  date: IsoDate;
  vehicleId: string;
}

export interface Totals {
  businessTenths: number;
  personalTenths: number;
  /** Mileage only, without `tollsCents`. */
  deductionCents: number;
  /** Parking and tolls on business legs. */
  tollsCents: number;
  /** Pending and failed legs, which count 0 miles. */
  unresolvedLegCount: number;
}

export interface Day extends DayKey, Rate, Totals {
  id: string;
  /** In time order, and never empty. */
  stops: Stop[];
  /** `legs[i]` joins `stops[i]` and `stops[i + 1]`. */
  legs: Leg[];
  /** Sync combined stops from two devices, and the user has not checked the result. */
  needsMergeReview: boolean;
}

export interface Month {
  records: MonthRecords;
  /** By date, then by vehicle. */
  days: Day[];
}

export function compareStops(
  a: Pick<Stop, "arrivedAt" | "seq" | "id">,
  b: Pick<Stop, "arrivedAt" | "seq" | "id">,
): number {
  return a.arrivedAt - b.arrivedAt || a.seq - b.seq || compareText(a.id, b.id);
}

/** The wall-clock time where the stop was made, whatever the device's time zone is now. */
export function getArrivalMinute(stop: Pick<Stop, "arrivedAt" | "utcOffsetMinutes">): number {
  return toLocalTime(stop.arrivedAt, stop.utcOffsetMinutes).minuteOfDay;
}

export function findDay(days: Day[], { date, vehicleId }: DayKey): Day | undefined {
  return days.find((day) => day.date === date && day.vehicleId === vehicleId);
}

export function findDayOfStop(days: Day[], stopId: string): Day | undefined {
  return days.find((day) => day.stops.some(({ id }) => id === stopId));
}

export function findLeg(days: Day[], legId: string): Leg | undefined {
  return days.flatMap((day) => day.legs).find(({ id }) => id === legId);
}

/** True while a route or an address of `day` is waiting for the API. */
export function hasPendingRequests(day: Day): boolean {
  return (
    day.legs.some((leg) => leg.status === "pending") ||
    day.stops.some((stop) => stop.addressStatus === "pending")
  );
}

/** Each leg's share of the day's deduction. The shares sum to `day.deductionCents`. */
export function allocateLegCents(day: Day): number[] {
  const businessTenths = day.legs.map((leg) => (leg.tag === "business" ? leg.distanceTenths : 0));
  return allocateDeductionCents(businessTenths, day.rateMills);
}

function calculateTotals(legs: Leg[], rateMills: number): Totals {
  const totals = {
    businessTenths: 0,
    personalTenths: 0,
    deductionCents: 0,
    tollsCents: 0,
    unresolvedLegCount: 0,
  };
  for (const leg of legs) {
    if (leg.status !== "ready") totals.unresolvedLegCount += 1;
    if (leg.tag === "personal") {
      totals.personalTenths += leg.distanceTenths;
    } else {
      totals.businessTenths += leg.distanceTenths;
      totals.tollsCents += leg.tollsCents;
    }
  }
  totals.deductionCents = calculateDeductionCents(totals.businessTenths, rateMills);
  return totals;
}

function formatDayKey({ date, vehicleId }: DayKey): string {
  return `${date} ${vehicleId}`;
}

/** The one function that turns stops into legs and totals, whatever changed the stops. */
export function deriveMonth(records: MonthRecords): Month {
  const dayRecords = new Map(records.days.map((record) => [formatDayKey(record), record]));
  const routesByDestination = groupBy(records.legRoutes, (route) => route.toStopId);
  const detailsByDestination = new Map(records.legDetails.map((details) => [details.id, details]));
  const stopsByDay = groupBy(
    records.stops.filter((stop) => !stop.isDeleted),
    formatDayKey,
  );

  const days: Day[] = [];
  for (const [key, stops] of stopsByDay) {
    const [firstStop, ...laterStops] = stops.sort(compareStops);
    if (!firstStop) continue;
    const legs: Leg[] = [];
    for (const to of laterStops) {
      const from = legs.at(-1)?.to ?? firstStop;
      legs.push(
        deriveLeg(
          from,
          to,
          routesByDestination.get(to.id) ?? [],
          detailsByDestination.get(to.id) ?? null,
        ),
      );
    }

    const { date, vehicleId } = firstStop;
    // Sync can deliver a stop before its day's record.
    const dayRecord = dayRecords.get(key);
    const id = dayRecord?.id ?? deriveDayId(date, vehicleId);
    const { rateMills, rateSource } = dayRecord ?? getIrsRate(date, IRS_RATE_TABLE);
    const needsMergeReview = records.mergeFlags.some((flag) => flag.id === id && flag.isRaised);
    days.push({
      id,
      date,
      vehicleId,
      rateMills,
      rateSource,
      stops,
      legs,
      needsMergeReview,
      ...calculateTotals(legs, rateMills),
    });
  }
  return { records, days: days.sort((a, b) => compareText(formatDayKey(a), formatDayKey(b))) };
}
