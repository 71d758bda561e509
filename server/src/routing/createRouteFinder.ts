import { decode } from "@mapbox/polyline";
import { Actor, type Query } from "@valhallajs/valhallajs";

import {
  MAX_ROUTE_COUNT,
  type Coordinate,
  type Route,
  type RoutesRequest,
} from "../../../contract/api";
import { ApiError } from "../ApiError";
import { describeRoutes, type TracedRoute } from "./describeRoutes";
import { traceEdges } from "./traceEdges";
import {
  createValhallaConfig,
  MAX_ROAD_DISTANCE_M,
  VALHALLA_POLYLINE_PRECISION,
} from "./valhallaConfig";

/** Valhalla's codes for: too far apart, unconnected regions, no road near a location, no path. */
const UNROUTABLE_CODES = [154, 170, 171, 442];

/** No road is nearer to a pole, and Valhalla's tile arithmetic fails there. */
const MAX_LATITUDE = 85;
const POINT_FIELDS = ["from", "to"] as const;

export interface RouteFinder {
  /** Rejects with a 422 `ApiError` when a point is outside the map or no road joins the two. */
  findRoutes(request: RoutesRequest): Promise<Route[]>;
  /** Opens the graph ahead of the first request. Each thread of the pool opens it separately. */
  warmUp(threadCount: number): Promise<void>;
}

/** The fields that we read from a route in Valhalla's response. */
interface Trip {
  /** Kilometres and seconds. */
  summary: { length: number; time: number };
  legs: [{ shape: string }];
}

export function createValhallaRequest({ from, to }: RoutesRequest): Query {
  return {
    locations: [from, to].map(createValhallaLocation),
    costing: "auto",
    alternates: MAX_ROUTE_COUNT - 1,
    directions_type: "none",
  };
}

/** A stop beside a freeway or above a tunnel is reached from the street, not from those. */
function createValhallaLocation({ lat, lon }: Coordinate): Query {
  const searchFilter = { max_road_class: "trunk", exclude_ramp: true, exclude_tunnel: true };
  return { lat, lon, search_filter: searchFilter };
}

function createOutsideMapError(field: keyof RoutesRequest): ApiError {
  const message = `${field}: no mapped road is within ${MAX_ROAD_DISTANCE_M} m`;
  return new ApiError(422, "outside_map", message);
}

export function createRouteFinder(graphDirectory: string): RouteFinder {
  const actor = new Actor(createValhallaConfig(graphDirectory));

  async function requestTrips(request: RoutesRequest): Promise<Trip[]> {
    try {
      const response = await actor.route(createValhallaRequest(request));
      return [response, ...(response.alternates ?? [])].map(({ trip }) => trip);
    } catch (error) {
      const { code = 0 } = error as { code?: number };
      throw UNROUTABLE_CODES.includes(code) ? await createUnroutableError(request) : error;
    }
  }

  async function createUnroutableError(request: RoutesRequest): Promise<ApiError> {
    for (const field of POINT_FIELDS) {
      const locations = [createValhallaLocation(request[field])];
      const results = await actor.locate({ locations, costing: "auto" });
      if (!results[0].edges?.length) return createOutsideMapError(field);
    }
    return new ApiError(422, "no_route", "No road connects from and to");
  }

  async function traceRoute({ summary, legs }: Trip): Promise<TracedRoute> {
    const points = decode(legs[0].shape, VALHALLA_POLYLINE_PRECISION);
    const edges = await traceEdges(actor, points);
    return { distanceM: summary.length * 1000, durationS: summary.time, points, edges };
  }

  return {
    async findRoutes(request) {
      const polarField = POINT_FIELDS.find((field) => Math.abs(request[field].lat) > MAX_LATITUDE);
      if (polarField) throw createOutsideMapError(polarField);

      const trips = await requestTrips(request);
      const distinctTrips = [...new Map(trips.map((trip) => [trip.legs[0].shape, trip])).values()];
      return describeRoutes(await Promise.all(distinctTrips.map(traceRoute)));
    },

    async warmUp(threadCount) {
      await Promise.all(Array.from({ length: threadCount }, () => actor.status({})));
    },
  };
}
