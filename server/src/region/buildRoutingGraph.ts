import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";

import { createValhallaConfig } from "../routing/valhallaConfig";
import { runProgram } from "./runProgram";

/** The package's own `valhalla` command exits with 0 when the binary aborts, so it is not used. */
export function getGraphBuilderPath(): string {
  const packageEntry = createRequire(__filename).resolve("@valhallajs/valhallajs");
  return join(dirname(packageEntry), process.platform, process.arch, "valhalla_build_tiles");
}

/** `osmFile` is PBF or XML, sorted by type and id. */
export async function buildRoutingGraph(osmFile: string, graphDirectory: string): Promise<void> {
  await mkdir(graphDirectory, { recursive: true });
  const configFile = join(graphDirectory, "config.json");
  const logging = { type: "std_err", color: false };
  await writeFile(configFile, JSON.stringify({ ...createValhallaConfig(graphDirectory), logging }));
  await runProgram(getGraphBuilderPath(), ["--config", configFile, osmFile]);
  await rm(configFile);

  const files = await readdir(graphDirectory, { recursive: true });
  if (!files.some((file) => file.endsWith(".gph"))) {
    throw new Error("--osm has no road that a car can use");
  }
}
