import { existsSync } from "node:fs";
import path from "node:path";

import { type Browser, chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `Chromium is required: none of ${EXECUTABLE_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

export async function launchBrowser(): Promise<Browser> {
  // Without a GPU, Chromium would emulate one, which is slower than its software compositor.
  return chromium.launch({ executablePath: findChromium(), args: ["--disable-gpu"] });
}
