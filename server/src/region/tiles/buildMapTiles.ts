import type { ExecFileException } from "node:child_process";
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";

import mapTiles from "../../../../contract/mapTiles.json";
import { runProgram } from "../runProgram";
import { type BoundingBox, createTileArchive, type Tile } from "./createTileArchive";
import { createTilemakerConfig, DETAIL_LEVELS, type DetailLevel } from "./detailLevels";

export interface BuildMapTilesOptions {
  /** An `.osm` or `.osm.pbf` extract, sorted by type and id. */
  osmFile: string;
  /** Receives `map.pmtiles`, and is then a valid MAP_TILES_DIRECTORY. */
  outputDirectory: string;
  sizeBudgetBytes?: number;
}

export interface MapTilesResult {
  detailLevel: DetailLevel["name"];
  sizeBytes: number;
}

/** Above this input size, tilemaker keeps nodes and ways on disk instead of in memory. */
const IN_MEMORY_LIMIT_BYTES = 200_000_000;

/** Returns null if `pbfFile` has no nodes. */
async function readBoundingBox(pbfFile: string): Promise<BoundingBox | null> {
  const { data } = JSON.parse(await runProgram("osmium", ["fileinfo", "-e", "-j", pbfFile])) as {
    data: { bbox: BoundingBox; count: { nodes: number } };
  };
  return data.count.nodes > 0 ? data.bbox : null;
}

/**
 * A clipped extract has ways whose nodes lie beyond its border, and tilemaker 2.2 aborts on them
 * even with --skip-integrity. Returns the path of a file without those ways.
 */
async function removeIncompleteWays(pbfFile: string): Promise<string> {
  const report = await runProgram("osmium", ["check-refs", "--show-ids", pbfFile]).catch(
    (error: Error) => {
      // Exit status 1 with output means that references are missing.
      const { code, stdout } = error.cause as ExecFileException;
      if (code !== 1 || !stdout) throw error;
      return stdout;
    },
  );
  const wayIds = report.match(/w\d+/g);
  if (!wayIds) return pbfFile;

  const idFile = `${pbfFile}.ids`;
  const completeFile = `${pbfFile}.complete.osm.pbf`;
  await writeFile(idFile, wayIds.join("\n"));
  await runProgram("osmium", [
    "removeid",
    `--id-file=${idFile}`,
    `--output=${completeFile}`,
    pbfFile,
  ]);
  return completeFile;
}

async function readTiles(tileDirectory: string): Promise<Tile[]> {
  const tiles: Tile[] = [];
  for (const file of await readdir(tileDirectory, { recursive: true })) {
    const match = /^(\d+)\/(\d+)\/(\d+)\.pbf$/.exec(file);
    if (!match) continue;
    const data = await readFile(path.join(tileDirectory, file));
    tiles.push({ z: Number(match[1]), x: Number(match[2]), y: Number(match[3]), data });
  }
  return tiles;
}

async function renderArchive(pbfFile: string, maxZoom: number): Promise<Buffer | null> {
  const bounds = await readBoundingBox(pbfFile);
  if (!bounds) return null;

  const configFile = `${pbfFile}.json`;
  const tileDirectory = `${pbfFile}.tiles`;
  await writeFile(configFile, JSON.stringify(createTilemakerConfig(maxZoom)));
  await mkdir(tileDirectory);
  const isLarge = (await stat(pbfFile)).size > IN_MEMORY_LIMIT_BYTES;
  await runProgram(
    "tilemaker",
    [
      `--input=${pbfFile}`,
      `--output=${tileDirectory}`,
      `--config=${configFile}`,
      `--process=${path.join(__dirname, "profile.lua")}`,
      `--bbox=${bounds.join()}`,
      ...(isLarge ? [`--store=${pbfFile}.store`] : []),
    ],
    { TILE_MAX_ZOOM: String(maxZoom) },
  );
  return createTileArchive(await readTiles(tileDirectory), bounds, maxZoom);
}

/** Writes the most detailed tile archive that fits `sizeBudgetBytes`. Needs osmium and tilemaker 2. */
export async function buildMapTiles({
  osmFile,
  outputDirectory,
  sizeBudgetBytes = mapTiles.maxSizeBytes,
}: BuildMapTilesOptions): Promise<MapTilesResult> {
  await mkdir(outputDirectory, { recursive: true });
  const workDirectory = await mkdtemp(path.join(outputDirectory, ".tiles-"));
  try {
    let inputFile = osmFile;
    for (const { name, maxZoom, filters, minSizeRatio } of DETAIL_LEVELS) {
      const pbfFile = path.join(workDirectory, `${name}.osm.pbf`);
      await runProgram("osmium", [
        "tags-filter",
        "--remove-tags",
        "--output-format=pbf,add_metadata=false",
        `--output=${pbfFile}`,
        inputFile,
        ...filters,
      ]);
      inputFile = pbfFile;
      if ((await stat(pbfFile)).size * minSizeRatio > sizeBudgetBytes) continue;

      const archive = await renderArchive(await removeIncompleteWays(pbfFile), maxZoom);
      if (!archive || archive.length > sizeBudgetBytes) continue;
      const archiveFile = path.join(workDirectory, mapTiles.fileName);
      await writeFile(archiveFile, archive);
      await rename(archiveFile, path.join(outputDirectory, mapTiles.fileName));
      return { detailLevel: name, sizeBytes: archive.length };
    }
    throw new Error(
      `no detail level of ${osmFile} has roads and fits sizeBudgetBytes, received ${sizeBudgetBytes}`,
    );
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}
