import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { format, resolveConfig } from "prettier";

import { buildMapPage } from "./buildMapPage";
import { REPOSITORY_ROOT } from "./expoCli";
import { exportProductionBundle } from "./ios/checkBundle";
import { runMain } from "./runMain";

const OUTPUT_FILE = path.join(REPOSITORY_ROOT, "src/screens/settings/licenses.json");
const PACKAGE_DIRECTORY_PATTERN = /(?:node_modules\/(?:@[^/]+\/)?[^/]+\/)+/;
const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright (?:\(c\)|©|\d{4}).*$/gim;

function readManifest(packageDirectory: string) {
  const file = path.join(REPOSITORY_ROOT, packageDirectory, "package.json");
  return JSON.parse(readFileSync(file, "utf8")) as {
    name: string;
    license?: string;
    dependencies: Record<string, string>;
  };
}

function listBundleSources(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "licenses-"));
  try {
    return exportProductionBundle(outputDirectory).sources;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Direct dependencies are included because some of them ship only native code. */
function listPackageDirectories(): string[] {
  const directDependencies = Object.keys(readManifest(".").dependencies);
  const files = [
    ...directDependencies.map((name) => `node_modules/${name}/package.json`),
    ...listBundleSources(),
    ...buildMapPage().sources,
  ];
  return [...new Set(files.flatMap((file) => PACKAGE_DIRECTORY_PATTERN.exec(file)?.[0] ?? []))];
}

/** Separates the copyright lines from the terms, so that equal terms are stored once. */
function readLicense(packageDirectory: string) {
  const { name, license = "Open source" } = readManifest(packageDirectory);
  const directory = path.join(REPOSITORY_ROOT, packageDirectory);
  const fileName = readdirSync(directory).find((entry) => /^licen[sc]e/i.test(entry));
  const fileText = fileName
    ? readFileSync(path.join(directory, fileName), "utf8")
    : `This package is published under the ${license} license.`;

  const copyrightLines = fileText.match(COPYRIGHT_LINE_PATTERN) ?? [];
  const paragraphs = fileText
    .replace(COPYRIGHT_LINE_PATTERN, "")
    .trim()
    .split(/\n\s*\n/);
  return {
    name,
    license,
    copyright: copyrightLines.map((line) => line.trim()).join("\n"),
    text: paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, " ")).join("\n\n"),
  };
}

runMain(async () => {
  const entries = listPackageDirectories().map(readLicense);
  const uniqueEntries = [...new Map(entries.map((entry) => [entry.name, entry])).values()];
  const getSortKey = ({ name }: { name: string }) => name.replace("@", "");
  uniqueEntries.sort((a, b) => getSortKey(a).localeCompare(getSortKey(b), "en"));

  const texts = [...new Set(uniqueEntries.map(({ text }) => text))];
  const packages = uniqueEntries.map(({ text, ...entry }) => ({
    ...entry,
    textIndex: texts.indexOf(text),
  }));
  const options = { ...(await resolveConfig(OUTPUT_FILE)), filepath: OUTPUT_FILE };
  writeFileSync(OUTPUT_FILE, await format(JSON.stringify({ packages, texts }), options));
  console.log(`Wrote the licenses of ${packages.length} packages to ${OUTPUT_FILE}`);
});
