import { screen, waitFor } from "@testing-library/react-native";

import { loadScenario } from "../../../dev/scenarios/loadScenario";
import { createTestFakes } from "../../../dev/testing/createTestFakes";
import { pressButton } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";
import * as format from "../../domain/format";
import { getMonthDocument, PROFILE_DOCUMENT } from "../../storage/documents";

afterEach(() => jest.restoreAllMocks());

async function createFakesWithLog() {
  const fakes = await createTestFakes();
  await loadScenario("empty", fakes);
  return fakes;
}

test("offers a retry instead of onboarding when storage is unreadable", async () => {
  const fakes = await createFakesWithLog();
  fakes.storage.beforeRead = () => {
    throw new Error("device locked");
  };
  await renderApp({ fakes });
  await screen.findByText("Couldn’t open your log");
  expect(screen.queryByText("Chain your stops")).toBeNull();

  fakes.storage.beforeRead = () => {};
  await pressButton("Try again");
  await screen.findByText("Add your first stop of the day.");
});

test("reports a damaged month instead of showing an empty day", async () => {
  const fakes = await createFakesWithLog();
  fakes.storage.items.set(getMonthDocument("2026-12").key, "{truncated");
  await renderApp({ fakes });

  await screen.findByText("Couldn’t open December 2026");
  expect(screen.queryByLabelText("Deduction $0.00")).toBeNull();
});

test("recovers from a render error without changing stored data", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const formatDollars = jest.spyOn(format, "formatDollars").mockImplementation(() => {
    throw new Error("render failure");
  });
  const { fakes } = await renderApp({ scenario: "empty" });
  await screen.findByText("Something went wrong");
  const profileDocument = fakes.storage.items.get(PROFILE_DOCUMENT.key);

  formatDollars.mockRestore();
  await pressButton("Try again");
  await screen.findByText("Add your first stop of the day.");
  expect(fakes.storage.items.get(PROFILE_DOCUMENT.key)).toBe(profileDocument);
});

test("pushes a drawer entry over Today", async () => {
  const { getPathname } = await renderApp({ scenario: "empty" });
  await pressButton("Menu");
  await pressButton("Places");
  await waitFor(() => expect(getPathname()).toBe("/places"));

  await pressButton("Back");
  await waitFor(() => expect(getPathname()).toBe("/"));
});

test.each([
  "/unknown",
  "/day?date=2026-02-30",
  "/day?date=2017-12-31",
  "/add-stop?vehicleId=unknown",
])("shows the not-found screen for %s", async (initialUrl) => {
  await renderApp({ scenario: "empty", initialUrl });

  await pressButton("Go to Today");
  expect(await screen.findByText("Add your first stop of the day.")).toBeOnTheScreen();
});
