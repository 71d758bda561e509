import { rmSync } from "node:fs";
import { mkdir, mkdtemp } from "node:fs/promises";
import { join } from "node:path";

import { buildAddressIndex } from "./addresses/buildAddressIndex";
import { buildRoutingGraph } from "./buildRoutingGraph";
import { checkPrerequisites } from "./checkPrerequisites";
import type { RegionOptions } from "./parseArguments";
import { prepareOsmFile } from "./prepareOsmFile";
import { publishRegion } from "./publishRegion";
import { GRAPHS_DIRECTORY_NAME, TILES_DIRECTORY_NAME } from "./regionLayout";
import { buildMapTiles } from "./tiles/buildMapTiles";

/**
 * A failure leaves the previous region as it was: the files are staged, the address index replaces
 * the live one atomically as the last step that can fail on input, and only renames follow it.
 */
export async function buildRegion(
  options: RegionOptions,
  databaseUrl: string,
  log: (message: string) => void,
): Promise<void> {
  const { outputDirectory, openAddressesPaths, tigerPaths } = options;

  async function runStep<Result>(title: string, step: () => Promise<Result>): Promise<Result> {
    log(`${title}…`);
    const startTime = performance.now();
    const result = await step();
    log(`${title}: done in ${((performance.now() - startTime) / 1000).toFixed(1)} s`);
    return result;
  }

  await checkPrerequisites(options, databaseUrl);
  const stagingDirectory = await createStagingDirectory(outputDirectory);

  const osmFile = await runStep("Checking the extract", () =>
    prepareOsmFile(options.osmFile, stagingDirectory),
  );
  await runStep("Building the routing graph", () =>
    buildRoutingGraph(osmFile, join(stagingDirectory, GRAPHS_DIRECTORY_NAME)),
  );
  const tiles = await runStep("Building the map tiles", () =>
    buildMapTiles({
      osmFile,
      outputDirectory: join(stagingDirectory, TILES_DIRECTORY_NAME),
      sizeBudgetBytes: options.tileBudgetBytes,
    }),
  );
  log(`Map tiles: detail level "${tiles.detailLevel}", ${(tiles.sizeBytes / 1e6).toFixed(1)} MB`);
  await runStep("Building the address index", () =>
    buildAddressIndex({ databaseUrl, osmFile, openAddressesPaths, tigerPaths, log }),
  );

  await publishRegion(stagingDirectory, outputDirectory);
  log(`Start or restart the server with REGION_DIRECTORY=${outputDirectory}`);
  log(`Build the app with MAP_TILES_DIRECTORY=${join(outputDirectory, TILES_DIRECTORY_NAME)}`);
}

/** The directory is deleted when the process exits, whether it succeeded, failed or was interrupted. */
async function createStagingDirectory(outputDirectory: string): Promise<string> {
  try {
    await mkdir(outputDirectory, { recursive: true });
    const stagingDirectory = await mkdtemp(join(outputDirectory, ".staging-"));
    process.on("exit", () => rmSync(stagingDirectory, { recursive: true, maxRetries: 3 }));
    return stagingDirectory;
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(`--output-directory ${outputDirectory} is not a writable directory (${code})`);
  }
}
