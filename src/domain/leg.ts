import { getLocationKey } from "./location";
import { deriveLegId, deriveRouteId } from "./records/ids";
import { compareText, getRoutePrecedence } from "./records/merge";
import type { Alternative, LegDetails, LegRoute, Stop, Tag } from "./records/month";

/** The drive between two adjacent stops, derived from the stops and the records that apply to them. */
export interface Leg {
  id: string;
  from: Stop;
  to: Stop;
  status: LegRoute["status"];
  /** 0 unless `status` is `ready`. */
  distanceTenths: number;
  routeSource: LegRoute["routeSource"];
  routeIndex: number;
  alternatives: Alternative[];
  tag: Tag;
  isTagSetByHand: boolean;
  /** A personal leg from or to Home, when home is not the main place of business. */
  isCommute: boolean;
  note: string;
  /** Parking and tolls. They are deductible only on a business leg. */
  tollsCents: number;
  /** The stored records, for edits. Null until something is stored. */
  route: LegRoute | null;
  details: LegDetails | null;
}

function countLocationKeys(route: LegRoute): number {
  return Number(route.fromLocationKey !== null) + Number(route.toLocationKey !== null);
}

/** False when a location key was filled in afterwards. Later edits of the leg go to another record. */
function hasOriginalKeys({ id, legId, fromLocationKey, toLocationKey }: LegRoute): boolean {
  return id === deriveRouteId(legId, fromLocationKey, toLocationKey);
}

/** Orders the best first. A route with more location keys was set later, once a stop had been located. */
function compareRoutes(a: LegRoute, b: LegRoute): number {
  return (
    getRoutePrecedence(b) - getRoutePrecedence(a) ||
    countLocationKeys(b) - countLocationKeys(a) ||
    Number(hasOriginalKeys(b)) - Number(hasOriginalKeys(a)) ||
    compareText(a.id, b.id)
  );
}

/** `arrivingRoutes` are all stored routes that end at `to`. */
export function deriveLeg(
  from: Stop,
  to: Stop,
  arrivingRoutes: LegRoute[],
  details: LegDetails | null,
): Leg {
  const fromKey = getLocationKey(from);
  const toKey = getLocationKey(to);
  const route =
    arrivingRoutes
      .filter(
        ({ fromStopId, fromLocationKey, toLocationKey }) =>
          fromStopId === from.id &&
          (fromLocationKey ?? fromKey) === fromKey &&
          (toLocationKey ?? toKey) === toKey,
      )
      .sort(compareRoutes)[0] ?? null;

  let status = route?.status ?? "pending";
  if (fromKey === toKey) status = "ready";
  else if (
    status === "pending" &&
    (from.addressStatus === "notFound" || to.addressStatus === "notFound")
  )
    status = "failed";

  // A tag that was set by hand on another pair of stops does not override the commuting default.
  const touchesHome = from.isCommuteEndpoint || to.isCommuteEndpoint;
  const taggedFromStopId = details?.taggedFromStopId ?? null;
  const isTagSetByHand = touchesHome ? taggedFromStopId === from.id : taggedFromStopId !== null;
  const tag = touchesHome && !isTagSetByHand ? "personal" : (details?.tag ?? "business");

  return {
    id: route?.legId ?? deriveLegId(from.id, to.id),
    from,
    to,
    status,
    distanceTenths: route?.status === "ready" ? route.distanceTenths : 0,
    routeSource: route?.routeSource ?? "proposed",
    routeIndex: route?.routeIndex ?? 0,
    alternatives: route?.alternatives ?? [],
    tag,
    isTagSetByHand,
    isCommute: touchesHome && tag === "personal",
    note: details?.note ?? "",
    tollsCents: details?.tollsCents ?? 0,
    route,
    details,
  };
}
