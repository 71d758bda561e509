import assert from "node:assert/strict";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import { DEV_ROOT, REPOSITORY_ROOT, runExpo } from "../expoCli";
import { projectExpectations } from "./projectExpectations";

const PREBUILD_INPUTS = [
  "app.config.ts",
  "package.json",
  "assets",
  "contract",
  "modules",
  "plugins",
];

/** Runs `expo prebuild` on a copy in `projectDirectory`, because prebuild edits package.json. */
export function checkXcodeProject(projectDirectory: string): string {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runExpo(projectDirectory, ["prebuild", "--platform", "ios", "--no-install"], {
    CI: "1",
    MAP_TILES_DIRECTORY: path.join(DEV_ROOT, "fairhaven"),
  });

  const failures = projectExpectations
    .filter(
      ({ file, pattern }) =>
        !pattern.test(readFileSync(path.join(projectDirectory, "ios", file), "utf8")),
    )
    .map(({ description, file, pattern }) => `${description}: ${file} does not match ${pattern}`);
  assert.deepEqual(failures, []);
  return `${projectExpectations.length} expectations`;
}
