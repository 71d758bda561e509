import { access, constants } from "node:fs/promises";

import { Client } from "pg";

import { getGraphBuilderPath } from "./buildRoutingGraph";
import type { RegionOptions } from "./parseArguments";
import { runProgram } from "./runProgram";

const DATABASE_CONNECTION_TIMEOUT_MS = 10_000;
const REQUIRED_PROGRAMS = [
  { program: "osmium", packageName: "osmium-tool" },
  { program: "tilemaker", packageName: "tilemaker" },
];

/** Throws one error that lists everything missing, before any long step has started. */
export async function checkPrerequisites(
  options: RegionOptions,
  databaseUrl: string,
): Promise<void> {
  const results = await Promise.allSettled([
    checkPath("--osm", options.osmFile),
    ...options.openAddressesPaths.map((path) => checkPath("--openaddresses", path)),
    ...options.tigerPaths.map((path) => checkPath("--tiger", path)),
    ...REQUIRED_PROGRAMS.map(({ program, packageName }) => checkProgram(program, packageName)),
    checkGraphBuilder(),
    checkDatabase(databaseUrl),
  ]);
  const messages = results.flatMap((result) =>
    result.status === "rejected" ? [(result.reason as Error).message] : [],
  );
  if (messages.length > 0) throw new Error(messages.join("\n"));
}

async function checkPath(optionName: string, path: string): Promise<void> {
  await access(path, constants.R_OK).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      `${optionName} ${path} ${code === "ENOENT" ? "does not exist" : "is not readable"}`,
    );
  });
}

async function checkProgram(program: string, packageName: string): Promise<void> {
  await runProgram(program, ["--help"]).catch((error: Error) => {
    if ((error.cause as NodeJS.ErrnoException).code !== "ENOENT") throw error;
    throw new Error(`${program} is not on PATH. Install the package ${packageName}`);
  });
}

async function checkGraphBuilder(): Promise<void> {
  await access(getGraphBuilderPath(), constants.X_OK).catch(() => {
    throw new Error(
      `Valhalla has no binary for ${process.platform}/${process.arch}. ` +
        "It runs on Linux (x64, arm64) and on macOS with Apple silicon",
    );
  });
}

async function checkDatabase(connectionString: string): Promise<void> {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: DATABASE_CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  await client.end();
}
