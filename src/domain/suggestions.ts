import { HOUR_MS, type IsoDate } from "./dates";
import { compareStops, getArrivalMinute, type Day, type DayKey } from "./day";
import type { Leg } from "./leg";
import {
  createLocationFromPlace,
  getLocationKey,
  getStopLocation,
  type StopLocation,
} from "./location";
import type { Place } from "./profile";
import type { Stop } from "./records/month";

/** Each function takes `days` in date order. */

const PREVIOUS_STOP_MAX_AGE_MS = 6 * HOUR_MS;
/** An unsaved location is suggested once it has been visited this often. */
const MIN_VISIT_COUNT = 2;

/**
 * Where the driver probably goes after `lastStop`, best first: by how often they drove there from
 * it, then by how often they went there at all. An empty day offers Home first.
 */
export function rankNextStops(
  days: Day[],
  places: Place[],
  lastStop: Stop | undefined,
): StopLocation[] {
  const lastKey = lastStop && getLocationKey(lastStop);
  const candidates = new Map<
    string,
    { location: StopLocation; followCount: number; visitCount: number }
  >();
  const placeIds = new Set(places.map(({ id }) => id));
  const placeKeys = new Map(places.map((place) => [getLocationKey(place), place.id]));

  for (const place of places) {
    const followCount = !lastStop && place.isHome ? Infinity : 0;
    candidates.set(place.id, {
      location: createLocationFromPlace(place),
      followCount,
      visitCount: 0,
    });
  }
  for (const day of days) {
    let previousKey: string | undefined;
    for (const stop of day.stops) {
      const key = getLocationKey(stop);
      const id =
        stop.placeId !== null && placeIds.has(stop.placeId)
          ? stop.placeId
          : (placeKeys.get(key) ?? key);
      if (stop.addressStatus === "confirmed") {
        const candidate = candidates.get(id) ?? {
          location: { ...getStopLocation(stop), placeId: null },
          followCount: 0,
          visitCount: 0,
        };
        candidate.visitCount += 1;
        if (previousKey === lastKey) candidate.followCount += 1;
        candidates.set(id, candidate);
      }
      previousKey = key;
    }
  }
  return [...candidates.values()]
    .filter(
      ({ location, visitCount }) => location.placeId !== null || visitCount >= MIN_VISIT_COUNT,
    )
    .filter(({ location }) => getLocationKey(location) !== lastKey)
    .sort((a, b) => b.followCount - a.followCount || b.visitCount - a.visitCount)
    .map(({ location }) => location);
}

/** Distinct locations of logged stops, latest first. */
export function listRecentLocations(days: Day[]): StopLocation[] {
  const locations = new Map<string, StopLocation>();
  for (const stop of days.flatMap((day) => day.stops).reverse()) {
    const key = getLocationKey(stop);
    if (stop.addressStatus === "confirmed" && !locations.has(key))
      locations.set(key, getStopLocation(stop));
  }
  return [...locations.values()];
}

/** Distinct purposes: those of legs to the same location as `destination` first, then the latest. */
export function listRecentPurposes(days: Day[], destination: Stop): string[] {
  const destinationKey = getLocationKey(destination);
  const legs = days
    .flatMap((day) => day.legs)
    .filter((leg) => leg.note !== "")
    .reverse();
  const legsToDestination = legs.filter((leg) => getLocationKey(leg.to) === destinationKey);
  return [...new Set([...legsToDestination, ...legs].map((leg) => leg.note))];
}

/** The vehicle's last stop before `date`, if it is under six hours old: a drive across midnight. */
export function findPreviousStop(
  days: Day[],
  { date, vehicleId }: DayKey,
  timestamp: number,
): Stop | undefined {
  const stop = days
    .filter((day) => day.vehicleId === vehicleId && day.date < date)
    .at(-1)
    ?.stops.at(-1);
  return stop && timestamp - stop.arrivedAt < PREVIOUS_STOP_MAX_AGE_MS ? stop : undefined;
}

/**
 * Whether a day with `stops` can begin at midnight at `previousStop`: it is empty, or its only stop
 * is elsewhere, in which case the drive there has no leg yet.
 */
export function canStartFrom(previousStop: Stop, stops: Stop[]): boolean {
  return (
    stops.length <= 1 &&
    stops.every(
      (stop) => getArrivalMinute(stop) > 0 && getLocationKey(stop) !== getLocationKey(previousStop),
    )
  );
}

/** The latest routed leg between the same two locations as `leg`. */
export function findEarlierLeg(days: Day[], leg: Leg): Leg | undefined {
  const fromKey = getLocationKey(leg.from);
  const toKey = getLocationKey(leg.to);
  return days
    .flatMap((day) => day.legs)
    .filter(
      ({ route, from, to }) =>
        route?.status === "ready" &&
        getLocationKey(from) === fromKey &&
        getLocationKey(to) === toKey,
    )
    .at(-1);
}

/** The vehicle of the latest stop on `date`. */
export function findVehicleInUse(days: Day[], date: IsoDate): string | undefined {
  return days
    .filter((day) => day.date === date)
    .flatMap((day) => day.stops)
    .sort(compareStops)
    .at(-1)?.vehicleId;
}
