import { readFileSync } from "node:fs";
import path from "node:path";

import type { Browser } from "playwright-core";

import type { Screenshot } from "./captureState";

const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 2 * COLUMN_COUNT;

function renderFigure({ name, file, width, theme }: Screenshot): string {
  return `<figure style="margin: 0; width: ${width}px">
    <figcaption style="padding-bottom: 4px">${name} · ${width} · ${theme}</figcaption>
    <img width="${width}" src="data:image/png;base64,${readFileSync(file, "base64")}" />
  </figure>`;
}

/** Writes `screenshots` as labelled grids, and returns the files' paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  outputDirectory: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const files: string[] = [];
  for (let offset = 0; offset < screenshots.length; offset += SCREENSHOTS_PER_SHEET) {
    const figures = screenshots.slice(offset, offset + SCREENSHOTS_PER_SHEET).map(renderFigure);
    await page.setContent(
      `<main style="display: inline-grid; grid-template-columns: repeat(${Math.min(COLUMN_COUNT, figures.length)}, auto);
        gap: 12px; padding: 12px; background: #666; color: #fff; font: 14px Inter, system-ui">${figures.join("")}</main>`,
    );
    const file = path.join(outputDirectory, `sheet-${files.length + 1}.png`);
    await page.locator("main").screenshot({ path: file });
    files.push(file);
  }
  await page.close();
  return files;
}
