import { act, screen } from "@testing-library/react-native";

import { IRS_RATE_TABLE } from "../../../contract/irsRates";
import { VAN_ID } from "../../../dev/scenarios/sampleProfile";
import { createDayFixture } from "../../../dev/testing/createDayFixture";
import { createTestFakes } from "../../../dev/testing/createTestFakes";
import { MAIN_ST, pressButton, typeText } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";
import { createLocationFromText } from "../../domain/location";

const EMPTY_TITLE = "Nothing left to check";

async function renderReview(options = {}) {
  const app = await renderApp({ scenario: "empty-subscriber", initialUrl: "/review", ...options });
  async function addDay(key, note = "Showing") {
    const day = createDayFixture(app.services, key);
    await act(async () => {
      await day.addStops("A", "B");
      await app.services.legs.edit(day.getLeg(0), { note });
    });
    return day;
  }
  return { ...app, addDay };
}

test("one action sets the purpose of the report's legs to one place, and of no others", async () => {
  const { addDay } = await renderReview({ initialUrl: "/reports" });
  const days = [
    await addDay({ date: "2026-12-01" }, ""),
    await addDay({ date: "2026-12-02", vehicleId: VAN_ID }, ""),
    await addDay({ date: "2026-12-03" }, "Closing"),
    await addDay({ date: "2026-11-30" }, ""),
  ];
  await pressButton(/^2 legs need a purpose/);
  await pressButton("One purpose for 2 legs");
  await typeText("Purpose", " Showing ");
  await pressButton("Save for 2 legs");

  await screen.findByText(EMPTY_TITLE);
  expect(days.map((day) => day.getLeg(0).note)).toEqual(["Showing", "Showing", "Closing", ""]);
});

test("retries a failed leg", async () => {
  const { addDay, api } = await renderReview();
  api.setFailure("/routes", 422);
  const day = await addDay();
  await screen.findByText("1 leg has no miles yet");
  api.setFailure("/routes", null);
  await pressButton("Retry");

  await screen.findByText(EMPTY_TITLE);
  expect(day.getLeg(0).status).toBe("ready");
});

test("confirms an address that was matched without the user", async () => {
  const { services } = await renderReview();
  const day = createDayFixture(services);
  await act(async () => {
    await services.stops.add({ ...day.key, location: createLocationFromText(MAIN_ST, "pending") });
    await services.legResolver.resolvePendingLegs();
  });
  await pressButton("Confirm");

  await screen.findByText(EMPTY_TITLE);
  expect(day.getStop(0).addressStatus).toBe("confirmed");
});

test("confirms a day that sync combined", async () => {
  const { addDay, services } = await renderReview();
  const day = await addDay();
  await act(() =>
    services.ledger.updateMonth("2026-12", () => ({
      mergeFlags: [{ id: day.getDay().id, isRaised: true }],
    })),
  );
  await pressButton("Looks right");

  await screen.findByText(EMPTY_TITLE);
  expect(day.getDay().needsMergeReview).toBe(false);
});

test("gives custom-rate days the IRS rate and keeps the setting", async () => {
  const { addDay, services } = await renderReview();
  await act(() => services.rates.setCustomRate(500));
  const day = await addDay();
  await pressButton("Use the IRS rate");
  await pressButton("Update 1 day");

  await screen.findByText(EMPTY_TITLE);
  expect(day.getDay()).toMatchObject({ rateMills: 760, rateSource: "irs" });
  expect(services.ledger.store.getState().profile.customRateMills).toBe(500);
});

test("replaces an estimated rate once the IRS table has the year", async () => {
  const fakes = await createTestFakes();
  const year = IRS_RATE_TABLE.confirmedThroughYear + 1;
  fakes.clock.setTime(`${year}-02-02T09:00:00-06:00`);
  const { addDay, api } = await renderReview({ fakes });
  const day = await addDay({ date: `${year}-02-01` });
  api.setIrsRateTable({
    confirmedThroughYear: year,
    rates: [...IRS_RATE_TABLE.rates, { effectiveDate: `${year}-01-01`, rateMills: 800 }],
  });
  await pressButton("Check for the IRS rate");
  await pressButton("Use the IRS rate");
  await pressButton("Update 1 day");

  await screen.findByText(EMPTY_TITLE);
  expect(day.getDay()).toMatchObject({ rateMills: 800, rateSource: "irs" });
});
