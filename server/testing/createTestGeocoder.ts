import { Pool } from "pg";

import { createGeocoder } from "../src/geocoding/createGeocoder";
import { createTestDatabase } from "./createTestDatabase";

/** A geocoder on a database of its own, which has no address index yet. */
export async function createTestGeocoder() {
  const { databaseUrl, drop } = await createTestDatabase();
  const pool = new Pool({ connectionString: databaseUrl });
  // `pool.end` resolves before its connections close, so dropping the database can end them first.
  pool.on("error", () => {});
  const geocoder = createGeocoder(pool);
  return {
    ...geocoder,
    databaseUrl,
    findMatches: (query: string) => geocoder.geocode({ query }),
    async close() {
      await pool.end();
      await drop();
    },
  };
}
