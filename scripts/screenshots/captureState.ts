import path from "node:path";

import axe from "axe-core";
import type { Browser, Page } from "playwright-core";

import { openPreview, PHONES, type PhoneWidth } from "../../e2e/support/openPreview";
import type { ScreenState } from "../../e2e/support/screenState";

export type Theme = "light" | "dark";

export interface Variant {
  width: PhoneWidth;
  theme: Theme;
}

export interface Screenshot extends Variant {
  name: string;
  file: string;
}

const SETTLE_DELAY_MS = 500;

/** Rules about HTML documents, which have no counterpart in an iPhone app. */
const DOCUMENT_RULES = [
  "landmark-one-main",
  "page-has-heading-one",
  "region",
  "scrollable-region-focusable",
];

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const rules = Object.fromEntries(DOCUMENT_RULES.map((id) => [id, { enabled: false }]));
  await page.evaluate(axe.source);
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify({ rules, iframes: false })}).then((results) => results.violations)`,
  );
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(
      ({ html }) =>
        `axe ${id}: ${help}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200)}`,
    ),
  );
}

/** Draws the status bar's time and the home indicator, so that content beneath them stands out. */
async function drawSystemBars(page: Page, width: PhoneWidth): Promise<void> {
  const { top, bottom } = PHONES[width].insets;
  await page.addStyleTag({
    content: `
      html::before, html::after { position: fixed; z-index: 99999; color: CanvasText }
      html::before { content: "9:41"; left: 12%; font: 600 ${bottom ? 16 : 12}px/${top}px Inter, system-ui }
      html::after { content: ""; inset: auto 33% 8px; height: ${bottom ? 5 : 0}px; border-radius: 3px; background: currentColor }
      .__expo_fast_refresh { display: none }`,
  });
}

/** Saves a screenshot of `state`, also if it could not be prepared, and lists what went wrong. */
export async function captureState(
  browser: Browser,
  serverUrl: string,
  state: ScreenState,
  variant: Variant,
  outputDirectory: string,
): Promise<{ screenshot: Screenshot; problems: string[] }> {
  const { page, consoleProblems } = await openPreview(browser, serverUrl, { ...state, ...variant });
  try {
    const problems: string[] = [];
    await state.prepare?.(page).catch((error: Error) => problems.push(`prepare: ${error.message}`));
    await page.waitForTimeout(SETTLE_DELAY_MS);
    problems.push(...(await findAccessibilityViolations(page)));

    const file = path.join(outputDirectory, `${state.name}.${variant.width}.${variant.theme}.png`);
    await drawSystemBars(page, variant.width);
    await page.screenshot({ path: file, animations: "disabled" });

    problems.push(...consoleProblems.map((text) => `console: ${text.slice(0, 400)}`));
    return { screenshot: { name: state.name, file, ...variant }, problems };
  } finally {
    await page.close();
  }
}
