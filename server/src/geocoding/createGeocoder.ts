import { DatabaseError, type Pool } from "pg";

import type { GeocodeMatch, GeocodeRequest } from "../../../contract/api";
import { AddressIndex, type NameLookup } from "./AddressIndex";
import { COSTS } from "./matching/costs";
import { findCityCorrections, listExactLookups, listInexactLookups } from "./matching/listLookups";
import { locateHouses, locateStreet } from "./matching/locateHouses";
import { locateIntersections } from "./matching/locateIntersections";
import { rankMatches } from "./matching/rankMatches";
import { selectCandidates, type MatchContext } from "./matching/selectCandidates";
import { groupPostalAreasByCity } from "./postalData";
import { listRespellings } from "./query/listRespellings";
import { parseQuery, type Interpretation } from "./query/parseQuery";
import { removeNoise } from "./query/removeNoise";
import { INDEX_FORMAT_VERSION, INDEX_SCHEMA } from "./statements";
import { tokenize, type Token } from "./text/tokenize";

export interface Geocoder {
  /** Resolves to the matches, best first. An empty array means that nothing matches. */
  geocode(request: GeocodeRequest): Promise<GeocodeMatch[]>;
  /** Rejects unless the database is reachable and holds an address index of the current format. */
  checkReady(): Promise<void>;
}

const MAX_TOKEN_COUNT = 60;
const MAX_CANDIDATE_COUNT = 150;
const UNDEFINED_TABLE = "42P01";

async function findMatches(
  index: AddressIndex,
  interpretations: Interpretation[],
  lookups: NameLookup[],
  context: MatchContext,
): Promise<GeocodeMatch[]> {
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
): Promise<GeocodeMatch[]> {
  return findMatches(index, interpretations, listExactLookups(interpretations, context), context);
}

/** Tolerates a typo or an unfinished last word in the street and in the city. */
async function findInexactMatches(
  index: AddressIndex,
  tokens: Token[],
  interpretations: Interpretation[],
  exactContext: MatchContext,
): Promise<GeocodeMatch[]> {
  const context = {
    ...exactContext,
    allowsInexactName: true,
    allowsUnfinishedCity: true,
    cityCorrections: await findCityCorrections(index, interpretations, exactContext),
  };
  const respelled = listRespellings(tokens)
    .flatMap(parseQuery)
    .map((interpretation) => ({
      ...interpretation,
      isRespelled: true,
      cost: interpretation.cost + COSTS.respelledWord,
    }));
  const allInterpretations = [...interpretations, ...respelled];
  const lookups = [
    ...listExactLookups(allInterpretations, context),
    ...(await listInexactLookups(index, interpretations, context)),
  ];
  return findMatches(index, allInterpretations, lookups, context);
}

export function createGeocoder(pool: Pool): Geocoder {
  const index = new AddressIndex(pool);
  const postalAreasByCity = groupPostalAreasByCity();

  async function geocode({ query, proximity }: GeocodeRequest): Promise<GeocodeMatch[]> {
    const tokens = tokenize(removeNoise(query)).slice(0, MAX_TOKEN_COUNT);
    const interpretations = parseQuery(tokens);
    const context: MatchContext = {
      proximity,
      postalAreasByCity,
      cityCorrections: new Map(),
      allowsInexactName: false,
      allowsUnfinishedCity: false,
      searchesNationwide: false,
    };

    const exactMatches = await findExactMatches(index, interpretations, context);
    if (exactMatches.length > 0) return exactMatches;
    const inexactMatches = await findInexactMatches(index, tokens, interpretations, context);
    if (inexactMatches.length > 0 || !proximity) return inexactMatches;
    const unplaced = interpretations.filter(
      ({ locality }) => !locality.cityKey && !locality.postcode,
    );
    return findExactMatches(index, unplaced, { ...context, searchesNationwide: true });
  }

  async function checkReady(): Promise<void> {
    const { rows } = await pool
      .query<{ version: number }>(`SELECT version FROM ${INDEX_SCHEMA}.format`)
      .catch((error: unknown) => {
        if (!(error instanceof DatabaseError) || error.code !== UNDEFINED_TABLE) throw error;
        throw new Error("The database has no address index. Build one with npm run region:build.");
      });
    if (rows[0]?.version !== INDEX_FORMAT_VERSION) {
      throw new Error(
        `The address index has format ${rows[0]?.version}, expected ${INDEX_FORMAT_VERSION}. ` +
          "Rebuild it with npm run region:build.",
      );
    }
  }

  return { geocode, checkReady };
}
