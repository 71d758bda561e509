import { parseDatabaseUrl } from "../config";
import { buildRegion } from "./buildRegion";
import { parseArguments, USAGE } from "./parseArguments";

async function main(): Promise<void> {
  const options = parseArguments(process.argv.slice(2));
  if (options) await buildRegion(options, parseDatabaseUrl(process.env), console.log);
  else console.log(USAGE);
}

function exitWithFailure(reason: string): never {
  console.error(`region:build failed:\n${reason}`);
  process.exit(1);
}

// A signal's default action would skip the `exit` listener that deletes the staged files.
process.on("SIGINT", exitWithFailure).on("SIGTERM", exitWithFailure);
main().catch((error: Error) => exitWithFailure(error.message));
