import type { ScreenState } from "../support/screenState";

export const states: ScreenState[] = (
  [
    ["launch-unreadable", "unreadable", "Couldn’t open your log"],
    ["launch-newer-version", "newerVersion", "Update Mileage Ledger"],
  ] as const
).map(([name, status, title]) => ({
  name,
  scenario: "empty",
  async prepare(page) {
    await page.getByText("Add your first stop of the day.").waitFor();
    await page.evaluate((state) => dev.services.ledger.store.setState(state), { status });
    await page.getByText(title).waitFor();
  },
}));
