import type { AddressIndex, NameLookup } from "../AddressIndex";
import { listRespellings } from "../query/listRespellings";
import { parseBusiness } from "../query/parseBusiness";
import { parseQuery, type Interpretation } from "../query/parseQuery";
import type { Token } from "../text/tokenize";
import { findCityCorrections, listExactLookups, listInexactLookups } from "./listLookups";
import { locateBusinesses } from "./locateBusinesses";
import { locateHouses, locateStreet } from "./locateHouses";
import { locateIntersections } from "./locateIntersections";
import { rankMatches, type ScoredMatch } from "./rankMatches";
import { selectCandidates, type MatchContext } from "./selectCandidates";

const MAX_CANDIDATE_COUNT = 150;

async function findMatches(
  index: AddressIndex,
  interpretations: Interpretation[],
  lookups: NameLookup[],
  context: MatchContext,
): Promise<ScoredMatch[]> {
  const streets = await index.findStreets(lookups, context.proximity);
  const candidates = interpretations
    .flatMap((interpretation) => selectCandidates(interpretation, streets, context))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_CANDIDATE_COUNT);
  const intersections = candidates.filter(
    ({ interpretation }) => interpretation.crossStreetNames.length > 0,
  );
  const bareStreets = candidates.filter(
    ({ interpretation }) =>
      !interpretation.houseNumber && interpretation.crossStreetNames.length === 0,
  );
  return rankMatches([
    ...(await locateHouses(index, candidates)),
    ...(await locateIntersections(index, intersections, streets, context.allowsInexactName)),
    ...bareStreets.map(locateStreet),
  ]);
}

function findExactMatches(
  index: AddressIndex,
  interpretations: Interpretation[],
  context: MatchContext,
): Promise<ScoredMatch[]> {
  return findMatches(index, interpretations, listExactLookups(interpretations, context), context);
}

/** Tolerates a typo or an unfinished last word in the street and in the city. */
async function findInexactMatches(
  index: AddressIndex,
  tokens: Token[],
  interpretations: Interpretation[],
  exactContext: MatchContext,
): Promise<ScoredMatch[]> {
  const context = {
    ...exactContext,
    allowsInexactName: true,
    allowsUnfinishedCity: true,
    cityCorrections: await findCityCorrections(index, interpretations),
  };
  const allInterpretations = [...interpretations, ...listRespellings(tokens)];
  const lookups = [
    ...listExactLookups(allInterpretations, context),
    ...(await listInexactLookups(index, interpretations, context)),
  ];
  return findMatches(index, allInterpretations, lookups, context);
}

/** False if the match rests on a name that may be a misspelling or that of a business. */
function isConclusive({ candidate, matchType }: ScoredMatch): boolean {
  const { interpretation, name, street } = candidate;
  // A drive-through lane is often mapped under the name of its business.
  if (matchType === "street" && !interpretation.houseNumber && !street.names[0]?.type) return false;
  const hasSurplusPart = name.directionals === "omittedInData" || name.type === "omittedInData";
  return !hasSurplusPart && (matchType !== "street" || street.hasGeometry);
}

/** Tries the query as spelled, as a business, with a typo, and last far from `context.proximity`. */
export async function searchIndex(
  index: AddressIndex,
  tokens: Token[],
  context: MatchContext,
): Promise<ScoredMatch[]> {
  const interpretations = parseQuery(tokens);
  const exactMatches = await findExactMatches(index, interpretations, context);
  if (exactMatches[0] && isConclusive(exactMatches[0])) return exactMatches;

  const businessMatches = rankMatches(
    await locateBusinesses(index, parseBusiness(tokens), context),
  );
  if (businessMatches.length > 0) return businessMatches;

  const inexactMatches = await findInexactMatches(index, tokens, interpretations, context);
  if (inexactMatches.length > 0 || !context.proximity) return inexactMatches;

  const unplaced = interpretations.filter(
    ({ locality }) => !locality.cityKey && !locality.postcode,
  );
  const distantMatches = await findExactMatches(index, unplaced, {
    ...context,
    searchesNationwide: true,
  });
  return distantMatches.filter(({ matchType }) => matchType !== "street");
}
