import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  addAddress,
  expectTotals,
  listReadyLegLabels,
  listStopLabels,
  listStopNames,
  MAIN_ST,
  PRAIRIE_RD,
  pressButton,
  pressChip,
  typeText,
  waitUntilAddStopCloses,
} from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";
import { createPlaceEdit } from "../../domain/edits/bulkEdits";

const listPlaceNames = ({ ledger }) =>
  ledger.store.getState().profile.places.map(({ name }) => name);
const renderAddStop = (scenario = "empty") => renderApp({ scenario, initialUrl: "/add-stop" });

async function addAsPlace(address, name) {
  await typeText("Address", address);
  fireEvent.press(await screen.findByRole("switch", { name: "Save as place" }));
  await typeText("Place name", name);
  await pressButton("Add");
}

test("acceptance check 2: two pasted addresses make one ready leg with miles", async () => {
  const { fakes, services } = await renderApp({ scenario: "empty" });
  for (const text of ["100 Main St\nFairhaven, KS 67999\nUnited States", PRAIRIE_RD]) {
    fakes.clipboard.text = text;
    await pressButton("Add stop");
    await pressButton("Paste");
    await screen.findByText("Is this the address?");
    await pressButton("Add");
    await waitUntilAddStopCloses();
  }

  await expectTotals("6.2", "0.0", "$4.71");
  expect(listReadyLegLabels()).toEqual([
    expect.stringContaining("100 Main St to 742 Prairie Rd, 6.2 mi, Proposed"),
  ]);
  const { days } = await services.ledger.getMonth("2026-12");
  expect(days[0].legs).toMatchObject([{ status: "ready", distanceTenths: 62 }]);
});

test("acceptance check 6: a stop added offline has a pending leg, which is ready after reconnecting and reopening", async () => {
  const { fakes } = await renderApp({ scenario: "empty" });
  await addAddress(MAIN_ST);
  fakes.network.setConnected(false);
  await addAddress(PRAIRIE_RD);
  await screen.findByText("Pending");
  await screen.findByText("Counts as 0 until you’re back online");
  await expectTotals("0.0", "0.0", "$0.00");

  await screen.unmountAsync();
  fakes.network.setConnected(true);
  await renderApp({ fakes });

  await expectTotals("6.2", "0.0", "$4.71");
  expect(screen.queryByText("Pending")).toBeNull();
});

test("flags an address that was matched after reconnecting until the user confirms it", async () => {
  const { fakes } = await renderApp({ scenario: "empty" });
  fakes.network.setConnected(false);
  await addAddress("742 prairie");
  fakes.network.setConnected(true);
  await pressButton(/Check address/);
  await pressButton("Confirm address");
  await pressButton("Close");

  await waitFor(() =>
    expect(listStopLabels()).toEqual(["742 Prairie Rd, Fairhaven, KS 67999, 9:00 AM"]),
  );
});

test("adds the text as a stop when the geocoder is unavailable", async () => {
  const { api } = await renderApp({ scenario: "empty" });
  api.setFailure("/geocode", 503);
  await addAddress(PRAIRIE_RD);

  expect(listStopNames()).toEqual(["742 Prairie Rd"]);
});

test("adds one stop for a double tap on Add", async () => {
  const { getPathname } = await renderAddStop();
  await typeText("Address", MAIN_ST);
  const button = await screen.findByRole("button", { name: "Add", disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilAddStopCloses();

  expect(listStopNames()).toEqual(["100 Main St"]);
  expect(getPathname()).toBe("/");
});

test("disables Add as soon as the text no longer belongs to the match", async () => {
  const { api } = await renderAddStop();
  await typeText("Address", MAIN_ST);
  await screen.findByText("Is this the address?");
  api.setFailure("/geocode", 404);
  await typeText("Address", PRAIRIE_RD);

  expect(screen.getByRole("button", { name: "Add" })).toBeDisabled();
  await screen.findByText("Address not found — edit and retry.");
});

test("adds an unknown address anyway, with a leg that asks for manual miles", async () => {
  const { getPathname } = await renderApp({ scenario: "empty" });
  await addAddress(MAIN_ST);
  await addAddress("9 Nowhere Ln", "Add anyway");
  await screen.findByText("Couldn’t get a route");
  await pressButton("Enter manually");

  await waitFor(() => expect(getPathname()).toBe("/leg"));
});

test("explains a PO box and a short link without a request", async () => {
  const { api } = await renderAddStop();
  await typeText("Address", "PO Box 9, Dayton, OH");
  await screen.findByText(/A PO box isn’t somewhere to drive to/);
  await typeText("Address", "https://maps.app.goo.gl/abc123");
  await screen.findByText(/copy the address instead/);

  expect(api.getRequestBodies("/geocode")).toEqual([]);
});

test("adds pasted coordinates without a request", async () => {
  const { api } = await renderApp({ scenario: "empty" });
  await addAddress("39.75, -84.19");

  expect(listStopLabels()).toEqual(["Dropped pin, 39.75000° N 84.19000° W, 9:00 AM"]);
  expect(api.getRequestBodies("/geocode")).toEqual([]);
});

test("suggests a saved place while typing and adds it with one tap", async () => {
  await renderAddStop("empty-subscriber");
  await typeText("Address", "sig");
  expect(screen.getAllByHintText("Adds this stop")).toHaveLength(1);
  await pressButton(/Sign shop/);
  await waitUntilAddStopCloses();

  expect(listStopNames()).toEqual(["Sign shop"]);
});

test("inserts a stop at 12:00 between stops at 09:00 and 15:00", async () => {
  const { fakes } = await renderApp({ scenario: "empty-subscriber" });
  await pressChip("Office");
  fakes.clock.advanceMinutes(6 * 60);
  await pressChip("Sign shop");
  await pressButton("Add stop");
  fireEvent(await screen.findByLabelText("Arrival time"), "change", "12:00");
  await pressButton(/Title company/);
  await waitUntilAddStopCloses();

  await expectTotals("12.4", "0.0", "$9.42");
  expect(listStopNames()).toEqual(["Office", "Title company", "Sign shop"]);
});

test("keeps the date of a time that was set before midnight", async () => {
  const { fakes, services } = await renderAddStop("empty-subscriber");
  fireEvent(await screen.findByLabelText("Arrival time"), "change", "23:50");
  fakes.clock.setTime("2026-12-16T00:01:00-06:00");
  fakes.appLifecycle.emitForeground();
  await screen.findByText("Add stop · Dec 15");

  await pressButton(/Title company/);
  await waitUntilAddStopCloses();

  expect((await services.ledger.getMonth("2026-12")).days).toMatchObject([{ date: "2026-12-15" }]);
});

test("saves the match as a place under the typed name", async () => {
  const { services } = await renderAddStop();
  await addAsPlace(PRAIRIE_RD, "Client");

  await screen.findByText("Saved Client to Places");
  expect(listPlaceNames(services)).toEqual(["Client"]);
  expect(listStopNames()).toEqual(["Client"]);
});

test("links the stop to the place saved with it, so that an edit of the place can update it", async () => {
  const { services } = await renderAddStop();
  await addAsPlace(PRAIRIE_RD, "Client");
  await screen.findByText("Saved Client to Places");
  const [{ id }] = services.ledger.store.getState().profile.places;

  const renamedPlace = await services.places.edit(id, { name: "Acme" });
  await services.bulkEdits.apply(createPlaceEdit(renamedPlace), [2026]);

  await waitFor(() => expect(listStopNames()).toEqual(["Acme"]));
});

test("adds the stop at the free place limit, and saves the place after a purchase", async () => {
  const { services, getPathname } = await renderAddStop();
  for (const lat of [1, 2, 3, 4, 5])
    await services.places.add({ name: `Place ${lat}`, address: `${lat} Elm St`, lat, lon: 0 });
  await addAsPlace(PRAIRIE_RD, "Client");
  await waitFor(() => expect(getPathname()).toBe("/subscription"));
  expect((await services.ledger.getMonth("2026-12")).days[0].stops).toHaveLength(1);
  expect(listPlaceNames(services)).toHaveLength(5);

  await pressButton(/free trial/);
  await waitFor(() => expect(listPlaceNames(services)).toContain("Client"));
  expect(getPathname()).toBe("/");
});
