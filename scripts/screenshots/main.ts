import { mkdirSync, readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import type { Browser } from "playwright-core";
import { z } from "zod";

import { launchBrowser } from "../../e2e/support/launchBrowser";
import { createPreview } from "../../e2e/support/openPreview";
import type { ScreenState } from "../../e2e/support/screenState";
import { startPreviewServer } from "../../e2e/support/startPreviewServer";
import { REPOSITORY_ROOT } from "../expoCli";
import { runMain } from "../runMain";
import { captureState, type CaptureOptions, type Screenshot } from "./captureState";
import { writeContactSheets } from "./writeContactSheets";

const STATES_DIRECTORY = path.join(REPOSITORY_ROOT, "e2e/screenshots");

const optionsSchema = z.object({
  widths: z.array(z.literal([320, 390, 430])),
  themes: z.array(z.enum(["light", "dark"])),
  concurrency: z.int().positive(),
});

function parseOptions() {
  const { values } = parseArgs({
    options: {
      name: { type: "string", default: "" },
      width: { type: "string", default: "320,430" },
      theme: { type: "string", default: "light,dark" },
      "full-page": { type: "boolean", default: false },
      concurrency: { type: "string", default: String(availableParallelism()) },
      url: { type: "string" },
      "output-directory": { type: "string", default: "output/screenshots" },
    },
  });
  return {
    ...optionsSchema.parse({
      widths: values.width.split(",").map(Number),
      themes: values.theme.split(","),
      concurrency: Number(values.concurrency),
    }),
    namePattern: new RegExp(values.name),
    isFullPage: values["full-page"],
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
  options: CaptureOptions,
  concurrency: number,
): Promise<void> {
  const screenshotsByState = new Map<ScreenState, Screenshot[]>();
  const reportedProblems = new Set<string>();
  const queue = states.values();

  /** Reuses one page, whose JavaScript engine keeps the compiled bundle between loads. */
  async function captureQueuedStates() {
    const preview = await createPreview(browser, serverUrl);
    for (const state of queue) {
      const { screenshots, problems } = await captureState(preview, state, options);
      screenshotsByState.set(state, screenshots);
      console.log(state.name);
      for (const problem of problems) {
        if (!reportedProblems.has(problem)) console.log(`  ${problem}`);
        reportedProblems.add(problem);
      }
    }
  }
  await Promise.all(Array.from({ length: concurrency }, captureQueuedStates));

  const screenshots = states.flatMap((state) => screenshotsByState.get(state) ?? []);
  await writeContactSheets(browser, screenshots, options.outputDirectory);
  console.log(
    `Wrote ${screenshots.length} images of ${states.length} states to ${options.outputDirectory}`,
  );
  if (reportedProblems.size > 0) throw new Error(`Distinct problems: ${reportedProblems.size}`);
}

runMain(async () => {
  const { namePattern, serverUrl, concurrency, ...options } = parseOptions();
  const states = await loadStates(namePattern);
  mkdirSync(options.outputDirectory, { recursive: true });

  const server = serverUrl ? { url: serverUrl, stop: null } : await startPreviewServer();
  try {
    const browser = await launchBrowser();
    await captureStates(browser, server.url, states, options, concurrency).finally(() =>
      browser.close(),
    );
  } finally {
    await server.stop?.();
  }
});
