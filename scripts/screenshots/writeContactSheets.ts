import { readFileSync } from "node:fs";
import path from "node:path";

import type { Browser } from "playwright-core";

import { groupBy } from "../../src/domain/groupBy";
import type { Screenshot } from "./captureState";

const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 2 * COLUMN_COUNT;

function renderFigure({ name, file, width }: Screenshot): string {
  return `<figure style="margin: 0; width: ${width}px">
    <figcaption style="padding-bottom: 4px">${name}</figcaption>
    <img width="${width}" src="data:image/png;base64,${readFileSync(file, "base64")}" />
  </figure>`;
}

/** Writes `screenshots` as labeled grids, one series for each width and theme. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  outputDirectory: string,
): Promise<void> {
  const page = await browser.newPage();
  for (const [variant, series] of groupBy(screenshots, ({ width, theme }) => `${width}.${theme}`)) {
    for (let index = 0; index * SCREENSHOTS_PER_SHEET < series.length; index++) {
      const offset = index * SCREENSHOTS_PER_SHEET;
      const figures = series.slice(offset, offset + SCREENSHOTS_PER_SHEET).map(renderFigure);
      await page.setContent(
        `<main style="display: inline-grid; grid-template-columns: repeat(${Math.min(COLUMN_COUNT, figures.length)}, auto);
          gap: 12px; padding: 12px; background: #666; color: #fff; font: 14px Inter, system-ui">${figures.join("")}</main>`,
      );
      const file = path.join(outputDirectory, `sheet-${index + 1}.${variant}.png`);
      await page.locator("main").screenshot({ path: file });
    }
  }
  await page.close();
}
