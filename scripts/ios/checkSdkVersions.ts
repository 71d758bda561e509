import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import sdkRanges from "expo/bundledNativeModules.json";
import { satisfies } from "semver";

import { REPOSITORY_ROOT } from "../expoCli";

/** Checks each locked package that the Expo SDK names against the range that the SDK expects. */
export function checkSdkVersions(): string {
  const packages: Record<string, { version: string } | undefined> = JSON.parse(
    readFileSync(path.join(REPOSITORY_ROOT, "package-lock.json"), "utf8"),
  ).packages;
  const lockedPackages = Object.entries(sdkRanges).flatMap(([name, range]) => {
    const version = packages[`node_modules/${name}`]?.version;
    return version ? [{ name, version, range }] : [];
  });
  assert.deepEqual(
    lockedPackages.filter(({ version, range }) => !satisfies(version, range)),
    [],
  );
  return `${lockedPackages.length} packages`;
}
