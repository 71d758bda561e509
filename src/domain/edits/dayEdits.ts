import { MINUTE_MS, type IsoDate } from "../dates";
import { compareStops, findDay, getArrivalMinute, type Day, type DayKey, type Month } from "../day";
import { groupBy } from "../groupBy";
import { getLocationKey } from "../location";
import { getRate, type Rate } from "../rates";
import type { MonthChanges, Stop } from "../records/month";
import { getArrivalAtMinute } from "./arrival";
import { isLoggedCommuteEndpoint } from "./commuting";
import { previewChanges, type EditContext } from "./context";
import { getDetailsOfStop } from "./legDetails";
import { createRouteRecord } from "./legEdits";
import { createDayRecord } from "./stopEdits";

/** When a day moves, two stops at one location this close in time are the same visit. */
const SAME_VISIT_MS = 30 * MINUTE_MS;

/** A stop of the source day, and the stop that stands for it in the target day. */
interface StopPair {
  source: Stop;
  target: Stop;
  isExisting: boolean;
}

/** Pairs each existing stop with the closest incoming stop at its location, within `toleranceMs`. */
function matchExistingStops(pairs: StopPair[], existingStops: Stop[], toleranceMs: number): void {
  for (const [locationKey, stops] of groupBy(existingStops, getLocationKey)) {
    const incoming = pairs.filter(({ target }) => getLocationKey(target) === locationKey);
    const candidates = incoming
      .flatMap((pair) =>
        stops.map((stop) => ({
          pair,
          stop,
          gapMs: Math.abs(stop.arrivedAt - pair.target.arrivedAt),
        })),
      )
      .filter(({ gapMs }) => gapMs <= toleranceMs)
      .sort((a, b) => a.gapMs - b.gapMs);
    const matchedStops: Stop[] = [];
    for (const { pair, stop } of candidates) {
      if (pair.isExisting || matchedStops.includes(stop)) continue;
      pair.isExisting = true;
      matchedStops.push(stop);
    }
    // Visits pair up in time order, since closest-first matches can cross.
    matchedStops.sort(compareStops);
    incoming
      .filter((pair) => pair.isExisting)
      .forEach((pair, index) => (pair.target = matchedStops[index] ?? pair.target));
  }
}

/** Also pairs an incoming stop with an existing one at its location that it would directly adjoin. */
function matchAdjacentStops(pairs: StopPair[], existingStops: Stop[]): void {
  const newPairs = pairs.filter((pair) => !pair.isExisting);
  const chain = [...existingStops, ...newPairs.map((pair) => pair.target)].sort(compareStops);
  for (const pair of newPairs) {
    const index = chain.indexOf(pair.target);
    const duplicate = [chain[index - 1], chain[index + 1]].find(
      (stop) =>
        stop &&
        existingStops.includes(stop) &&
        getLocationKey(stop) === getLocationKey(pair.target),
    );
    if (duplicate) Object.assign(pair, { target: duplicate, isExisting: true });
  }
}

/** Keeps the source's order: a new stop goes between the existing stops that stand for its neighbors. */
function fitBetweenExistingStops(pairs: StopPair[]): void {
  pairs.forEach((pair, index) => {
    if (pair.isExisting) return;
    const previous = pairs[index - 1]?.target;
    const next = pairs.slice(index).find(({ isExisting }) => isExisting)?.target;
    const lowest = previous && compareStops(pair.target, previous) < 0 ? previous : undefined;
    const highest = next && compareStops(pair.target, next) > 0 ? next : undefined;
    const bound = lowest ?? highest;
    if (!bound) return;
    // At an equal time `seq` decides, so a fraction places the stop directly beside `bound`.
    const seqOffset = lowest ? 1 / pairs.length : (index - pairs.length) / (pairs.length + 1);
    const { arrivedAt, utcOffsetMinutes } = bound;
    pair.target = {
      ...pair.target,
      arrivedAt,
      utcOffsetMinutes,
      isTimeApproximate: true,
      seq: bound.seq + seqOffset,
    };
  });
}

interface DayMerge {
  source: Day;
  targetKey: DayKey;
  /** Applies if the target day does not exist yet. */
  rate: Rate;
  toleranceMs: number;
  includesTolls: boolean;
  convertStop: (stop: Stop) => Stop;
}

/** Adds the stops of `source` that the target day lacks, with their routes, tags and purposes. */
function mergeIntoDay(
  month: Month,
  { source, targetKey, rate, toleranceMs, includesTolls, convertStop }: DayMerge,
): MonthChanges {
  const targetDay = findDay(month.days, targetKey);
  const existingStops = targetDay?.stops ?? [];
  const pairs = source.stops.map((stop) => ({
    source: stop,
    target: convertStop(stop),
    isExisting: false,
  }));
  matchExistingStops(pairs, existingStops, toleranceMs);
  fitBetweenExistingStops(pairs);
  matchAdjacentStops(pairs, existingStops);

  const days = targetDay ? [] : [createDayRecord(targetKey, rate)];
  const stops = pairs.filter((pair) => !pair.isExisting).map((pair) => pair.target);
  const mergedLegs = findDay(previewChanges(month, { days, stops }).days, targetKey)?.legs ?? [];
  const getTargetId = (stopId: string | null) =>
    pairs.find((pair) => pair.source.id === stopId)?.target.id ?? stopId;

  const changes = { days, stops, legRoutes: [], legDetails: [] } as Required<
    Pick<MonthChanges, "days" | "stops" | "legRoutes" | "legDetails">
  >;
  for (const { from, to, route, details } of source.legs) {
    const leg = mergedLegs.find((candidate) => candidate.to.id === getTargetId(to.id));
    if (!leg) continue;
    if (
      route?.status === "ready" &&
      leg.route?.status !== "ready" &&
      getLocationKey(leg.from) === getLocationKey(from)
    ) {
      changes.legRoutes.push(createRouteRecord(leg, route));
    }
    if (!details) continue;
    const tollsCents = includesTolls ? details.tollsCents : 0;
    if (!targetDay?.legs.some((existingLeg) => existingLeg.to.id === leg.to.id)) {
      changes.legDetails.push({
        ...details,
        id: leg.to.id,
        taggedFromStopId: getTargetId(details.taggedFromStopId),
        tollsCents,
      });
    } else if (tollsCents > leg.tollsCents) {
      changes.legDetails.push({ ...getDetailsOfStop(month, leg.to.id), tollsCents });
    }
  }
  return changes;
}

/** Copies `source` to `date`, in `month`, at that date's rate and without tolls. */
export function repeatDay(
  month: Month,
  source: Day,
  date: IsoDate,
  context: EditContext,
): MonthChanges {
  const targetKey = { date, vehicleId: source.vehicleId };
  const lastStop = findDay(month.days, targetKey)?.stops.at(-1);
  const minutes = source.stops.map(getArrivalMinute);
  return mergeIntoDay(month, {
    source,
    targetKey,
    rate: getRate(date, context.rateSetting),
    toleranceMs: Infinity,
    includesTolls: false,
    convertStop: (stop) => {
      const seq = source.stops.indexOf(stop);
      // Wall-clock times can run backwards in a day that crossed a time zone.
      const minuteOfDay = Math.max(...minutes.slice(0, seq + 1));
      return {
        ...stop,
        ...getArrivalAtMinute(date, minuteOfDay, lastStop, context),
        id: context.createId(),
        date,
        seq,
        isTimeApproximate: true,
        loggedAt: context.timestamp,
        isCommuteEndpoint: isLoggedCommuteEndpoint(stop, date, context.profile),
      };
    },
  });
}

/** Moves the stops of `source` to another vehicle. One that the vehicle's day already has is deleted. */
export function moveDay(month: Month, source: Day, vehicleId: string): MonthChanges {
  if (vehicleId === source.vehicleId) return {};
  const changes = mergeIntoDay(month, {
    source,
    targetKey: { date: source.date, vehicleId },
    rate: source,
    toleranceMs: SAME_VISIT_MS,
    includesTolls: true,
    convertStop: (stop) => ({ ...stop, vehicleId }),
  });
  const stops = source.stops.map(
    (stop) => changes.stops?.find(({ id }) => id === stop.id) ?? { ...stop, isDeleted: true },
  );
  return { ...changes, stops };
}
