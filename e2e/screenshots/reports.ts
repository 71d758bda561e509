import type { ScreenState } from "../support/screenState";

const REPORTS = { scenario: "subscriber", path: "/reports" } as const;
const JANUARY = "2027-01-12T16:30:00-06:00";

export const states: ScreenState[] = [
  { ...REPORTS, name: "reports-month" },
  ...["Week", "Year", "Custom"].map((name): ScreenState => ({
    ...REPORTS,
    name: `reports-${name.toLowerCase()}`,
    prepare: (page) => page.getByRole("radio", { name }).click(),
  })),
  { ...REPORTS, name: "reports-empty", scenario: "empty" },
  {
    ...REPORTS,
    name: "reports-loading",
    async prepare(page) {
      await page.evaluate(() => {
        dev.adapters.storage.getItem = () => new Promise<never>(() => {});
      });
      await page.getByRole("radio", { name: "Year" }).click();
      await page.getByRole("progressbar").waitFor();
    },
  },
  {
    ...REPORTS,
    name: "reports-ten-years",
    scenario: "ten-years",
    async prepare(page) {
      await page.getByRole("radio", { name: "Custom" }).click();
      await page.getByLabel("From", { exact: true }).fill("2018-01-01");
      await page.getByText("Rounding each day").waitFor();
      await page
        .getByText(/^\$\d\d,/)
        .first()
        .waitFor();
    },
  },
  { ...REPORTS, name: "reports-january", now: JANUARY },
  {
    ...REPORTS,
    name: "reports-export-warning",
    now: JANUARY,
    async prepare(page) {
      await page.getByRole("button", { name: "Share CSV" }).click();
      await page.getByText("Before you share").waitFor();
    },
  },
  {
    ...REPORTS,
    name: "reports-incomplete",
    async prepare(page) {
      await page.evaluate(() => dev.adapters.storage.setItem("ledger/month/2026-03", "{"));
      await page.getByRole("radio", { name: "Year" }).click();
      await page.getByText("This report is incomplete").waitFor();
    },
  },
];
