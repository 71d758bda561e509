import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

import { REPOSITORY_ROOT } from "../expoCli";

const MODULES_DIRECTORY = path.join(REPOSITORY_ROOT, "modules");

interface LinkedModule {
  packageName: string;
  modules: { class: string }[];
}

/** Checks that CocoaPods would link each directory of modules/, and that its Swift classes exist. */
export function checkAutolinking(): string {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/autolinking"), "resolve", "--platform", "apple", "--json"],
    { cwd: REPOSITORY_ROOT, encoding: "utf8" },
  );
  const linkedModules: LinkedModule[] = JSON.parse(output).modules;
  const moduleNames = readdirSync(MODULES_DIRECTORY);

  for (const moduleName of moduleNames) {
    const linkedModule = linkedModules.find(({ packageName }) => packageName === moduleName);
    assert.ok(linkedModule?.modules.length, `modules/${moduleName} is not autolinked`);
    const source = listSwiftFiles(path.join(MODULES_DIRECTORY, moduleName))
      .map((file) => readFileSync(file, "utf8"))
      .join("\n");
    for (const { class: className } of linkedModule.modules) {
      assert.ok(
        source.includes(`class ${className}: Module`),
        `modules/${moduleName} does not define ${className}`,
      );
    }
  }
  return moduleNames.join(", ");
}

/** Parses every Swift file. This finds syntax errors only; it does not check types. */
export function checkSwiftSyntax(): string {
  registerDynamicLanguage({ swift });
  const files = listSwiftFiles(MODULES_DIRECTORY);
  const errorLocations = files.flatMap((file) =>
    findSyntaxErrors(parse("swift", readFileSync(file, "utf8")).root()).map(
      (node) => `${path.relative(REPOSITORY_ROOT, file)}:${node.range().start.line + 1}`,
    ),
  );
  assert.deepEqual(errorLocations, []);
  return `${files.length} files parsed`;
}

function findSyntaxErrors(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting an empty node.
  if (node.kind() === "ERROR" || node.text() === "") return [node];
  return node.children().flatMap(findSyntaxErrors);
}

function listSwiftFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".swift"))
    .map((file) => path.join(directory, file));
}
