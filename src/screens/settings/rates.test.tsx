import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { IRS_RATE_TABLE } from "../../../contract/irsRates";
import { createDayFixture } from "../../../dev/testing/createDayFixture";
import { expectTotals, pressButton, typeText } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";

/** The 2027 rate is invented for this test. */
const NEWER_TABLE = {
  confirmedThroughYear: 2027,
  rates: [...IRS_RATE_TABLE.rates, { effectiveDate: "2027-01-01", rateMills: 800 }],
};

const renderSettings = () => renderApp({ scenario: "empty", initialUrl: "/settings" });

/** Logs a 10.0 mi business leg and a 4.0 mi personal leg. */
async function logDay(services, date) {
  const day = createDayFixture(services, { date });
  await day.addStops("A", "B", "C");
  await day.setMiles(0, 10);
  await services.legs.edit(day.getLeg(1), { tag: "personal", route: { manualTenths: 40 } });
  return day;
}

async function saveCustomRate(text) {
  await pressButton(/^Mileage rate/);
  fireEvent.press(await screen.findByRole("radio", { name: /Custom rate/ }));
  await typeText("Rate per mile", text);
  await pressButton("Save");
}

test("acceptance check 5: a custom rate of 0.50 applied to past days changes the day to $5.00", async () => {
  const { services, getPathname } = await renderApp({ scenario: "empty" });
  await services.rates.setCustomRate(700);
  await logDay(services, "2026-12-15");
  await expectTotals("10.0", "4.0", "$7.00");
  router.push("/settings");

  await saveCustomRate("0.50");
  expect(await screen.findByRole("checkbox")).toHaveTextContent(/2026.*1 day.*−\$2\.00/);
  await pressButton("Update 1 day");
  await waitFor(() => expect(getPathname()).toBe("/settings"));
  await pressButton("Back");

  await expectTotals("10.0", "4.0", "$5.00");
});

describe("Apply to past days", () => {
  async function offerCustomRate() {
    const { services } = await renderSettings();
    const days = [await logDay(services, "2025-12-31"), await logDay(services, "2026-12-14")];
    await services.rates.setCustomRate(500);
    await screen.findByText("Custom rate");
    await pressButton(/^Apply to past days/);
    return { getDeductions: () => days.map((day) => day.getDay().deductionCents) };
  }

  test("leaves an earlier year unchanged by default", async () => {
    const { getDeductions } = await offerCustomRate();

    await pressButton("Update 1 day");

    await screen.findByText("Updated 1 day");
    expect(getDeductions()).toEqual([700, 500]);
  });

  test("changes an earlier year once it is selected", async () => {
    const { getDeductions } = await offerCustomRate();

    fireEvent.press(await screen.findByRole("checkbox", { name: /2025/, checked: false }));
    await screen.findByText("−$4.60");
    await pressButton("Update 2 days");

    await screen.findByText("Updated 2 days");
    expect(getDeductions()).toEqual([500, 500]);
  });
});

test.each([
  ["0,655", "$0.655"],
  ["$0.70", "$0.70"],
  [".7", "$0.70"],
  [" 0.70 ", "$0.70"],
  ["0.725", "$0.725"],
])("shows the typed rate %j as %s", async (text, expected) => {
  await renderSettings();

  await saveCustomRate(text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("refuses the typed rate 70 and suggests 0.70", async () => {
  const { services } = await renderSettings();

  await saveCustomRate("70");

  await screen.findByText(/Did you mean 0\.70\?/);
  expect(services.ledger.store.getState().profile.customRateMills).toBeNull();
});

describe("the IRS rate table", () => {
  async function logEstimatedDay() {
    const app = await renderSettings();
    app.fakes.clock.setTime("2027-01-06T09:00:00-06:00");
    app.fakes.appLifecycle.emitForeground();
    const day = await logDay(app.services, "2027-01-05");
    app.api.setIrsRateTable(NEWER_TABLE);
    return { ...app, day };
  }

  test("offers a fetched rate to the estimated days, even when a custom rate is selected", async () => {
    const { services, day } = await logEstimatedDay();
    await services.rates.setCustomRate(500);
    await pressButton(/^IRS rate table/);

    await pressButton("Check for new rates");
    await pressButton("Update 1 day");

    await screen.findByText("Updated 1 day");
    expect(day.getDay()).toMatchObject({ deductionCents: 800, rateSource: "irs" });
  });

  test("announces a rate that a launch fetched", async () => {
    const { fakes } = await logEstimatedDay();
    await renderApp({ fakes });

    await pressButton("Review the change");

    expect(await screen.findByRole("checkbox")).toHaveTextContent(/2027.*\+\$0\.40/);
  });

  test("says when it cannot be refreshed", async () => {
    const { fakes } = await renderApp({ scenario: "empty", initialUrl: "/settings/irs-rates" });
    fakes.network.setConnected(false);

    await pressButton("Check for new rates");

    expect(await screen.findByText(/Couldn’t check for new rates/)).toBeOnTheScreen();
  });
});
