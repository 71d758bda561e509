import {
  MAX_GEOCODE_MATCH_COUNT,
  type Coordinate,
  type GeocodeMatch,
} from "../../../../contract/api";
import { getDistanceM } from "../geometry";
import { POSTAL_AREAS } from "../postalData";
import { MAX_COST_SPREAD } from "./costs";
import type { Candidate } from "./selectCandidates";

export interface ScoredMatch {
  candidate: Candidate;
  /** The label up to the city. */
  streetLine: string;
  position: Coordinate;
  matchType: GeocodeMatch["matchType"];
  cost: number;
}

/** Two matches on streets of one name that are closer than this are the same place. */
const SAME_PLACE_DISTANCE_M = 1000;
const MAX_TYPED_POSTCODE_DISTANCE_M = 8000;

function isSamePlace(better: ScoredMatch, other: ScoredMatch): boolean {
  const isNear = getDistanceM(better.position, other.position) < SAME_PLACE_DISTANCE_M;
  if (other.candidate.interpretation.crossStreetNames.length > 0) return isNear;
  const isSameName = better.candidate.street.key === other.candidate.street.key;
  const isSameCity = better.candidate.city === other.candidate.city;
  return isSameName && (isNear || (isSameCity && other.matchType === "street"));
}

/** Beside a located house, another part or another spelling of its street is no alternative. */
function isRedundantStreet(
  best: ScoredMatch,
  { matchType, candidate: { street } }: ScoredMatch,
): boolean {
  if (best.matchType === "street" || matchType !== "street") return false;
  return street.key === best.candidate.street.key || !street.hasGeometry;
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

/** A nearby ZIP code that the user typed is more reliable than one inferred from the position. */
function getShownPostcode({ street, interpretation }: Candidate): string {
  const typedArea = POSTAL_AREAS.get(interpretation.locality.postcode ?? "");
  const isTypedPlausible =
    typedArea && getDistanceM(typedArea, street) <= MAX_TYPED_POSTCODE_DISTANCE_M;
  return street.isPostcodeInferred && isTypedPlausible ? typedArea.postcode : street.postcode;
}

export function toGeocodeMatch({
  candidate,
  streetLine,
  position,
  matchType,
}: ScoredMatch): GeocodeMatch {
  const { street, city } = candidate;
  return {
    label: `${streetLine}, ${city}, ${street.state} ${getShownPostcode(candidate)}`,
    lat: roundDegrees(position.lat),
    lon: roundDegrees(position.lon),
    matchType,
  };
}

/** Orders `matches` by cost, and drops duplicates and those far behind the best. */
export function rankMatches(matches: ScoredMatch[]): ScoredMatch[] {
  const sorted = matches.toSorted(
    (a, b) => a.cost - b.cost || a.candidate.street.id.localeCompare(b.candidate.street.id),
  );
  const [best] = sorted;
  if (!best) return [];
  const kept: ScoredMatch[] = [];
  for (const match of sorted) {
    if (match.cost > best.cost + MAX_COST_SPREAD || isRedundantStreet(best, match)) continue;
    const index = kept.findIndex((better) => isSamePlace(better, match));
    if (index < 0) kept.push(match);
    else if (match.matchType === "address" && kept[index]?.matchType !== "address")
      kept[index] = match;
  }
  const labels = kept.map((match) => toGeocodeMatch(match).label);
  return kept
    .filter((_match, index) => labels.indexOf(labels[index] ?? "") === index)
    .slice(0, MAX_GEOCODE_MATCH_COUNT);
}
