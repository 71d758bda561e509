import polyline from "@mapbox/polyline";
import CheapRuler from "cheap-ruler";

import type { Coordinate } from "../../../contract/api";

const POLYLINE_PRECISION = 6;

function toPosition({ lat, lon }: Coordinate): [number, number] {
  return [lon, lat];
}

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return new CheapRuler(from.lat, "meters").distance(toPosition(from), toPosition(to));
}

/**
 * Returns the point at `fraction` (0 to 1) of the length of `line`, moved `rightOffsetM` to the
 * right of the direction of the line. A negative offset moves it to the left.
 */
export function getPointAlong(line: Coordinate[], fraction: number, rightOffsetM = 0): Coordinate {
  const ruler = new CheapRuler(line[0]?.lat ?? 0, "meters");
  const positions = line.map(toPosition);
  const distanceM = ruler.lineDistance(positions) * fraction;
  const bearing = ruler.bearing(
    ruler.along(positions, distanceM - 1),
    ruler.along(positions, distanceM + 1),
  );
  const [lon, lat] = ruler.destination(
    ruler.along(positions, distanceM),
    rightOffsetM,
    bearing + 90,
  );
  return { lat, lon };
}

export function encodeLine(line: Coordinate[]): string {
  return polyline.encode(
    line.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function decodeLine(encodedLine: string): Coordinate[] {
  return polyline.decode(encodedLine, POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}
