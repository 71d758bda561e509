import { act, fireEvent, screen } from "@testing-library/react-native";

import { VAN_ID } from "../../../dev/scenarios/sampleProfile";
import { createDayFixture } from "../../../dev/testing/createDayFixture";
import { renderApp } from "../../../dev/testing/renderApp";

async function renderDays(dayKeys, { isOnline = true } = {}) {
  const app = await renderApp({ scenario: "empty-subscriber", initialUrl: "/days" });
  await act(async () => {
    app.fakes.network.setConnected(isOnline);
    for (const key of dayKeys) await createDayFixture(app.services, key).addStops("A", "B");
  });
  return app;
}

test("an empty log says how to add a day", async () => {
  await renderDays([]);
  expect(await screen.findByText("No days yet")).toBeOnTheScreen();
});

test("groups days by month, with each month's totals", async () => {
  await renderDays([{ date: "2026-12-01" }, { date: "2026-12-02" }, { date: "2026-06-30" }]);
  expect(await screen.findByText("12.4 mi · $9.42")).toBeOnTheScreen();
  expect(screen.getByText("6.2 mi · $4.50")).toBeOnTheScreen();
});

test("the vehicle filter finds a day that is older than the first page", async () => {
  const carDays = ["2026-09-01", "2026-10-01", "2026-11-02", "2026-12-01"].map((date) => ({
    date,
  }));
  await renderDays([...carDays, { date: "2026-01-05", vehicleId: VAN_ID }]);
  fireEvent.press(await screen.findByRole("button", { name: "All vehicles" }));
  fireEvent.press(await screen.findByRole("radio", { name: /Ford Transit/ }));
  expect(await screen.findByText("Mon, Jan 5")).toBeOnTheScreen();
  expect(screen.queryByText("Tue, Dec 1")).toBeNull();
});

test("flags a day with a pending leg", async () => {
  await renderDays([{ date: "2026-12-01" }], { isOnline: false });
  expect(await screen.findByText("1 pending")).toBeOnTheScreen();
});

test("a day opens for editing", async () => {
  const { getPathname } = await renderDays([{ date: "2026-12-01" }]);
  fireEvent.press(await screen.findByText("Tue, Dec 1"));
  expect(await screen.findByRole("button", { name: "Add stop" })).toBeOnTheScreen();
  expect(getPathname()).toBe("/day");
});

test("Add past day opens the picked date", async () => {
  await renderDays([]);
  fireEvent.press(await screen.findByRole("button", { name: "Add past day" }));
  fireEvent(await screen.findByLabelText("Date"), "change", "2025-12-31");
  fireEvent.press(screen.getByRole("button", { name: "Open Wed, Dec 31, 2025" }));
  expect(await screen.findByRole("heading", { name: /Dec(ember)? 31/ })).toBeOnTheScreen();
});
