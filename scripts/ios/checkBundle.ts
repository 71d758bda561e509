import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { exportProject, REPOSITORY_ROOT } from "../expoCli";

const API_URL = "https://api.example.com";
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|scripts|server)\/|\.test\.tsx?$/;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Returns the production bundle and the source files that its source map lists. */
export function exportProductionBundle(outputDirectory: string) {
  // hermesc ships no Linux binary for Arm.
  exportProject(REPOSITORY_ROOT, outputDirectory, API_URL, [
    "--platform",
    "ios",
    "--source-maps",
    "--no-bytecode",
  ]);
  const readOutput = (file: string) => readFileSync(path.join(outputDirectory, file));
  const bundleFile: string = JSON.parse(readOutput("metadata.json").toString()).fileMetadata.ios
    .bundle;
  const bundle = readOutput(bundleFile);
  const sources: string[] = JSON.parse(readOutput(`${bundleFile}.map`).toString()).sources;
  return { bundle, sources };
}

/** Exports the production bundle, and checks from its source map that it holds only app code. */
export function checkBundle(outputDirectory: string): string {
  const { bundle, sources } = exportProductionBundle(outputDirectory);

  assert.ok(
    sources.includes("/src/platform/ios/iosAdapters.ts"),
    "The source map does not list iosAdapters.ts",
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(bundle.includes(API_URL), "The bundle does not contain EXPO_PUBLIC_API_URL");

  const size = `${formatMegabytes(bundle.length)} minified, ${formatMegabytes(gzipSync(bundle).length)} gzipped`;
  return `${sources.length} modules, none from dev/; ${size}`;
}
