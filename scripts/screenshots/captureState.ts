import path from "node:path";

import type { Page } from "playwright-core";

import { PHONES, type PhoneWidth, type Preview, type Theme } from "../../e2e/support/openPreview";
import type { ScreenState } from "../../e2e/support/screenState";
import { findAccessibilityViolations, findTruncatedFigures } from "./pageChecks";

export interface CaptureOptions {
  widths: PhoneWidth[];
  themes: Theme[];
  /** Extends the screen to show the content that it would otherwise scroll. */
  isFullPage: boolean;
  outputDirectory: string;
}

export interface Screenshot {
  name: string;
  file: string;
  width: PhoneWidth;
  theme: Theme;
}

/** Longer than a sheet's or the drawer's animation. */
const LAYOUT_DELAY_MS = 600;
const THEME_DELAY_MS = 200;
const MAX_FULL_PAGE_HEIGHT = 1600;

/** Draws the status bar's time and the home indicator, so that content beneath them stands out. */
async function drawSystemBars(page: Page, width: PhoneWidth): Promise<void> {
  const { top, bottom } = PHONES[width].insets;
  await page.addStyleTag({
    content: `
      html::before, html::after { position: fixed; z-index: 99999; color: CanvasText }
      html::before { content: "9:41"; left: 12%; font: 600 ${bottom ? 16 : 12}px/${top}px Inter, system-ui }
      html::after { content: ""; inset: auto 33% 8px; height: ${bottom ? 5 : 0}px; border-radius: 3px; background: currentColor }
      .__expo_fast_refresh { display: none !important }`,
  });
}

async function extendViewport(page: Page, width: PhoneWidth): Promise<void> {
  const overflow = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll("div")]
        .filter((element) => getComputedStyle(element).overflowY === "auto")
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  if (overflow === 0) return;
  const height = Math.min(PHONES[width].height + overflow, MAX_FULL_PAGE_HEIGHT);
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/**
 * Loads `state` once, saves a screenshot for each width and theme, also if `prepare` failed, and
 * lists the problems. axe-core runs in each theme at the first width.
 */
export async function captureState(
  { page, consoleProblems, launchApp, setPhoneWidth }: Preview,
  state: ScreenState,
  { widths, themes, isFullPage, outputDirectory }: CaptureOptions,
): Promise<{ screenshots: Screenshot[]; problems: string[] }> {
  const screenshots: Screenshot[] = [];
  const problems: string[] = [];
  await launchApp({ ...state, width: widths[0], theme: themes[0] })
    .then(() => state.prepare?.(page))
    .catch((error: Error) => problems.push(`prepare ${state.name}: ${error.message}`));

  for (const width of widths) {
    await setPhoneWidth(width);
    await drawSystemBars(page, width);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (isFullPage) await extendViewport(page, width);
    problems.push(...(await findTruncatedFigures(page)));

    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(THEME_DELAY_MS);
      if (width === widths[0]) problems.push(...(await findAccessibilityViolations(page)));
      const file = path.join(outputDirectory, `${state.name}.${width}.${theme}.png`);
      await page.screenshot({ path: file, animations: "disabled" });
      screenshots.push({ name: state.name, file, width, theme });
    }
  }

  problems.push(...consoleProblems.map((text) => `console: ${text.slice(0, 400)}`));
  return { screenshots, problems };
}
