import axe from "axe-core";
import type { Page } from "playwright-core";

/** Rules about HTML documents, which have no counterpart in an iPhone app. */
const DOCUMENT_RULES = [
  "landmark-one-main",
  "page-has-heading-one",
  "region",
  "scrollable-region-focusable",
];

const AXE_OPTIONS: axe.RunOptions = {
  rules: Object.fromEntries(DOCUMENT_RULES.map((id) => [id, { enabled: false }])),
  iframes: false,
  resultTypes: ["violations"],
};

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(axe.source);
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)}).then((results) => results.violations)`,
  );
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(
      ({ html }) =>
        `axe ${id}: ${help}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200)}`,
    ),
  );
}

/** Lists the numbers and dollar amounts that are wider than their element. */
export function findTruncatedFigures(page: Page): Promise<string[]> {
  return page
    .getByText(/^[+−]?\$?[\d,.]+( mi)?$/)
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => `truncated figure: ${element.textContent}`),
    );
}
