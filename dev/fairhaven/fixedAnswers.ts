import { encode } from "@mapbox/polyline";

import type { GeocodeMatch, Route } from "../../contract/api";
import { findStreetPath, type PathStep, SPEEDS_M_PER_S } from "./findStreetPath";
import {
  LANDMARKS,
  type Landmark,
  locateBuilding,
  type PlanPoint,
  toCoordinate,
  TOWN,
} from "./townPlan";

export type LandmarkId = keyof typeof LANDMARKS;

function createMatch({ houseNumber, street, point }: Landmark): GeocodeMatch {
  const label = `${houseNumber} ${street}, ${TOWN.city}, ${TOWN.state} ${TOWN.postcode}`;
  return { label, ...locateBuilding(point), matchType: "address" };
}

function findMainRoadName(steps: PathStep[]): string | null {
  const lengthsByName = new Map<string, number>();
  for (const { street, lengthM } of steps) {
    lengthsByName.set(street.name, (lengthsByName.get(street.name) ?? 0) + lengthM);
  }
  return [...lengthsByName].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}

function createRoute(from: PlanPoint, ...waypoints: PlanPoint[]): Route {
  const steps = waypoints.flatMap((to, index) => findStreetPath(waypoints[index - 1] ?? from, to));
  const coordinates = [from, ...steps.map((step) => step.point)].map(toCoordinate);
  return {
    distanceM: Math.round(steps.reduce((sum, step) => sum + step.lengthM, 0)),
    durationS: Math.round(
      steps.reduce((sum, step) => sum + step.lengthM / SPEEDS_M_PER_S[step.street.highway], 0),
    ),
    polyline: encode(coordinates.map(({ lat, lon }) => [lat, lon])),
    mainRoadName: findMainRoadName(steps),
  };
}

/** `100 Main St` and `742 Prairie Rd`. */
export const FAIRHAVEN_MATCHES: [GeocodeMatch, GeocodeMatch] = [
  createMatch(LANDMARKS.home),
  createMatch(LANDMARKS.client),
];

/** 10000, 12000 and 16000 m from the first match to the second, one over each bridge. */
export const FAIRHAVEN_ROUTES: [Route, Route, Route] = [
  createRoute(LANDMARKS.home.point, [6000, 2000], [6000, 5000], LANDMARKS.client.point),
  createRoute(LANDMARKS.home.point, [1000, 6000], [8000, 6000], LANDMARKS.client.point),
  createRoute(LANDMARKS.home.point, [1000, -1000], [8000, -1000], LANDMARKS.client.point),
];

/** Returns the landmark's name, address (`label`) and coordinate. */
export function getLandmark(id: LandmarkId): GeocodeMatch & { name: string } {
  return { name: LANDMARKS[id].name, ...createMatch(LANDMARKS[id]) };
}

/** Returns the fastest route along the town's streets. Each call runs a graph search. */
export function findLandmarkRoute(fromId: LandmarkId, toId: LandmarkId): Route {
  return createRoute(LANDMARKS[fromId].point, LANDMARKS[toId].point);
}
