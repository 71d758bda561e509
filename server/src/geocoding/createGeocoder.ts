import { DatabaseError, type Pool } from "pg";

import type { GeocodeMatch, GeocodeRequest } from "../../../contract/api";
import { AddressIndex } from "./AddressIndex";
import { toGeocodeMatch } from "./matching/rankMatches";
import { searchIndex } from "./matching/searchIndex";
import { removeNoise } from "./query/removeNoise";
import { repairSpacing } from "./query/repairSpacing";
import { INDEX_FORMAT_VERSION, INDEX_SCHEMA } from "./statements";
import { tokenize } from "./text/tokenize";

export interface Geocoder {
  /** Resolves to the matches, best first. An empty array means that nothing matches. */
  geocode(request: GeocodeRequest): Promise<GeocodeMatch[]>;
  /** Rejects unless the database is reachable and holds an address index of the current format. */
  checkReady(): Promise<void>;
}

const MAX_TOKEN_COUNT = 60;
const UNDEFINED_TABLE = "42P01";

export function createGeocoder(pool: Pool): Geocoder {
  const index = new AddressIndex(pool);

  async function geocode({ query, proximity }: GeocodeRequest): Promise<GeocodeMatch[]> {
    const tokens = tokenize(removeNoise(repairSpacing(query))).slice(0, MAX_TOKEN_COUNT);
    const matches = await searchIndex(index, tokens, {
      proximity,
      cityCorrections: new Map(),
      allowsInexactName: false,
      allowsUnfinishedCity: false,
      searchesNationwide: false,
    });
    return matches.map(toGeocodeMatch);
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
