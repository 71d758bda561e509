import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { FAIRHAVEN_MATCHES, FAIRHAVEN_ROUTES } from "../../../dev/fairhaven/fixedAnswers";
import { CAR_ID, VAN_ID } from "../../../dev/scenarios/sampleProfile";
import { pressButton, typeText } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";
import { findLeg } from "../../domain/day";
import { createLocationFromMatch, createLocationFromText } from "../../domain/location";
import { deriveLegId } from "../../domain/records/ids";
import { GEOMETRY_KEY_PREFIX } from "../../storage/documents";

const TODAY = "2026-12-15";
const [START, END] = FAIRHAVEN_MATCHES.map(createLocationFromMatch);
const MILES_RANGE_MESSAGE = "Enter a distance between 0.1 and 999 miles.";

/** Adds two stops and returns a function that reads the stored leg between them. */
async function addLeg(
  { services },
  { date = TODAY, vehicleId = CAR_ID, from = START, to = END } = {},
) {
  await services.stops.add({ id: `from-${date}`, date, vehicleId, location: from });
  await services.stops.add({ id: `to-${date}`, date, vehicleId, location: to });
  const legId = deriveLegId(`from-${date}`, `to-${date}`);
  return () => findLeg(services.ledger.store.getState().months["2026-12"].days, legId);
}

async function openLeg(leg, params = {}) {
  act(() =>
    router.push({ pathname: "/leg", params: { date: leg.to.date, legId: leg.id, ...params } }),
  );
  await screen.findByRole("heading", { name: `${leg.from.label} to ${leg.to.label}` });
}

async function openReadyLeg(params) {
  const app = await renderApp({ scenario: "empty" });
  const getLeg = await addLeg(app);
  await waitFor(() => expect(getLeg().status).toBe("ready"));
  await openLeg(getLeg(), params);
  return { ...app, getLeg };
}

function postFromMap(message) {
  fireEvent(screen.getByTestId("web-view"), "message", JSON.stringify(message));
}

function getLastMapMessage() {
  return JSON.parse(screen.getByTestId("web-view").props.receivedMessages.at(-1));
}

describe("route alternatives", () => {
  test("acceptance check 3: tapping the second of three alternatives updates the miles and shows chosen", async () => {
    const { getLeg, getPathname } = await openReadyLeg();
    const alternatives = screen.getAllByRole("radio", { name: /via/ });
    expect(alternatives).toHaveLength(3);
    expect(alternatives[0]).toBeChecked();
    expect(screen.getByText("6.2 mi · Proposed")).toBeOnTheScreen();

    fireEvent.press(alternatives[1]);

    expect(await screen.findByText("7.5 mi · Chosen")).toBeOnTheScreen();
    expect(screen.getByText("$5.70 deduction")).toBeOnTheScreen();
    expect(getLeg()).toMatchObject({ distanceTenths: 75, routeSource: "chosen", routeIndex: 1 });
    await pressButton("Save");
    await waitFor(() => expect(getPathname()).toBe("/"));
  });

  test("sends the routes to the map and selects the one tapped there", async () => {
    const { getLeg } = await openReadyLeg();
    postFromMap({ type: "ready" });

    postFromMap({ type: "select", routeIndex: 2 });

    await waitFor(() => expect(getLastMapMessage().scene.selectedIndex).toBe(2));
    expect(getLastMapMessage().scene.routes.map((route) => route.polyline)).toEqual(
      FAIRHAVEN_ROUTES.map((route) => route.polyline),
    );
    expect(getLeg().distanceTenths).toBe(99);
  });

  test("answers the map's read with only the requested bytes", async () => {
    const { fakes } = await openReadyLeg();
    fakes.mapTiles.archive = new Uint8Array(Buffer.from("0123456789"));

    postFromMap({ type: "read", requestId: 7, offset: 2, length: 3 });

    await waitFor(() =>
      expect(getLastMapMessage()).toEqual({ type: "bytes", requestId: 7, base64: btoa("234") }),
    );
  });

  test("keeps the miles and the choice when the geometry is missing", async () => {
    const { fakes, getLeg } = await openReadyLeg();
    const leg = getLeg();
    fakes.storage.items.delete(`${GEOMETRY_KEY_PREFIX}2026-12`);
    await renderApp({ fakes });
    await openLeg(leg);

    expect(await screen.findByText(/Your miles are not affected/)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole("radio", { name: /9\.9 mi/ }));
    expect(await screen.findByText("9.9 mi · Chosen")).toBeOnTheScreen();
  });
});

describe("typed miles", () => {
  test.each(["12,5", "12.5 mi"])("stores %j as 12.5 manual miles", async (text) => {
    const { getLeg, getPathname } = await openReadyLeg();
    await pressButton("Enter miles myself");
    await typeText("Miles driven", text);

    await pressButton("Save");

    await waitFor(() => expect(getPathname()).toBe("/"));
    expect(getLeg()).toMatchObject({ distanceTenths: 125, routeSource: "manual" });
  });

  test.each(["0", "1000", "1,200"])("refuses %j and names the range", async (text) => {
    const { getLeg } = await openReadyLeg({ manual: "1" });
    await typeText("Miles driven", text);

    await pressButton("Save");

    expect(await screen.findByText(MILES_RANGE_MESSAGE)).toBeOnTheScreen();
    expect(getLeg()).toMatchObject({ distanceTenths: 62, routeSource: "proposed" });
  });

  test("restores manual miles with Undo after a route replaced them", async () => {
    const { getLeg, services } = await openReadyLeg();
    await services.legs.edit(getLeg(), { route: { manualTenths: 400 } });
    await screen.findByText("40.0 mi · Manual");
    postFromMap({ type: "select", routeIndex: 1 });

    await pressButton("Undo");

    await waitFor(() => expect(getLeg().distanceTenths).toBe(400));
    expect(await screen.findByDisplayValue("40.0")).toBeOnTheScreen();
  });

  test("focuses the field with manual=1", async () => {
    await openReadyLeg({ manual: "1" });

    expect(screen.getByLabelText("Miles driven")).toHaveProp("autoFocus", true);
  });

  test("saves the route that was tapped after miles were typed", async () => {
    const { getLeg, getPathname } = await openReadyLeg({ manual: "1" });
    await typeText("Miles driven", "40");
    fireEvent.press(screen.getByRole("radio", { name: /7\.5 mi/ }));
    await screen.findByText("7.5 mi · Chosen");

    await pressButton("Save");

    await waitFor(() => expect(getPathname()).toBe("/"));
    expect(getLeg().distanceTenths).toBe(75);
  });
});

describe("details", () => {
  test("saves the purpose and the tolls", async () => {
    const { getLeg } = await openReadyLeg();
    await typeText("Purpose", " Showing ");
    await typeText("Parking and tolls", "$4,50");

    await pressButton("Save");

    await waitFor(() => expect(getLeg()).toMatchObject({ note: "Showing", tollsCents: 450 }));
  });

  test("refuses a purpose of 121 characters without truncating it", async () => {
    await openReadyLeg();
    await typeText("Purpose", "x".repeat(121));

    await pressButton("Save");

    expect(await screen.findByText("Keep the purpose to 120 characters.")).toBeOnTheScreen();
    expect(screen.getByText("121/120")).toBeOnTheScreen();
  });

  test("stores a recent purpose with one tap", async () => {
    const app = await renderApp({ scenario: "empty" });
    const getEarlierLeg = await addLeg(app, { date: "2026-12-14" });
    await app.services.legs.edit(getEarlierLeg(), { note: "Closing" });
    const getLeg = await addLeg(app);
    await openLeg(getLeg());

    await pressButton("Closing");

    await waitFor(() => expect(getLeg().note).toBe("Closing"));
  });

  test("removes the deduction and the tolls field from a personal leg", async () => {
    const { getLeg } = await openReadyLeg();

    fireEvent.press(screen.getByRole("radio", { name: "Personal" }));

    expect(await screen.findByText("No deduction")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Parking and tolls")).toBeNull();
    expect(getLeg().tag).toBe("personal");
  });

  test("explains why a leg from Home is personal", async () => {
    const { services } = await renderApp({ scenario: "free" });

    await openLeg(services.ledger.store.getState().months["2026-12"].days.at(-1).legs[0]);

    expect(screen.getByText(/Marked as commuting/)).toBeOnTheScreen();
  });
});

describe("unsaved input", () => {
  test("keeps the text when the user continues editing", async () => {
    await openReadyLeg();
    await typeText("Purpose", "Showing");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(await screen.findByDisplayValue("Showing")).toBeOnTheScreen();
  });

  test("leaves without saving after Discard", async () => {
    const { getLeg, getPathname } = await openReadyLeg();
    await typeText("Purpose", "Showing");

    await pressButton("Back");
    await pressButton("Discard");

    await waitFor(() => expect(getPathname()).toBe("/"));
    expect(getLeg().note).toBe("");
  });

  test("keeps the screen and the text when the write fails", async () => {
    const { fakes } = await openReadyLeg();
    await typeText("Purpose", "Showing");
    fakes.storage.beforeWrite = () => {
      throw new Error("disk full");
    };

    await pressButton("Save");

    expect(await screen.findByText(/Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Showing")).toBeOnTheScreen();
  });
});

describe("legs without a route", () => {
  test("offers last time's miles while offline", async () => {
    const app = await renderApp({ scenario: "empty" });
    const getEarlierLeg = await addLeg(app, { date: "2026-12-14" });
    await waitFor(() => expect(getEarlierLeg().status).toBe("ready"));
    app.fakes.network.setConnected(false);
    const getLeg = await addLeg(app);
    await openLeg(getLeg());

    await pressButton(/Use last time’s 6\.2 mi/);

    await waitFor(() => expect(getLeg()).toMatchObject({ status: "ready", distanceTenths: 62 }));
  });

  test("shows the alternatives after a failed leg is retried", async () => {
    const app = await renderApp({ scenario: "empty" });
    app.api.setFailure("/routes", 422);
    const getLeg = await addLeg(app);
    await waitFor(() => expect(getLeg().status).toBe("failed"));
    await openLeg(getLeg());
    app.api.setFailure("/routes", null);

    await pressButton("Retry");

    expect(await screen.findAllByRole("radio", { name: /via/ })).toHaveLength(3);
  });

  test("keeps typed miles when the routes arrive", async () => {
    const app = await renderApp({ scenario: "empty" });
    app.api.holdResponses("/routes");
    const getLeg = await addLeg(app);
    await openLeg(getLeg(), { manual: "1" });
    await typeText("Miles driven", "8");

    app.api.releaseResponses("/routes");

    await screen.findAllByRole("radio", { name: /via/ });
    expect(screen.getByText("8.0 mi · Manual")).toBeOnTheScreen();
  });

  test("lists the routes of a leg whose miles were typed offline, and keeps the miles", async () => {
    const app = await renderApp({ scenario: "empty" });
    app.fakes.network.setConnected(false);
    const getLeg = await addLeg(app);
    await app.services.legs.edit(getLeg(), { route: { manualTenths: 80 } });
    app.fakes.network.setConnected(true);

    await openLeg(getLeg());

    expect(await screen.findAllByRole("radio", { name: /via/ })).toHaveLength(3);
    expect(screen.getByText("8.0 mi · Manual")).toBeOnTheScreen();
  });

  test("names the unknown address and has no map when neither stop has coordinates", async () => {
    const app = await renderApp({ scenario: "empty" });
    const [from, to] = ["Job site", "Quarry"].map((text) =>
      createLocationFromText(text, "notFound"),
    );
    const getLeg = await addLeg(app, { from, to });

    await openLeg(getLeg());

    expect(screen.getByText(/“Job site” wasn’t found/)).toBeOnTheScreen();
    expect(screen.queryByTestId("web-view")).toBeNull();
  });
});

test("disables every control for a read-only vehicle", async () => {
  const { services } = await renderApp({ scenario: "lapsed" });
  const { days } = services.ledger.store.getState().months["2026-12"];

  await openLeg(days.find((day) => day.vehicleId === VAN_ID).legs[1]);

  expect(screen.getByText("This vehicle is read-only")).toBeOnTheScreen();
  screen.getAllByRole("radio").forEach((radio) => expect(radio).toBeDisabled());
  expect(screen.getByLabelText("Purpose")).toBeDisabled();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test.each(["/leg", `/leg?date=${TODAY}&legId=deleted`])(
  "explains that %s has no leg",
  async (initialUrl) => {
    await renderApp({ scenario: "empty", initialUrl });

    expect(await screen.findByText("Couldn’t find this leg")).toBeOnTheScreen();
  },
);
