import getDistanceM from "haversine-distance";

import type { Coordinate } from "../../../contract/api";

/** iOS monitors at most this many regions per app. */
export const MAX_REGION_COUNT = 20;
export const BOUNDARY_REGION_ID = "boundary";
const MIN_BOUNDARY_RADIUS_M = 200;
const MAX_BOUNDARY_RADIUS_M = 20_000;

export interface Region extends Coordinate {
  id: string;
  radiusM: number;
}

/**
 * Chooses the regions to monitor. Over the limit, these are the 19 nearest to `position` and a
 * boundary around it, whose exit is the signal to select again. The boundary reaches halfway to the
 * nearest omitted region, because iOS reports an exit some distance after it happens.
 */
export function selectRegions(
  candidates: readonly Region[],
  position: Coordinate | null,
): Region[] {
  if (candidates.length <= MAX_REGION_COUNT || position === null) {
    return candidates.slice(0, MAX_REGION_COUNT);
  }

  const ranked = candidates
    .map((region) => ({ region, distanceM: getDistanceM(position, region) - region.radiusM }))
    .sort((first, second) => first.distanceM - second.distanceM);
  const nearestOmittedDistanceM = ranked[MAX_REGION_COUNT - 1]?.distanceM ?? 0;
  const radiusM = Math.min(
    Math.max(nearestOmittedDistanceM / 2, MIN_BOUNDARY_RADIUS_M),
    MAX_BOUNDARY_RADIUS_M,
  );

  return [
    ...ranked.slice(0, MAX_REGION_COUNT - 1).map(({ region }) => region),
    { id: BOUNDARY_REGION_ID, lat: position.lat, lon: position.lon, radiusM },
  ];
}
