import type { Page } from "playwright-core";

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).first().click();
}

export function fillAddress(page: Page, text: string): Promise<void> {
  return page.getByRole("textbox", { name: "Address" }).fill(text);
}

/** Adds a stop from a day's screen, and resolves once Add Stop has closed. */
export async function addAddress(page: Page, text: string, buttonName = "Add"): Promise<void> {
  await pressButton(page, "Add stop");
  await fillAddress(page, text);
  await pressButton(page, buttonName);
  await page.getByRole("textbox", { name: "Address" }).waitFor({ state: "detached" });
}
