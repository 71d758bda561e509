import type { Coordinate } from "../../../../contract/api";
import type { Street } from "../AddressIndex";
import { getDistanceM } from "../geometry";
import type { Interpretation } from "../query/parseQuery";
import type { StreetName } from "../text/streetName";
import { DIRECTIONALS } from "../text/vocabulary";
import { compareLocality, type LocalityContext } from "./compareLocality";
import { compareStreetNames, type NameComparison, type Tolerance } from "./compareStreetNames";
import { COSTS } from "./costs";

/** A street that an interpretation can mean. */
export interface Candidate {
  interpretation: Interpretation;
  street: Street;
  name: NameComparison;
  city: string;
  cost: number;
}

export interface MatchContext extends LocalityContext {
  proximity: Coordinate | undefined;
  allowsInexactName: boolean;
  /** True to look beyond the surroundings of `proximity` when the query names no place. */
  searchesNationwide: boolean;
}

/** The distance from `proximity` at which a street has half of the maximum cost. */
const HALF_COST_DISTANCE_M = 50_000;
/** Once the query names a place, proximity only breaks ties. */
const TIE_BREAK_WEIGHT = 0.02;

/** Compares every division of the typed name with every division of the street's. */
export function compareWithStreet(
  typedNames: StreetName[],
  street: Street,
  tolerance: Tolerance,
): NameComparison | null {
  let best: NameComparison | null = null;
  for (const typed of typedNames) {
    for (const stored of street.names) {
      const comparison = compareStreetNames(typed, stored, tolerance);
      if (comparison && (!best || comparison.cost < best.cost)) best = comparison;
    }
  }
  return best;
}

function getProximityCost(
  { locality }: Interpretation,
  street: Street,
  proximity?: Coordinate,
): number {
  if (!proximity) return 0;
  const distanceM = getDistanceM(proximity, street);
  const weight =
    locality.postcode || (locality.cityKey && locality.states.length > 0) ? TIE_BREAK_WEIGHT : 1;
  return (weight * COSTS.maxProximityDistance * distanceM) / (distanceM + HALF_COST_DISTANCE_M);
}

/**
 * True if `rival`, a street with the same base in the same city, shows that the part in which
 * `candidate` differs from the query is what tells two streets apart.
 */
function isRuledOutBy({ name }: Candidate, rival: Candidate): boolean {
  // Source data has misspelled names too, so only a mapped road proves that a name is real.
  const isRealExactName = rival.name.cost === 0 && rival.street.hasGeometry;
  if (name.directionals === "omittedInData") {
    const isSameType = rival.name.type !== "conflict";
    if (isRealExactName || (isSameType && rival.name.directionals === "conflict")) return true;
  }
  if (name.type === "omittedInData") {
    return rival.name.type === "conflict" && rival.name.directionals !== "conflict";
  }
  return isRealExactName && name.cost > 0;
}

/** Without a suffix, "Dayton" is a city and not Dayton St, and "N" is a directional and not N St. */
function isBareWord({ interpretation, name }: Candidate): boolean {
  if (name.type !== "omittedInQuery" && name.base !== "unfinished") return false;
  const { houseNumber, crossStreetNames, locality } = interpretation;
  if (crossStreetNames.length > 0) return false;
  const [typed] = interpretation.streetNames;
  const isBareDirectional =
    typed?.baseTokens[0]?.text.length === 1 &&
    DIRECTIONALS.has(typed.base) &&
    !typed.predirectional &&
    !typed.postdirectional;
  return isBareDirectional || (!houseNumber && !locality.cityKey);
}

export function selectCandidates(
  interpretation: Interpretation,
  streets: Street[],
  context: MatchContext,
): Candidate[] {
  const allowsTypo = context.allowsInexactName && !interpretation.isRespelled;
  const tolerance = { allowsTypo, allowsUnfinished: allowsTypo && interpretation.endsInStreet };
  const namesakes = streets.flatMap((street): Candidate[] => {
    const name = compareWithStreet(interpretation.streetNames, street, tolerance);
    const locality = name && compareLocality(interpretation.locality, street, context);
    if (!name || !locality) return [];
    const proximityCost = getProximityCost(interpretation, street, context.proximity);
    const cost = interpretation.cost + name.cost + locality.cost + proximityCost;
    return [{ interpretation, street, name, city: locality.city, cost }];
  });

  const isIntersection = interpretation.crossStreetNames.length > 0;
  return namesakes.filter((candidate) => {
    if (candidate.cost === Infinity || isBareWord(candidate)) return false;
    if (isIntersection || candidate.name.cost === 0) return true;
    const rivals = namesakes.filter(
      (rival) => rival.city === candidate.city && rival.street.key !== candidate.street.key,
    );
    // A name that exists as typed is not a typo.
    if (candidate.name.base === "mistyped" && rivals.some(({ name }) => name.base === "equal")) {
      return false;
    }
    return !rivals.some(
      (rival) => rival.name.base === candidate.name.base && isRuledOutBy(candidate, rival),
    );
  });
}
