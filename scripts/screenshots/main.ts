import { mkdirSync, readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import type { Browser } from "playwright-core";
import { z } from "zod";

import { launchBrowser } from "../../e2e/support/launchBrowser";
import type { ScreenState } from "../../e2e/support/screenState";
import { startPreviewServer } from "../../e2e/support/startPreviewServer";
import { REPOSITORY_ROOT } from "../expoCli";
import { runMain } from "../runMain";
import { captureState, type Screenshot, type Variant } from "./captureState";
import { writeContactSheets } from "./writeContactSheets";

const STATES_DIRECTORY = path.join(REPOSITORY_ROOT, "e2e/screenshots");

const variantOptionsSchema = z.object({
  width: z.array(z.literal([320, 390, 430])),
  theme: z.array(z.enum(["light", "dark"])),
});

function parseOptions() {
  const { values } = parseArgs({
    options: {
      name: { type: "string", default: "" },
      width: { type: "string", default: "320,390,430" },
      theme: { type: "string", default: "light,dark" },
      url: { type: "string" },
      "output-directory": { type: "string", default: "output/screenshots" },
    },
  });
  const { width: widths, theme: themes } = variantOptionsSchema.parse({
    width: values.width.split(",").map(Number),
    theme: values.theme.split(","),
  });
  return {
    namePattern: new RegExp(values.name),
    variants: widths.flatMap((width) => themes.map((theme) => ({ width, theme }))),
    serverUrl: values.url,
    outputDirectory: path.resolve(values["output-directory"]),
  };
}

async function loadStates(namePattern: RegExp): Promise<ScreenState[]> {
  const modules: { states: ScreenState[] }[] = await Promise.all(
    readdirSync(STATES_DIRECTORY).map((fileName) => import(path.join(STATES_DIRECTORY, fileName))),
  );
  const states = modules
    .flatMap((module) => module.states)
    .filter(({ name }) => namePattern.test(name));
  if (states.length === 0) throw new Error(`No state's name matches ${namePattern}`);
  return states;
}

async function captureStates(
  browser: Browser,
  serverUrl: string,
  states: ScreenState[],
  variants: Variant[],
  outputDirectory: string,
): Promise<void> {
  const screenshots: Screenshot[] = [];
  const reportedProblems = new Set<string>();
  for (const variant of variants) {
    for (const state of states) {
      const { screenshot, problems } = await captureState(
        browser,
        serverUrl,
        state,
        variant,
        outputDirectory,
      );
      screenshots.push(screenshot);
      console.log(path.basename(screenshot.file));
      for (const problem of problems) {
        if (!reportedProblems.has(problem)) console.log(`  ${problem}`);
        reportedProblems.add(problem);
      }
    }
  }
  const sheetFiles = await writeContactSheets(browser, screenshots, outputDirectory);
  console.log(`Contact sheets:\n${sheetFiles.join("\n")}`);
  if (reportedProblems.size > 0) throw new Error(`Distinct problems: ${reportedProblems.size}`);
}

runMain(async () => {
  const { namePattern, variants, serverUrl, outputDirectory } = parseOptions();
  const states = await loadStates(namePattern);
  mkdirSync(outputDirectory, { recursive: true });

  const server = serverUrl ? { url: serverUrl, stop: null } : await startPreviewServer();
  try {
    const browser = await launchBrowser();
    await captureStates(browser, server.url, states, variants, outputDirectory).finally(() =>
      browser.close(),
    );
  } finally {
    await server.stop?.();
  }
});
