import type { Route } from "../../../contract/api";
import type { Month } from "../day";
import type { Leg } from "../leg";
import { requireFound } from "../LedgerError";
import { getLocationKey } from "../location";
import { convertMetersToTenths } from "../money";
import { deriveId, deriveRouteId } from "../records/ids";
import type { LegRoute, MonthChanges, Tag } from "../records/month";
import type { Fields } from "../records/version";
import { getDetailsOfStop } from "./legDetails";

const MAX_FAILURE_COUNT = 3;

/** A route without the stops that it joins. */
type RouteValue = Pick<
  LegRoute,
  | "status"
  | "failureCount"
  | "distanceTenths"
  | "routeSource"
  | "isSetByUser"
  | "routeIndex"
  | "alternatives"
  | "geometryId"
>;

const PENDING_ROUTE: RouteValue = {
  status: "pending",
  failureCount: 0,
  distanceTenths: 0,
  routeSource: "proposed",
  isSetByUser: false,
  routeIndex: 0,
  alternatives: [],
  geometryId: null,
};

/** An omitted field keeps its value. */
export interface LegEdit {
  tag?: Tag;
  note?: string;
  tollsCents?: number;
  route?: { routeIndex: number } | { manualTenths: number };
}

export function createRouteRecord(
  { id: legId, from, to }: Leg,
  value: RouteValue,
): Fields<LegRoute> {
  const [fromLocationKey = null, toLocationKey = null] = [from, to].map((stop) =>
    value.isSetByUser && stop.lat === null ? null : getLocationKey(stop),
  );
  const id = deriveRouteId(legId, fromLocationKey, toLocationKey);
  return {
    ...value,
    id,
    legId,
    fromStopId: from.id,
    toStopId: to.id,
    fromLocationKey,
    toLocationKey,
  };
}

function getEditedRoute(leg: Leg, edit: NonNullable<LegEdit["route"]>): RouteValue {
  const route = {
    ...(leg.route ?? PENDING_ROUTE),
    status: "ready",
    failureCount: 0,
    isSetByUser: true,
  } as const;
  if ("manualTenths" in edit)
    return { ...route, routeSource: "manual", distanceTenths: edit.manualTenths };

  const { routeIndex } = edit;
  const { distanceM } = requireFound(
    leg.alternatives[routeIndex],
    `alternative ${routeIndex} of leg ${leg.id}`,
  );
  return {
    ...route,
    routeIndex,
    routeSource: routeIndex === 0 ? "proposed" : "chosen",
    distanceTenths: convertMetersToTenths(distanceM),
  };
}

/** Writes only the records whose values differ, so that saving a leg cannot undo another device's edit. */
export function editLeg(month: Month, leg: Leg, edit: LegEdit): MonthChanges {
  const { tag = leg.tag, note = leg.note, tollsCents = leg.tollsCents } = edit;
  const changes: MonthChanges = {};

  if (tag !== leg.tag || note !== leg.note || tollsCents !== leg.tollsCents) {
    const tagFields = tag === leg.tag ? {} : { tag, taggedFromStopId: leg.from.id };
    changes.legDetails = [
      { ...getDetailsOfStop(month, leg.to.id), note, tollsCents, ...tagFields },
    ];
  }
  if (edit.route) {
    const route = getEditedRoute(leg, edit.route);
    const isUnchanged =
      leg.status === "ready" &&
      route.routeSource === leg.routeSource &&
      route.routeIndex === leg.routeIndex &&
      route.distanceTenths === leg.distanceTenths;
    if (!isUnchanged) changes.legRoutes = [createRouteRecord(leg, route)];
  }
  return changes;
}

/** Stores the API's routes and proposes the shortest. Miles that the user typed stay. */
export function storeRoutes(leg: Leg, routes: Route[]): MonthChanges {
  const sortedRoutes = [...routes].sort((a, b) => a.distanceM - b.distanceM);
  const polylines = sortedRoutes.map((route) => route.polyline);
  const geometry = { id: deriveId("geometry", ...polylines), polylines };
  const alternatives = sortedRoutes.map(({ distanceM, durationS, mainRoadName }) => ({
    distanceM,
    durationS,
    mainRoadName,
  }));
  const distanceTenths = convertMetersToTenths(Math.min(...routes.map((route) => route.distanceM)));
  const route: RouteValue = leg.route?.isSetByUser
    ? leg.route
    : { ...PENDING_ROUTE, status: "ready", distanceTenths };
  return {
    geometries: [geometry],
    legRoutes: [createRouteRecord(leg, { ...route, alternatives, geometryId: geometry.id })],
  };
}

export function recordRouteFailure(
  leg: Leg,
  { isPermanent }: { isPermanent: boolean },
): MonthChanges {
  const failureCount = (leg.route?.failureCount ?? 0) + 1;
  const status = isPermanent || failureCount >= MAX_FAILURE_COUNT ? "failed" : "pending";
  return { legRoutes: [createRouteRecord(leg, { ...PENDING_ROUTE, status, failureCount })] };
}

/** Makes an unresolved leg pending again, with any of its addresses that had no match. */
export function resetLeg(leg: Leg): MonthChanges {
  if (leg.status === "ready") return {};
  return {
    legRoutes: [createRouteRecord(leg, PENDING_ROUTE)],
    stops: [leg.from, leg.to]
      .filter((stop) => stop.addressStatus === "notFound")
      .map((stop) => ({ ...stop, addressStatus: "pending" })),
  };
}

/** Gives `leg` the route of an earlier leg between the same two locations. */
export function reuseRoute(leg: Leg, earlierRoute: RouteValue): MonthChanges {
  return { legRoutes: [createRouteRecord(leg, { ...earlierRoute, isSetByUser: true })] };
}
