import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestFakes } from "../../../dev/testing/createTestFakes";
import {
  addAddress,
  expectTotals,
  MAIN_ST,
  PRAIRIE_RD,
  pressButton,
  typeText,
} from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";

async function fillSetupForm(customRateText) {
  await pressButton("Skip");
  await typeText("Vehicle name", "Civic");
  if (customRateText === undefined) return;
  fireEvent.press(screen.getByRole("radio", { name: /Custom rate/ }));
  await typeText("Rate per mile", customRateText);
}

test("acceptance check 1: a fresh install shows an empty Today with zero totals after onboarding", async () => {
  const { getPathname } = await renderApp();
  for (const title of ["Chain your stops", "Pick your route", "Reports for tax time"]) {
    await screen.findByText(title);
    await pressButton("Continue");
  }
  await typeText("Vehicle name", "Civic");
  await pressButton("Start logging");

  await screen.findByText("Add your first stop of the day.");
  await expectTotals("0.0", "0.0", "$0.00");
  expect(getPathname()).toBe("/");
});

test("prices 10,000 m at a custom rate of $0.70 as 6.2 mi and $4.34", async () => {
  await renderApp();
  await fillSetupForm(" $0.70 ");
  await pressButton("Start logging");
  await addAddress(MAIN_ST);
  await addAddress(PRAIRIE_RD);

  await expectTotals("6.2", "0.0", "$4.34");
});

test("keeps the typed name after going back a panel", async () => {
  await renderApp();
  await fillSetupForm();
  await pressButton("Back");
  await pressButton("Continue");

  expect(await screen.findByLabelText("Vehicle name")).toHaveDisplayValue("Civic");
});

test("requires a vehicle name", async () => {
  await renderApp();
  await pressButton("Skip");
  await pressButton("Start logging");

  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
});

test("refuses a rate of 70 and suggests 0.70", async () => {
  const { services } = await renderApp();
  await fillSetupForm("70");
  await pressButton("Start logging");

  await screen.findByText(/Did you mean 0\.70\?/);
  expect(services.ledger.store.getState().profile.vehicles).toEqual([]);
});

test("keeps the form after a failed write and completes on retry", async () => {
  const fakes = await createTestFakes();
  await renderApp({ fakes });
  await fillSetupForm();
  fakes.storage.beforeWrite = () => {
    throw new Error("disk full");
  };
  await pressButton("Start logging");
  await screen.findByText(/Couldn’t save that/);
  expect(screen.getByLabelText("Vehicle name")).toHaveDisplayValue("Civic");

  fakes.storage.beforeWrite = () => {};
  await pressButton("Retry");
  await screen.findByText("Add your first stop of the day.");
});

test("redirects a deep link to onboarding while the log has no vehicle", async () => {
  const { getPathname } = await renderApp({ initialUrl: "/add-stop" });

  await waitFor(() => expect(getPathname()).toBe("/onboarding"));
});
