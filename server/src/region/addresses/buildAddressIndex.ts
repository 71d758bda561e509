import { access, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Client } from "pg";

import { INDEX_SCHEMA } from "../../geocoding/statements";
import { BUILD_SCHEMA, BUILD_STEPS, CREATE_STAGING_TABLES } from "./indexStatements";
import { readOpenAddresses } from "./readOpenAddresses";
import { readOsm } from "./readOsm";
import { readTiger } from "./readTiger";
import type { Source } from "./sourceRecord";
import { formatCount, formatSkippedCounts, stageSources, type ImportSummary } from "./stageSources";

export interface AddressIndexOptions {
  databaseUrl: string;
  /** Sorted by type and id, as published extracts are. Reading it needs osmium-tool. */
  osmFile?: string;
  /** Files, zip archives or directories. */
  openAddressesPaths?: string[];
  tigerPaths?: string[];
  log: (message: string) => void;
}

type OpenSources = (workDirectory: string) => AsyncIterable<Source> | Iterable<Source>;

const RETIRED_SCHEMA = `${INDEX_SCHEMA}_retired`;

async function lockIndex(client: Client): Promise<void> {
  const { rows } = await client.query<{ isLocked: boolean }>(
    `SELECT pg_try_advisory_lock(hashtext('${BUILD_SCHEMA}')) AS "isLocked"`,
  );
  if (!rows[0]?.isLocked) throw new Error("Another address import is running on this database.");
}

/** Builds the tables and swaps them in within one transaction, so a failure leaves the live index. */
async function replaceLiveIndex(client: Client, log: AddressIndexOptions["log"]): Promise<void> {
  await client.query("BEGIN");
  for (const [description, statement] of BUILD_STEPS) {
    log(`Indexing ${description}`);
    await client.query(statement);
  }
  // Renaming takes no lock on the tables, so requests in flight are neither blocked nor failed.
  await client.query(`
    DROP SCHEMA IF EXISTS ${RETIRED_SCHEMA} CASCADE;
    CREATE SCHEMA IF NOT EXISTS ${INDEX_SCHEMA};
    ALTER SCHEMA ${INDEX_SCHEMA} RENAME TO ${RETIRED_SCHEMA};
    ALTER SCHEMA ${BUILD_SCHEMA} RENAME TO ${INDEX_SCHEMA};
    COMMIT;`);
  await client.query(`DROP SCHEMA ${RETIRED_SCHEMA} CASCADE`);
  // Sets the visibility map, which lets the name searches read the B-tree alone.
  await client.query(`VACUUM ${INDEX_SCHEMA}.name`);
}

/** Replaces the address index in `databaseUrl` with one of the records that `openSources` yields. */
export async function writeAddressIndex(
  databaseUrl: string,
  openSources: OpenSources,
  log: AddressIndexOptions["log"],
): Promise<ImportSummary> {
  const client = new Client({ connectionString: databaseUrl });
  // A lost connection also rejects the next query, which reports it.
  client.on("error", () => {});
  await client.connect();
  const workDirectory = await mkdtemp(path.join(tmpdir(), "address-index-"));
  try {
    await lockIndex(client);
    await client.query(CREATE_STAGING_TABLES);
    const summary = await stageSources({
      client,
      sources: openSources(workDirectory),
      workDirectory,
      log,
    });
    const skipped = formatSkippedCounts(summary.skippedCounts);
    if (summary.pointCount + summary.segmentCount === 0) {
      throw new Error(
        `The sources hold no usable address or street (${skipped}). The live index is unchanged.`,
      );
    }
    await replaceLiveIndex(client, log);
    log(
      `Address index ready: ${formatCount(summary.pointCount)} address points, ` +
        `${formatCount(summary.segmentCount)} street segments, ${skipped}`,
    );
    return summary;
  } finally {
    await client.end();
    await rm(workDirectory, { recursive: true, force: true });
  }
}

/** Imports the given files and atomically replaces the address index in `databaseUrl`. */
export async function buildAddressIndex(options: AddressIndexOptions): Promise<ImportSummary> {
  const { databaseUrl, osmFile, openAddressesPaths = [], tigerPaths = [], log } = options;
  // A mistyped path must fail now, not hours into the import.
  await Promise.all(
    [osmFile ?? [], openAddressesPaths, tigerPaths].flat().map((inputPath) => access(inputPath)),
  );

  async function* openSources(workDirectory: string): AsyncGenerator<Source> {
    if (osmFile) yield* readOsm(osmFile, workDirectory);
    for (const inputPath of openAddressesPaths) yield* readOpenAddresses(inputPath);
    for (const inputPath of tigerPaths) yield* readTiger(inputPath);
  }
  return writeAddressIndex(databaseUrl, openSources, log);
}
