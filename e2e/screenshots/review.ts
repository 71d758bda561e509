import type { ScreenState } from "../support/screenState";

const REVIEW = { scenario: "subscriber", path: "/review" } as const;

export const states: ScreenState[] = [
  { ...REVIEW, name: "review" },
  { ...REVIEW, name: "review-empty", scenario: "empty" },
  {
    ...REVIEW,
    name: "review-purpose",
    prepare: (page) =>
      page
        .getByRole("button", { name: /^One purpose/ })
        .first()
        .click(),
  },
  {
    ...REVIEW,
    name: "review-every-kind",
    scenario: "free",
    async prepare(page) {
      await page.evaluate(() =>
        dev.services.ledger.updateMonth("2026-12", ({ days, records }) => ({
          mergeFlags: days.slice(0, 1).map(({ id }) => ({ id, isRaised: true })),
          legRoutes: records.legRoutes.slice(1, 2).map((route) => ({
            ...route,
            status: "failed" as const,
          })),
          stops: records.stops.slice(2, 3).map((stop) => ({
            ...stop,
            addressStatus: "unconfirmed" as const,
            pastedText: stop.address.toLowerCase(),
          })),
        })),
      );
      await page.getByText("1 address needs a check").waitFor();
    },
  },
  {
    ...REVIEW,
    name: "review-estimated-rate",
    now: "2027-01-12T16:30:00-06:00",
  },
];
