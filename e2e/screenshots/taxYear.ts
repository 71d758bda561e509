import type { Page } from "playwright-core";

import type { ScreenState } from "../support/screenState";
import { fillSheetField, scrollToNotice } from "../support/steps";

const TAX_YEAR = { scenario: "subscriber", path: "/tax-year" } as const;
const JANUARY = "2027-01-12T16:30:00-06:00";

async function enterReadings(page: Page, start: string, end: string): Promise<void> {
  await page.getByRole("button", { name: /^Start of 2026/ }).click();
  await fillSheetField(page, "Start of 2026", start);
  await fillSheetField(page, "End of 2026", end);
  await page.getByRole("button", { name: "Save" }).click();
}

export const states: ScreenState[] = [
  { ...TAX_YEAR, name: "tax-year" },
  { ...TAX_YEAR, name: "tax-year-empty", scenario: "empty" },
  { ...TAX_YEAR, name: "tax-year-estimate", now: JANUARY },
  {
    ...TAX_YEAR,
    name: "tax-year-complete",
    async prepare(page) {
      await page.evaluate(() =>
        dev.services.vehicles.edit("vehicle-car", { placedInServiceDate: "2023-03-14" }),
      );
      await enterReadings(page, "41,050", "46,310");
      await page.getByText("Total miles").waitFor();
      await page.getByRole("heading", { name: "Tax summary" }).scrollIntoViewIfNeeded();
    },
  },
  {
    ...TAX_YEAR,
    name: "tax-year-odometer-low",
    async prepare(page) {
      await enterReadings(page, "41,050", "42,000");
      await page.getByText("The odometer shows fewer miles").scrollIntoViewIfNeeded();
    },
  },
  {
    ...TAX_YEAR,
    name: "tax-year-odometer-invalid",
    async prepare(page) {
      await enterReadings(page, "41,050", "56k");
      await page.getByText("Enter the miles on your odometer").waitFor();
    },
  },
  {
    ...TAX_YEAR,
    name: "tax-year-service-date",
    prepare: (page) => page.getByRole("button", { name: /^Line 43/ }).click(),
  },
  {
    name: "tax-year-new-year-banner",
    scenario: "subscriber",
    now: JANUARY,
    prepare: (page) => scrollToNotice(page, "What does your odometer say?"),
  },
];
