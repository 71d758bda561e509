import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkBundle } from "./checkBundle";
import { checkAutolinking, checkSwiftSyntax } from "./checkNativeModules";
import { checkSdkVersions } from "./checkSdkVersions";
import { checkXcodeProject } from "./checkXcodeProject";

/** Each check gets an empty temporary directory, and returns a summary or throws. */
const checks: Record<string, (directory: string) => string> = {
  versions: checkSdkVersions,
  swift: checkSwiftSyntax,
  autolinking: checkAutolinking,
  project: checkXcodeProject,
  bundle: checkBundle,
};

const requestedNames = process.argv.slice(2);

for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(checks)) {
  const directory = mkdtempSync(path.join(tmpdir(), "mileage-ledger-"));
  try {
    const runCheck = checks[name];
    if (!runCheck) throw new Error(`The checks are ${Object.keys(checks).join(", ")}`);
    console.log(`PASS ${name}: ${runCheck(directory)}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  } finally {
    rmSync(directory, { recursive: true });
  }
}
