import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import type { Feature, Geometry } from "geojson";

import {
  convertOsmFeature,
  LOCALITY_FILTERS,
  STREET_FILTERS,
  type OsmTags,
} from "./convertOsmFeature";
import type { Source, SourceRecord } from "./sourceRecord";

async function runOsmium(...args: string[]): Promise<string> {
  try {
    return (await promisify(execFile)("osmium", args)).stdout.trim();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
    throw new Error("osmium is not on PATH. Install osmium-tool.");
  }
}

/** `osmium export` needs sorted input. Sorting holds the file in memory, so it is skipped if possible. */
async function sortIfNeeded(osmFile: string, workDirectory: string): Promise<string> {
  const isSorted = await runOsmium("fileinfo", "--extended", "--get=data.objects_ordered", osmFile);
  if (isSorted === "yes") return osmFile;
  const sortedFile = path.join(workDirectory, "sorted.osm.pbf");
  await runOsmium("sort", osmFile, "--output", sortedFile);
  return sortedFile;
}

async function* exportFeatures(
  osmFile: string,
  filters: string[],
  workDirectory: string,
): AsyncGenerator<Feature<Geometry, OsmTags>> {
  const filteredFile = path.join(workDirectory, "filtered.osm.pbf");
  await runOsmium(
    "tags-filter",
    osmFile,
    ...filters,
    "--remove-tags",
    "--overwrite",
    "--output",
    filteredFile,
  );
  const child = spawn("osmium", [
    "export",
    filteredFile,
    "--output-format=geojsonseq",
    "--format-option=print_record_separator=false",
    `--index-type=sparse_file_array`,
  ]);
  const completion = Promise.all([once(child, "close"), text(child.stderr)]);
  try {
    for await (const line of createInterface({ input: child.stdout })) yield JSON.parse(line);
    const [[exitCode], errorOutput] = await completion;
    if (exitCode !== 0) throw new Error(`osmium export exited with ${exitCode}: ${errorOutput}`);
  } finally {
    child.kill();
  }
}

async function* readRecords(
  features: AsyncIterable<Feature<Geometry, OsmTags>>,
  kinds: SourceRecord["kind"][],
): AsyncGenerator<SourceRecord> {
  for await (const feature of features) {
    yield* convertOsmFeature(feature).filter(({ kind }) => kinds.includes(kind));
  }
}

/** Yields the boundaries and towns of `osmFile`, then its address points and named roads. */
export async function* readOsm(osmFile: string, workDirectory: string): AsyncGenerator<Source> {
  const sortedFile = await sortIfNeeded(osmFile, workDirectory);
  yield {
    name: `${osmFile} (boundaries)`,
    records: readRecords(exportFeatures(sortedFile, LOCALITY_FILTERS, workDirectory), [
      "boundary",
      "settlement",
    ]),
  };
  yield {
    name: osmFile,
    records: readRecords(exportFeatures(sortedFile, STREET_FILTERS, workDirectory), [
      "point",
      "segment",
    ]),
  };
}
