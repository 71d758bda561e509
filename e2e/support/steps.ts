import type { Page } from "playwright-core";

const ANIMATION_DELAY_MS = 1000;

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).first().click();
}

export function fillAddress(page: Page, text: string): Promise<void> {
  return page.getByRole("textbox", { name: "Address" }).fill(text);
}

/** Waits for the sheet to open first, because focusing an off-screen field would scroll its container. */
export async function fillSheetField(page: Page, name: string, text: string): Promise<void> {
  const field = page.getByRole("textbox", { name });
  await field.waitFor();
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await field.fill(text);
}

/** Shows a notice at the top of Today, which opens scrolled to the latest stop. */
export async function scrollToNotice(page: Page, text: string): Promise<void> {
  await page.getByText(text).waitFor();
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.getByRole("heading", { name: "Today" }).scrollIntoViewIfNeeded();
}

/** Adds a stop from a day's screen, and resolves once Add Stop has closed. */
export async function addAddress(page: Page, text: string, buttonName = "Add"): Promise<void> {
  await pressButton(page, "Add stop");
  await fillAddress(page, text);
  await pressButton(page, buttonName);
  await page.getByRole("textbox", { name: "Address" }).waitFor({ state: "detached" });
}
