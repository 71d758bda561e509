import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

import type { Feature, Geometry } from "geojson";

import { runProgram } from "../runProgram";
import {
  convertOsmFeature,
  LOCALITY_FILTERS,
  STREET_FILTERS,
  type OsmTags,
} from "./convertOsmFeature";
import type { Source, SourceRecord } from "./sourceRecord";

async function* exportFeatures(
  osmFile: string,
  filters: string[],
  workDirectory: string,
): AsyncGenerator<Feature<Geometry, OsmTags>> {
  const filteredFile = path.join(workDirectory, "filtered.osm.pbf");
  await runProgram("osmium", [
    "tags-filter",
    osmFile,
    ...filters,
    "--remove-tags",
    "--overwrite",
    "--output",
    filteredFile,
  ]);
  const child = spawn("osmium", [
    "export",
    filteredFile,
    "--output-format=geojsonseq",
    "--format-option=print_record_separator=false",
    "--index-type=sparse_file_array",
  ]);
  const completion = Promise.all([once(child, "close"), text(child.stderr)]);
  try {
    for await (const line of createInterface({ input: child.stdout })) {
      // An export without features is one empty line.
      if (line) yield JSON.parse(line);
    }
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

/** Yields the boundaries and towns of `osmFile`, which must be sorted, then its addresses and roads. */
export async function* readOsm(osmFile: string, workDirectory: string): AsyncGenerator<Source> {
  yield {
    name: `${osmFile} (boundaries)`,
    records: readRecords(exportFeatures(osmFile, LOCALITY_FILTERS, workDirectory), [
      "boundary",
      "settlement",
    ]),
  };
  yield {
    name: osmFile,
    records: readRecords(exportFeatures(osmFile, STREET_FILTERS, workDirectory), [
      "point",
      "segment",
    ]),
  };
}
