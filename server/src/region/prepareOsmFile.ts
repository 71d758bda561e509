import { join } from "node:path";

import { runProgram } from "./runProgram";

/** The fields that we read from `osmium fileinfo --extended --json`. */
interface OsmFileInfo {
  file: { format: string };
  data: {
    objects_ordered: boolean;
    multiple_versions: boolean;
    count: { nodes: number; ways: number };
  };
}

/**
 * Reads all of `osmFile`, so that a damaged download fails here and not an hour into the build.
 * Returns a PBF file sorted by type and id: `osmFile` itself, or a copy in `workDirectory`.
 */
export async function prepareOsmFile(osmFile: string, workDirectory: string): Promise<string> {
  const output = await runProgram("osmium", ["fileinfo", "--extended", "--json", osmFile]).catch(
    (error: Error) => {
      throw new Error(`--osm ${osmFile} is not a complete .osm.pbf or .osm file. ${error.message}`);
    },
  );
  const { file, data } = JSON.parse(output) as OsmFileInfo;
  if (data.count.nodes === 0 || data.count.ways === 0) {
    throw new Error(`--osm ${osmFile} has ${data.count.nodes} nodes and ${data.count.ways} ways`);
  }
  if (data.multiple_versions) {
    throw new Error(
      `--osm ${osmFile} has several versions of one object. Reduce it with osmium time-filter`,
    );
  }
  if (data.objects_ordered && file.format === "PBF") return osmFile;

  // `sort` holds the whole file in memory, while `cat` streams.
  const preparedFile = join(workDirectory, "sorted.osm.pbf");
  const command = data.objects_ordered ? "cat" : "sort";
  await runProgram("osmium", [command, "--output", preparedFile, osmFile]);
  return preparedFile;
}
