import type { Page } from "playwright-core";

import type { FakeBillingState, FakePurchaseOutcome } from "../../dev/fakes/FakeBilling";
import { subscriptionAds } from "../../src/platform/ads";
import type { ScreenState } from "../support/screenState";

const subscription = { scenario: "empty", path: "/subscription" } as const;

async function setBillingState(page: Page, state: FakeBillingState, expectedText: string) {
  await page.evaluate((nextState) => dev.adapters.billing.setState(nextState), state);
  await page.getByText(expectedText).waitFor();
}

async function startTrial(page: Page, outcome: FakePurchaseOutcome, expectedText: string) {
  await page.evaluate(
    (nextOutcome) => dev.adapters.billing.setPurchaseOutcome(nextOutcome),
    outcome,
  );
  await page.getByRole("button", { name: "Start 14-day free trial" }).click();
  await page.getByText(expectedText).waitFor();
}

export const states: ScreenState[] = [
  { name: "subscription", ...subscription },
  {
    name: "subscription-locked-action",
    scenario: "empty",
    path: "/vehicles",
    async prepare(page) {
      await page.getByRole("button", { name: "Add a vehicle" }).click();
      await page.getByText("Log every vehicle").waitFor();
    },
  },
  {
    name: "subscription-pending",
    ...subscription,
    prepare: (page) => startTrial(page, "pending", "Waiting for approval"),
  },
  {
    name: "subscription-cancelled",
    ...subscription,
    prepare: (page) => startTrial(page, "cancelled", "Purchase canceled"),
  },
  {
    name: "subscription-unreachable",
    scenario: "empty",
    path: "/settings",
    async prepare(page) {
      await setBillingState(page, "unreachable", "Your plan");
      await page.getByText("Your plan").click();
      await page.getByText("Couldn’t reach the App Store").waitFor();
    },
  },
  {
    name: "subscription-trial",
    ...subscription,
    prepare: (page) => setBillingState(page, "trial", "Your free trial is on"),
  },
  { name: "subscription-active", scenario: "empty-subscriber", path: "/subscription" },
  {
    name: "subscription-grace",
    ...subscription,
    prepare: (page) => setBillingState(page, "grace", "didn’t go through"),
  },
  { name: "subscription-lapsed", scenario: "lapsed", path: "/subscription" },
  {
    name: "subscription-ad",
    scenario: "empty-subscriber",
    async prepare(page) {
      await page.evaluate(
        (ad) => dev.adapters.ads.setSource({ getAd: () => ad }),
        subscriptionAds.getAd("today"),
      );
      await setBillingState(page, "free", "Never forget a stop");
      await page.getByText("Never forget a stop").scrollIntoViewIfNeeded();
    },
  },
];
