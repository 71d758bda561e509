import { encode } from "@mapbox/polyline";

import type { Route } from "../../../contract/api";
import { formatStreetName } from "../region/addresses/formatNames";
import type { Edge } from "./traceEdges";

/** A road names a route in place of its longest one only if it covers this share of the route. */
const MIN_DISTINGUISHING_ROAD_SHARE = 0.15;
const FERRY_USES = ["ferry", "rail-ferry"];
const INTERSTATE_PATTERN = /^I[ -](\d+[A-Z]?)(?: (?:North|South|East|West))?$/;
const ROUTE_NUMBER_PATTERN = /^[A-Z]{1,3}[ -]\d/;

export interface TracedRoute {
  distanceM: number;
  durationS: number;
  points: [number, number][];
  edges: Edge[];
}

/** Shortest first, each under a road name of its own where it has one. */
export function describeRoutes(routes: TracedRoute[]): Route[] {
  const usedRoadNames = new Set<string | null>();
  return routes
    .map(excludeFerries)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ distanceM, durationS, points, edges }) => {
      const mainRoadName = selectMainRoadName(edges, usedRoadNames);
      usedRoadNames.add(mainRoadName);
      return {
        distanceM: Math.round(distanceM),
        durationS: Math.round(durationS),
        polyline: encode(points),
        mainRoadName: mainRoadName && abbreviateRoadName(mainRoadName),
      };
    });
}

/** A ferry crossing does not reach the odometer, so it is not deductible mileage. */
function excludeFerries(route: TracedRoute): TracedRoute {
  const isFerry = (edge: Edge) => FERRY_USES.includes(edge.use);
  return {
    ...route,
    distanceM: Math.max(0, route.distanceM - sumLengthsKm(route.edges.filter(isFerry)) * 1000),
    edges: route.edges.filter((edge) => !isFerry(edge)),
  };
}

function sumLengthsKm(edges: Edge[]): number {
  return edges.reduce((sum, edge) => sum + edge.length, 0);
}

function selectMainRoadName(edges: Edge[], usedRoadNames: Set<string | null>): string | null {
  const lengthsByName = new Map<string, number>();
  for (const edge of edges) {
    const name = selectRoadName(edge);
    if (name) lengthsByName.set(name, (lengthsByName.get(name) ?? 0) + edge.length);
  }

  const minLengthKm = sumLengthsKm(edges) * MIN_DISTINGUISHING_ROAD_SHARE;
  const roads = [...lengthsByName].sort(([, first], [, second]) => second - first);
  const distinguishingRoad = roads.find(
    ([name, lengthKm]) => !usedRoadNames.has(name) && lengthKm >= minLengthKm,
  );
  return (distinguishingRoad ?? roads[0])?.[0] ?? null;
}

/** Drivers know an interstate by its number (`I-10`), and any other road by its name. */
function selectRoadName({ names = [] }: Edge): string | undefined {
  const interstateNumber = names.map((name) => INTERSTATE_PATTERN.exec(name)?.[1]).find(Boolean);
  if (interstateNumber) return `I-${interstateNumber}`;
  return names.find((name) => !ROUTE_NUMBER_PATTERN.test(name)) ?? names[0];
}

/** "East Grant Road" becomes "E Grant Rd", as in an address. */
function abbreviateRoadName(name: string): string {
  return ROUTE_NUMBER_PATTERN.test(name) ? name : formatStreetName(name);
}
