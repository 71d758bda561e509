import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import {
  BUILD_ID_PATTERN,
  GRAPHS_DIRECTORY_NAME,
  MANIFEST_FILE_NAME,
  readManifest,
  TILES_DIRECTORY_NAME,
  type RegionManifest,
} from "./regionLayout";

/**
 * Moves the graph and tiles of `stagingDirectory` into `outputDirectory`, which must be on the same
 * file system. The previous graph stays for the servers that still run on it; older ones are deleted.
 */
export async function publishRegion(
  stagingDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const previousManifest = await readManifest(outputDirectory).catch(() => null);
  const manifest: RegionManifest = { buildId: `build-${Date.now()}` };

  const graphsDirectory = join(outputDirectory, GRAPHS_DIRECTORY_NAME);
  await mkdir(graphsDirectory, { recursive: true });
  await rename(
    join(stagingDirectory, GRAPHS_DIRECTORY_NAME),
    join(graphsDirectory, manifest.buildId),
  );

  await mkdir(join(outputDirectory, TILES_DIRECTORY_NAME), { recursive: true });
  const tileFiles = await readdir(join(stagingDirectory, TILES_DIRECTORY_NAME));
  await writeFile(join(stagingDirectory, MANIFEST_FILE_NAME), `${JSON.stringify(manifest)}\n`);
  const files = [...tileFiles.map((file) => join(TILES_DIRECTORY_NAME, file)), MANIFEST_FILE_NAME];
  for (const file of files) await rename(join(stagingDirectory, file), join(outputDirectory, file));

  const retainedBuildIds = [manifest.buildId, previousManifest?.buildId];
  for (const name of await readdir(graphsDirectory)) {
    if (BUILD_ID_PATTERN.test(name) && !retainedBuildIds.includes(name)) {
      await rm(join(graphsDirectory, name), { recursive: true });
    }
  }
}
