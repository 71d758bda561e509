import { resolve } from "node:path";
import { parseArgs } from "node:util";

import mapTiles from "../../../contract/mapTiles.json";

const BYTES_PER_MB = 1_000_000;
const MAX_TILE_BUDGET_MB = mapTiles.maxSizeBytes / BYTES_PER_MB;

export const USAGE = `Usage: npm run region:build -- --osm FILE --output-directory DIR [options]

Builds the routing graph and map tiles into DIR, and the address index into DATABASE_URL.

  --osm FILE              OpenStreetMap extract (.osm.pbf or .osm)
  --output-directory DIR  the server's REGION_DIRECTORY; DIR/tiles is the app's MAP_TILES_DIRECTORY
  --openaddresses PATH    OpenAddresses file or directory; repeatable
  --tiger PATH            TIGER/Line ADDRFEAT file or directory; repeatable
  --tile-budget-mb N      size limit of the map tiles; default and maximum ${MAX_TILE_BUDGET_MB}`;

export interface RegionOptions {
  osmFile: string;
  outputDirectory: string;
  openAddressesPaths: string[];
  tigerPaths: string[];
  tileBudgetBytes: number;
}

/** Returns null for `--help`. Paths are made absolute. */
export function parseArguments(args: string[]): RegionOptions | null {
  const { values } = parseArgs({
    args,
    options: {
      // Repeatable only so that a second value is refused instead of replacing the first.
      osm: { type: "string", multiple: true, default: [] },
      "output-directory": { type: "string" },
      openaddresses: { type: "string", multiple: true, default: [] },
      tiger: { type: "string", multiple: true, default: [] },
      "tile-budget-mb": { type: "string", default: String(MAX_TILE_BUDGET_MB) },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return null;

  const { "output-directory": outputDirectory, "tile-budget-mb": tileBudgetText } = values;
  const [osmFile] = values.osm;
  if (!osmFile) throw new Error(`--osm is required\n\n${USAGE}`);
  if (values.osm.length > 1)
    throw new Error("--osm takes one file. Join extracts with osmium merge");
  if (!outputDirectory) throw new Error(`--output-directory is required\n\n${USAGE}`);

  const tileBudgetMb = Number(tileBudgetText);
  if (!(tileBudgetMb > 0 && tileBudgetMb <= MAX_TILE_BUDGET_MB)) {
    throw new Error(
      `--tile-budget-mb must be above 0 and at most ${MAX_TILE_BUDGET_MB}, received ${tileBudgetText}`,
    );
  }

  return {
    osmFile: resolve(osmFile),
    outputDirectory: resolve(outputDirectory),
    openAddressesPaths: values.openaddresses.map((path) => resolve(path)),
    tigerPaths: values.tiger.map((path) => resolve(path)),
    tileBudgetBytes: Math.round(tileBudgetMb * BYTES_PER_MB),
  };
}
