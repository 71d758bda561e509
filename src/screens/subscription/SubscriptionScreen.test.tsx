import { screen, waitFor } from "@testing-library/react-native";

import { createTestFakes } from "../../../dev/testing/createTestFakes";
import { pressButton } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";
import { subscriptionAds } from "../../platform/ads";

const START_TRIAL = "Start 14-day free trial";

const renderSubscription = (scenario = "empty") =>
  renderApp({ scenario, initialUrl: "/subscription" });

/** Opens Subscription through a locked action. */
async function requestVehicle() {
  const app = await renderApp({ scenario: "empty", initialUrl: "/vehicles" });
  await pressButton("Add a vehicle");
  await screen.findByText("Log every vehicle");
  return app;
}

test("shows the price and the trial's terms, and starts the trial", async () => {
  await renderSubscription();
  await screen.findByText("$39.99 a year");
  expect(screen.getByText(/charged \$39\.99 when the 14-day trial ends/)).toBeOnTheScreen();

  await pressButton(START_TRIAL);

  expect(await screen.findByText(/subscription starts on Dec 29, 2026/)).toBeOnTheScreen();
});

test.each([
  ["cancelled", /You weren’t charged/],
  ["refused", /declined the purchase/],
  ["unreachable", /Couldn’t reach the App Store/],
])("stays on the free tier when the purchase is %s", async (outcome, expectedMessage) => {
  const { fakes, services } = await renderSubscription();
  fakes.billing.setPurchaseOutcome(outcome);

  await pressButton(START_TRIAL);

  await screen.findByText(expectedMessage);
  expect(services.subscription.getAllowances().isSubscriber).toBe(false);
});

test("offers a retry while the store is unreachable", async () => {
  const { fakes } = await renderSubscription();
  fakes.billing.setState("unreachable");
  await renderApp({ fakes, initialUrl: "/subscription" });
  await screen.findByText("Couldn’t reach the App Store");

  fakes.billing.state = "free";
  await pressButton("Try again");

  expect(await screen.findByText("$39.99 a year")).toBeOnTheScreen();
});

test("offers no second trial after a lapse", async () => {
  const { fakes } = await renderSubscription();
  fakes.billing.setState("lapsed");

  await screen.findByRole("button", { name: "Subscribe" });
  expect(screen.queryByText(/days free/)).toBeNull();
});

test("opens the system's sheet to manage an active subscription", async () => {
  const { fakes } = await renderSubscription("empty-subscriber");

  await pressButton("Manage subscription");

  await waitFor(() => expect(fakes.billing.manageSheetCount).toBe(1));
});

describe("a locked action", () => {
  test("continues after a restore", async () => {
    const { fakes, getPathname } = await requestVehicle();
    fakes.billing.setRestorablePurchase(true);

    await pressButton("Restore purchases");

    await screen.findByLabelText("Plate note");
    expect(getPathname()).toBe("/vehicles");
  });

  test("continues when a pending purchase is approved", async () => {
    const { fakes } = await requestVehicle();
    fakes.billing.setPurchaseOutcome("pending");
    await pressButton(START_TRIAL);
    await screen.findByText("Waiting for approval");

    fakes.billing.setState("trial");

    expect(await screen.findByLabelText("Plate note")).toBeOnTheScreen();
  });

  test("waits for a purchase when the subscription expired while the app was open", async () => {
    const { fakes } = await renderApp({ scenario: "empty-subscriber", initialUrl: "/vehicles" });
    await screen.findByText(/Each vehicle has its own log/);
    fakes.clock.setTime("2028-01-01T09:00:00-06:00");

    await pressButton("Add a vehicle");

    await screen.findByText("$39.99 a year");
    expect(screen.queryByLabelText("Plate note")).toBeNull();
  });

  test("is discarded when Subscription is closed", async () => {
    const { fakes, getPathname } = await requestVehicle();
    await pressButton("Close");
    await waitFor(() => expect(getPathname()).toBe("/vehicles"));

    fakes.billing.setState("subscriber");

    await screen.findByText(/Each vehicle has its own log/);
    expect(screen.queryByLabelText("Plate note")).toBeNull();
  });
});

test("shows the ad on Today until the user subscribes", async () => {
  const fakes = await createTestFakes();
  fakes.ads.setSource(subscriptionAds);
  await renderApp({ scenario: "empty", fakes });
  await screen.findByText("Never forget a stop");

  fakes.billing.setState("subscriber");

  await waitFor(() => expect(screen.queryAllByText("Never forget a stop").length).toBe(0));
});
