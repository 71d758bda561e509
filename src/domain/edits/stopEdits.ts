import { toTimestamp } from "../dates";
import { compareStops, findDay, findDayOfStop, type Day, type DayKey, type Month } from "../day";
import { requireFound } from "../LedgerError";
import { getLocationKey, type StopLocation } from "../location";

import { getRate, type Rate } from "../rates";
import { deriveDayId } from "../records/ids";
import type { DayRecord, LegRoute, MonthChanges, Stop } from "../records/month";
import type { Fields } from "../records/version";
import { getDefaultArrival, type Arrival } from "./arrival";
import { isCommuteEndpoint } from "./commuting";
import type { EditContext } from "./context";
import { applyPlaceDefaults } from "./placeDefaults";
import { planTollsTransfer, transferTolls, type TollsTransfer } from "./tolls";

export interface NewStop extends DayKey {
  /** Adding the same id again changes nothing, which makes a repeated tap harmless. */
  id: string;
  location: StopLocation;
  arrival?: Arrival;
}

/** What `restoreStop` needs to undo a deletion. */
export interface StopDeletion extends DayKey {
  stopId: string;
  tollsTransfer: TollsTransfer | null;
}

export function createDayRecord(
  { date, vehicleId }: DayKey,
  { rateMills, rateSource }: Rate,
): Fields<DayRecord> {
  return { id: deriveDayId(date, vehicleId), date, vehicleId, rateMills, rateSource };
}

export function addStop(month: Month, newStop: NewStop, context: EditContext): MonthChanges {
  const { id, date, vehicleId, location } = newStop;
  if (month.records.stops.some((stop) => stop.id === id)) return {};

  const day = findDay(month.days, newStop);
  const stops = day?.stops ?? [];

  return {
    days: day ? [] : [createDayRecord(newStop, getRate(date, context.rateSetting))],
    stops: [
      {
        id,
        date,
        vehicleId,
        ...location,
        ...(newStop.arrival ?? getDefaultArrival(date, stops.at(-1), context)),
        seq: Math.max(-1, ...stops.map((stop) => stop.seq)) + 1,
        loggedAt: context.timestamp,
        isCommuteEndpoint: isCommuteEndpoint(location, date, context.profile),
        isDeleted: false,
      },
    ],
    ...applyPlaceDefaults(month, { stopId: id, location }, context.profile),
  };
}

function locateStop(month: Month, stopId: string): { day: Day; stop: Stop; index: number } {
  const day = requireFound(findDayOfStop(month.days, stopId), `stop ${stopId}`);
  const index = day.stops.findIndex(({ id }) => id === stopId);
  return { day, stop: requireFound(day.stops[index], `stop ${stopId}`), index };
}

/** The two legs around a middle stop merge, and the merged leg has the tolls of both. */
export function planStopDeletion(month: Month, stopId: string): StopDeletion {
  const { day, index } = locateStop(month, stopId);
  const tollsTransfer = planTollsTransfer(day.legs[index - 1], day.stops[index + 1]?.id);
  return { date: day.date, vehicleId: day.vehicleId, stopId, tollsTransfer };
}

export function deleteStop(month: Month, stopId: string): MonthChanges {
  const { stop } = locateStop(month, stopId);
  return {
    stops: [{ ...stop, isDeleted: true }],
    ...transferTolls(month, planStopDeletion(month, stopId).tollsTransfer),
  };
}

export function restoreStop(month: Month, { stopId, tollsTransfer }: StopDeletion): MonthChanges {
  const stop = requireFound(
    month.records.stops.find(({ id }) => id === stopId),
    `stop ${stopId}`,
  );
  if (!stop.isDeleted) return {};
  const reverseTransfer = tollsTransfer && {
    ...tollsTransfer,
    sourceStopId: tollsTransfer.targetStopId,
    targetStopId: stopId,
  };
  return { stops: [{ ...stop, isDeleted: false }], ...transferTolls(month, reverseTransfer) };
}

/** No leg arrives at the first stop, so the tolls of a stop that becomes first move to the first leg. */
function carryOverTolls(month: Month, day: Day, [firstStop, secondStop]: Stop[]): MonthChanges {
  const removedLeg = day.legs.find((leg) => leg.to.id === firstStop?.id);
  return transferTolls(month, planTollsTransfer(removedLeg, secondStop?.id));
}

/** Moves a stop to `targetIndex`. The times keep their positions. */
export function moveStop(month: Month, stopId: string, targetIndex: number): MonthChanges {
  const { day, stop, index } = locateStop(month, stopId);
  if (targetIndex === index || day.stops[targetIndex] === undefined) return {};
  const reordered = day.stops.filter(({ id }) => id !== stopId);
  reordered.splice(targetIndex, 0, stop);

  const stops = reordered.flatMap((movedStop, seq) => {
    const { id, arrivedAt, utcOffsetMinutes, isTimeApproximate } = day.stops[seq] ?? movedStop;
    const sharesTime = day.stops.filter((other) => other.arrivedAt === arrivedAt).length > 1;
    const isUnchanged = movedStop.id === id && (!sharesTime || movedStop.seq === seq);
    return isUnchanged
      ? []
      : [{ ...movedStop, arrivedAt, utcOffsetMinutes, isTimeApproximate, seq }];
  });
  return { stops, ...carryOverTolls(month, day, reordered) };
}

/** The stop keeps its UTC offset, and the day's stops sort again. */
export function setArrivalMinute(month: Month, stopId: string, minuteOfDay: number): MonthChanges {
  const { day, stop } = locateStop(month, stopId);
  const arrivedAt = toTimestamp({ date: stop.date, minuteOfDay }, stop.utcOffsetMinutes);
  const editedStop = { ...stop, arrivedAt, isTimeApproximate: false };
  const reordered = day.stops
    .map((other) => (other === stop ? editedStop : other))
    .sort(compareStops);
  return { stops: [editedStop], ...carryOverTolls(month, day, reordered) };
}

/** Miles typed before `stop` had coordinates apply to any location. This limits them to its current one. */
function bindRoutesToLocation(month: Month, stop: Stop): LegRoute[] {
  const locationKey = getLocationKey(stop);
  return month.records.legRoutes.flatMap((route) => {
    if (route.fromStopId === stop.id && route.fromLocationKey === null)
      return { ...route, fromLocationKey: locationKey };
    if (route.toStopId === stop.id && route.toLocationKey === null)
      return { ...route, toLocationKey: locationKey };
    return [];
  });
}

export function setStopLocation(
  month: Month,
  stopId: string,
  location: StopLocation,
  { profile }: EditContext,
): MonthChanges {
  const { stop } = locateStop(month, stopId);
  return {
    stops: [
      { ...stop, ...location, isCommuteEndpoint: isCommuteEndpoint(location, stop.date, profile) },
    ],
    legRoutes: stop.addressStatus === "confirmed" ? bindRoutesToLocation(month, stop) : [],
    ...applyPlaceDefaults(month, { stopId, location, previousLocation: stop }, profile),
  };
}

export function renameStop(month: Month, stopId: string, label: string): MonthChanges {
  return { stops: [{ ...locateStop(month, stopId).stop, label }] };
}

export function confirmStopAddress(month: Month, stopId: string): MonthChanges {
  const { stop } = locateStop(month, stopId);
  if (stop.addressStatus !== "unconfirmed") return {};
  return { stops: [{ ...stop, addressStatus: "confirmed", pastedText: null }] };
}
