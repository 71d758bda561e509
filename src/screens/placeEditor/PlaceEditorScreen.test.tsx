import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { createDayFixture, createTestLocation } from "../../../dev/testing/createDayFixture";
import { MAIN_ST, pressButton, typeText } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";
import { createLocationFromPlace } from "../../domain/location";
import { getHomeOfficeAnswer } from "../../domain/profile";

async function renderPlaces() {
  const app = await renderApp({ scenario: "empty", initialUrl: "/places" });
  return {
    ...app,
    getProfile: () => app.services.ledger.store.getState().profile,
    waitUntilClosed: () => waitFor(() => expect(app.getPathname()).toBe("/places")),
  };
}

async function openNewPlace() {
  const app = await renderPlaces();
  await pressButton("Add a place");
  await typeText("Address", MAIN_ST);
  await pressButton(/^100 Main St/);
  await screen.findByDisplayValue("100 Main St");
  return app;
}

/** Logs a 10.0 mi leg from the place "House" on each of `dates`, and opens that place. */
async function openVisitedPlace(dates = ["2026-12-14"]) {
  const app = await renderPlaces();
  const { places, stops } = app.services;
  const place = await places.add({ ...createTestLocation("House"), name: "House" });
  const days = dates.map((date) => createDayFixture(app.services, { date }));
  for (const day of days) {
    await stops.add({ ...day.key, location: createLocationFromPlace(place) });
    await day.addStops("Client");
    await day.setMiles(0, 10);
  }
  await pressButton(/House/);
  await screen.findByDisplayValue("House");
  return { ...app, place, days };
}

async function markAsHome() {
  fireEvent.press(screen.getByRole("switch", { name: "This is home" }));
  await screen.findByText("Is home your main place of business?");
}

async function answerHomeOffice(year, answer) {
  const group = within(await screen.findByLabelText(`Main place of business in ${year}`));
  fireEvent.press(group.getByRole("radio", { name: answer }));
  await group.findByRole("radio", { name: answer, checked: true });
}

test("adds a place with a default purpose and tag", async () => {
  const { getProfile, waitUntilClosed } = await openNewPlace();

  await typeText("Name", "Gym");
  await typeText("Usual purpose", "Workout");
  fireEvent.press(screen.getByRole("radio", { name: "Personal" }));
  await pressButton("Save");

  await waitUntilClosed();
  expect(getProfile().places).toMatchObject([
    { name: "Gym", address: MAIN_ST, defaultNote: "Workout", defaultTag: "personal" },
  ]);
});

test("names each missing field", async () => {
  await renderPlaces();
  await pressButton("Add a place");

  await pressButton("Save");

  await screen.findByText("Enter a name.");
  expect(screen.getByText("Search for the address, then tap the match.")).toBeOnTheScreen();
});

test("asks before discarding typed text", async () => {
  const { getProfile, waitUntilClosed } = await openNewPlace();

  await pressButton("Close");
  await pressButton("Discard");

  await waitUntilClosed();
  expect(getProfile().places).toEqual([]);
});

test("adds one place when a failed save is retried", async () => {
  const { fakes, getProfile, waitUntilClosed } = await openNewPlace();
  await markAsHome();
  await answerHomeOffice(2026, "No");
  fakes.storage.beforeWrite = () => {
    if (getProfile().places.length > 0) throw new Error("disk full");
  };
  await pressButton("Save");
  await screen.findByText(/Couldn’t save that/);

  fakes.storage.beforeWrite = () => {};
  await pressButton("Retry");

  await waitUntilClosed();
  expect(getProfile().places).toMatchObject([{ isHome: true }]);
});

test("deletes a place and keeps its past stops", async () => {
  const { days, getProfile, waitUntilClosed } = await openVisitedPlace();

  await pressButton("Delete place");
  await pressButton("Delete");

  await waitUntilClosed();
  expect(getProfile().places).toEqual([]);
  expect(days[0].getLabels()).toEqual(["House", "Client"]);
});

test.each([
  ["Leave past days as they are", "House"],
  ["Update 1 day", "Cabin"],
])("after a rename, %j leaves the past stop named %j", async (buttonName, expectedLabel) => {
  const { days, waitUntilClosed } = await openVisitedPlace();
  await typeText("Name", "Cabin");
  await pressButton("Save");

  await pressButton(buttonName);

  await waitUntilClosed();
  expect(days[0].getStop(0).label).toBe(expectedLabel);
});

describe("Home", () => {
  test("requires an answer for the current year", async () => {
    await openNewPlace();
    await markAsHome();

    await pressButton("Save");

    expect(await screen.findByText("Choose Yes or No.")).toBeOnTheScreen();
  });

  test("offers to retag past legs as commuting, with the change in dollars", async () => {
    const { days, waitUntilClosed } = await openVisitedPlace();
    await markAsHome();
    await answerHomeOffice(2026, "No");
    await pressButton("Save");
    expect(await screen.findByRole("checkbox")).toHaveTextContent(/2026.*1 leg retagged.*−\$7\.60/);
    expect(days[0].getLeg(0).tag).toBe("business");

    await pressButton("Update 1 day");

    await waitUntilClosed();
    expect(days[0].getLeg(0).tag).toBe("personal");
  });

  test("keeps a later year's answer when an earlier one changes", async () => {
    const { services, getProfile, waitUntilClosed } = await openVisitedPlace(["2025-06-02"]);
    await services.places.setHomeOfficeAnswer(2025, false);
    await markAsHome();

    await answerHomeOffice(2025, "Yes");
    await pressButton("Save");

    await waitUntilClosed();
    expect([2025, 2026].map((year) => getHomeOfficeAnswer(getProfile(), year))).toEqual([
      true,
      false,
    ]);
  });
});
