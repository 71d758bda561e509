import { access, readFile } from "node:fs/promises";
import { join, resolve } from "node:path";

import { z } from "zod";

/** The entries of a region directory. */
export const MANIFEST_FILE_NAME = "region.json";
export const TILES_DIRECTORY_NAME = "tiles";
/**
 * Holds one subdirectory per build. A running server opens graph files on demand, and files of two
 * builds cannot be mixed, so a build never overwrites the graph that is being served.
 */
export const GRAPHS_DIRECTORY_NAME = "routing";

export const BUILD_ID_PATTERN = /^build-\d+$/;

const manifestSchema = z.object({ buildId: z.string().regex(BUILD_ID_PATTERN) });
export type RegionManifest = z.infer<typeof manifestSchema>;

export async function readManifest(regionDirectory: string): Promise<RegionManifest> {
  const text = await readFile(join(regionDirectory, MANIFEST_FILE_NAME), "utf8");
  return manifestSchema.parse(JSON.parse(text));
}

export async function getGraphDirectory(regionDirectory: string): Promise<string> {
  try {
    const { buildId } = await readManifest(regionDirectory);
    const graphDirectory = resolve(regionDirectory, GRAPHS_DIRECTORY_NAME, buildId);
    await access(graphDirectory);
    return graphDirectory;
  } catch (cause) {
    throw new Error(
      `REGION_DIRECTORY ${regionDirectory} holds no routing graph. Build one with: ` +
        `npm run region:build -- --osm FILE --output-directory ${regionDirectory}`,
      { cause },
    );
  }
}
