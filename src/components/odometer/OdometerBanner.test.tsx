import { act, screen, waitFor } from "@testing-library/react-native";

import { createTaxYearFixture } from "../../../dev/testing/createTaxYearFixture";
import { createTestFakes } from "../../../dev/testing/createTestFakes";
import { pressButton, typeText } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";

const TITLE = "What does your odometer say?";

async function renderNewYear() {
  const fakes = await createTestFakes();
  fakes.clock.setTime("2027-01-02T09:00:00-06:00");
  const app = await renderApp({ fakes, scenario: "empty" });
  await act(() => createTaxYearFixture(app.services).addDay("2026-12-30", [10]));
  await screen.findByText(TITLE);
  return app;
}

const waitUntilHidden = () => waitFor(() => expect(screen.queryByText(TITLE) === null).toBe(true));

test("the New Year reading ends one year and starts the next", async () => {
  const { services } = await renderNewYear();
  await pressButton("Enter the reading");
  await typeText("Subaru Outback", "56,890");
  await pressButton("Save");
  await waitUntilHidden();

  expect(services.ledger.store.getState().profile.records.odometerReadings).toMatchObject([
    { year: 2026, boundary: "end", readingTenths: 568900 },
    { year: 2027, boundary: "start", readingTenths: 568900 },
  ]);
});

test("a dismissal survives a relaunch", async () => {
  const { fakes } = await renderNewYear();
  await pressButton("Dismiss");
  await waitUntilHidden();

  const { services } = await renderApp({ fakes });
  await screen.findByRole("button", { name: "Add stop" });
  await act(() => services.odometer.isPromptDismissed(2026));
  expect(screen.queryByText(TITLE)).toBeNull();
});
