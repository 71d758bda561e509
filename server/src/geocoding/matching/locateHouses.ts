import type { AddressIndex, HouseLookup } from "../AddressIndex";
import { hasSameNumbering, isSameHouseNumber, type HouseNumber } from "../text/houseNumber";
import { COSTS } from "./costs";
import { estimatePosition } from "./estimatePosition";
import type { ScoredMatch } from "./rankMatches";
import type { Candidate } from "./selectCandidates";

interface HouseCandidate extends HouseLookup {
  candidate: Candidate;
  houseNumber: HouseNumber;
}

/** With a base shorter than this, too many streets are one edit apart to trust an estimate. */
const MIN_ESTIMATED_TYPO_LENGTH = 5;
const MAX_UNCERTAINTY_COST = 0.04;
const UNCERTAINTY_SCALE_M = 4000;

/** Among estimates of one kind, the tightest is first. */
function getUncertaintyCost(uncertaintyM: number): number {
  return MAX_UNCERTAINTY_COST * (1 - UNCERTAINTY_SCALE_M / (uncertaintyM + UNCERTAINTY_SCALE_M));
}

export function locateStreet(candidate: Candidate): ScoredMatch {
  const { street, cost } = candidate;
  return {
    candidate,
    streetLine: street.label,
    position: street,
    matchType: "street",
    cost: cost + COSTS.street + MAX_UNCERTAINTY_COST * (street.hasGeometry ? 1 : 2),
  };
}

async function locateExactly(
  index: AddressIndex,
  houses: HouseCandidate[],
): Promise<ScoredMatch[]> {
  const pointsByHouse = await index.findPoints(houses);
  return houses.flatMap(({ candidate, houseNumber }, houseIndex) =>
    (pointsByHouse[houseIndex] ?? [])
      .filter((point) => isSameHouseNumber(houseNumber, point.houseNumber))
      .map((point) => ({
        candidate,
        streetLine: `${point.houseNumber.label} ${candidate.street.label}`,
        position: point,
        matchType: "address" as const,
        cost: candidate.cost,
      })),
  );
}

async function locateByEstimate(
  index: AddressIndex,
  houses: HouseCandidate[],
): Promise<ScoredMatch[]> {
  const neighborhoods = await index.findNeighborhoods(houses);
  const located = houses.map((house, houseIndex) => ({
    ...house,
    points: (neighborhoods[houseIndex]?.points ?? []).filter((point) =>
      hasSameNumbering(house.houseNumber, point.houseNumber),
    ),
    ranges: (neighborhoods[houseIndex]?.ranges ?? []).filter(
      (range) => range.prefix === house.houseNumber.prefix,
    ),
  }));
  return located.map(({ candidate, houseNumber, points, ranges }) => {
    const namesakePoints = located
      .filter(
        (other) =>
          other.candidate.street.key === candidate.street.key && other.value === houseNumber.value,
      )
      .flatMap((other) => other.points);
    const estimate = estimatePosition(houseNumber.value, { points, namesakePoints, ranges });
    if (!estimate) return locateStreet(candidate);
    const { position, matchType, uncertaintyM } = estimate;
    const { label } = candidate.street;
    return {
      candidate,
      streetLine: matchType === "street" ? label : `${houseNumber.label} ${label}`,
      position,
      matchType,
      cost: candidate.cost + COSTS[matchType] + getUncertaintyCost(uncertaintyM),
    };
  });
}

/** A guess at the name needs the house number as evidence that the guess is right. */
function hasEnoughEvidence({ candidate, matchType }: ScoredMatch): boolean {
  const { interpretation, name, street } = candidate;
  if (matchType === "street") {
    const isGuessed =
      name.base === "mistyped" || (interpretation.isRespelled && !interpretation.endsInStreet);
    return !interpretation.requiresHouse && !isGuessed;
  }
  return (
    name.base !== "mistyped" || (street.names[0]?.base.length ?? 0) >= MIN_ESTIMATED_TYPO_LENGTH
  );
}

/** Finds each candidate's house: at a known point, else by interpolation, else on the street. */
export async function locateHouses(
  index: AddressIndex,
  candidates: Candidate[],
): Promise<ScoredMatch[]> {
  const houses = candidates.flatMap((candidate): HouseCandidate[] => {
    const { houseNumber } = candidate.interpretation;
    if (!houseNumber) return [];
    return [{ candidate, houseNumber, streetId: candidate.street.id, value: houseNumber.value }];
  });
  const exactMatches = await locateExactly(index, houses);
  const unlocatedHouses = houses.filter(
    ({ candidate }) =>
      !exactMatches.some(
        (match) =>
          match.candidate.street.key === candidate.street.key &&
          match.candidate.city === candidate.city &&
          match.cost <= candidate.cost + COSTS.interpolated,
      ),
  );
  const estimates = await locateByEstimate(index, unlocatedHouses);
  return [...exactMatches, ...estimates.filter(hasEnoughEvidence)];
}
