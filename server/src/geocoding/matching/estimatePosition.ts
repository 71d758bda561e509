import type { Coordinate } from "../../../../contract/api";
import type { AddressPoint, AddressRange } from "../AddressIndex";
import { getDistanceM, getPointAlong } from "../geometry";

export interface Estimate {
  position: Coordinate;
  matchType: "interpolated" | "street";
  /** The length of the stretch of street that the house is known to be on. */
  uncertaintyM: number;
}

export interface Evidence {
  /** The known points with the nearest numbers on the street itself. */
  points: AddressPoint[];
  /** The same for every street of that name, since a street continues into the next ZIP code. */
  namesakePoints: AddressPoint[];
  ranges: AddressRange[];
}

/** How far from the center line of a range its houses are placed. */
const SETBACK_M = 12;
/** Known houses this close together locate one between them better than a range does. */
const CLOSE_NEIGHBOR_DISTANCE_M = 200;
const MAX_INTERPOLATION_DISTANCE_M = 1000;
/** Beyond this, a straight line between two houses can be far from the road. */
const MAX_BRACKET_DISTANCE_M = 4000;

function findNearest(points: AddressPoint[], value: number): AddressPoint | undefined {
  const getGap = (point: AddressPoint) => Math.abs(point.houseNumber.value - value);
  return points.toSorted((a, b) => getGap(a) - getGap(b))[0];
}

function interpolateBetweenPoints(
  value: number,
  { points, namesakePoints }: Evidence,
  isUsable: (point: AddressPoint) => boolean,
): Estimate | null {
  const anchor = findNearest(points.filter(isUsable), value);
  if (!anchor) return null;
  const anchorValue = anchor.houseNumber.value;
  // "412B" is at or beside 412.
  if (anchorValue === value)
    return { position: anchor, matchType: "interpolated", uncertaintyM: 0 };

  const opposite = findNearest(
    namesakePoints.filter(
      (point) =>
        isUsable(point) &&
        (point.houseNumber.value - value) * (anchorValue - value) < 0 &&
        getDistanceM(anchor, point) <= MAX_BRACKET_DISTANCE_M,
    ),
    value,
  );
  if (!opposite) return null;
  const fraction = (value - anchorValue) / (opposite.houseNumber.value - anchorValue);
  const uncertaintyM = getDistanceM(anchor, opposite);
  return {
    position: getPointAlong([anchor, opposite], fraction),
    matchType: uncertaintyM <= MAX_INTERPOLATION_DISTANCE_M ? "interpolated" : "street",
    uncertaintyM,
  };
}

function interpolateAlongRange(value: number, ranges: AddressRange[]): Estimate | null {
  const getWidth = (range: AddressRange) => Math.abs(range.toValue - range.fromValue);
  const [range] = ranges
    .filter(({ fromValue, toValue }) => fromValue % 2 === value % 2 || toValue % 2 === value % 2)
    .toSorted((a, b) => getWidth(a) - getWidth(b));
  if (!range) return null;
  // Each number takes an equal share of the range and stands in the middle of its share.
  const fraction = (Math.abs(value - range.fromValue) + 1) / (getWidth(range) + 2);
  return {
    position: getPointAlong(range.line, fraction, range.side === "right" ? SETBACK_M : -SETBACK_M),
    matchType: "interpolated",
    uncertaintyM: CLOSE_NEIGHBOR_DISTANCE_M,
  };
}

/** Estimates the position of house number `value`. Returns null if `evidence` has no number at all. */
export function estimatePosition(value: number, evidence: Evidence): Estimate | null {
  const onSameSide = interpolateBetweenPoints(
    value,
    evidence,
    (point) => point.houseNumber.value % 2 === value % 2,
  );
  if (onSameSide && onSameSide.uncertaintyM <= CLOSE_NEIGHBOR_DISTANCE_M) return onSameSide;
  const alongRange = interpolateAlongRange(value, evidence.ranges);
  if (alongRange) return alongRange;

  const onEitherSide = interpolateBetweenPoints(value, evidence, () => true);
  const bracketed =
    onSameSide?.matchType === "interpolated" ? onSameSide : (onEitherSide ?? onSameSide);
  if (bracketed) return bracketed;

  const nearest = findNearest(evidence.points, value);
  if (!nearest) return null;
  const uncertaintyM = MAX_BRACKET_DISTANCE_M + Math.abs(nearest.houseNumber.value - value);
  return { position: nearest, matchType: "street", uncertaintyM };
}
