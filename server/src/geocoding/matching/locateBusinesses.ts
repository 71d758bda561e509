import type { AddressIndex } from "../AddressIndex";
import type { BusinessReading } from "../query/parseBusiness";
import { parseHouseNumber } from "../text/houseNumber";
import { listScopes } from "./listLookups";
import { locateHouses } from "./locateHouses";
import type { ScoredMatch } from "./rankMatches";
import { selectCandidates, type MatchContext } from "./selectCandidates";

/** Finds the address of each business with exactly the typed name in the typed locality. */
export async function locateBusinesses(
  index: AddressIndex,
  readings: BusinessReading[],
  context: MatchContext,
): Promise<ScoredMatch[]> {
  const businesses = await index.findBusinesses(
    readings.flatMap(({ name, locality }) =>
      listScopes(locality, context).map((scope) => ({ scope, name })),
    ),
  );
  const candidates = businesses.flatMap(({ name, houseNumber, street }) =>
    readings
      .filter((reading) => reading.name === name)
      .flatMap(({ locality }) => {
        const interpretation = {
          houseNumber: parseHouseNumber(houseNumber),
          streetTokens: [],
          streetNames: street.names,
          crossStreetNames: [],
          locality,
          endsInStreet: false,
          requiresHouse: true,
          cost: 0,
        };
        return selectCandidates(interpretation, [street], context);
      }),
  );
  return locateHouses(index, candidates);
}
