import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { parse } from "papaparse";

import { VAN_ID } from "../../../dev/scenarios/sampleProfile";
import { createDayFixture } from "../../../dev/testing/createDayFixture";
import { createTestFakes } from "../../../dev/testing/createTestFakes";
import { renderApp } from "../../../dev/testing/renderApp";

async function renderReports(days, options = {}) {
  const app = await renderApp({ scenario: "empty-subscriber", initialUrl: "/reports", ...options });
  await act(async () => {
    for (const { miles, labels = ["A", "B"], ...key } of days) {
      const day = createDayFixture(app.services, key);
      await day.addStops(...labels);
      if (miles) await day.setMiles(0, miles);
    }
  });
  return app;
}

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test("acceptance check 9: a month with 3 legs exports a header row and 3 data rows", async () => {
  const { fakes } = await renderReports([
    { date: "2026-12-01", labels: ["A", "B", "C"] },
    { date: "2026-12-02" },
    { date: "2026-11-30" },
  ]);
  await press("button", "Share CSV");
  await waitFor(() => expect(fakes.files.sharedFiles).toHaveLength(1));

  const [{ name, text }] = fakes.files.sharedFiles;
  expect(name).toBe("mileage-2026-12-01-to-2026-12-31.csv");
  const createRow = (date, from, to) => [
    date,
    "Subaru Outback",
    `${from}, Fairhaven, KS`,
    `${to}, Fairhaven, KS`,
    "6.2",
    "business",
    "",
    "0.76",
    "4.71",
  ];
  expect(parse(text).data).toEqual([
    ["date", "vehicle", "from", "to", "miles", "tag", "note", "rate", "deduction"],
    createRow("2026-12-01", "A", "B"),
    createRow("2026-12-01", "B", "C"),
    createRow("2026-12-02", "A", "B"),
  ]);
});

test("the user is told about an unresolved leg before the export", async () => {
  const fakes = await createTestFakes();
  fakes.network.isOnline = false;
  await renderReports([{ date: "2026-12-01" }], { fakes });
  await press("button", "Share CSV");
  expect(await screen.findByText("1 leg has no miles yet and will show $0.00.")).toBeOnTheScreen();
  expect(fakes.files.sharedFiles).toEqual([]);
  await press("button", "Share anyway");
  await waitFor(() => expect(fakes.files.sharedFiles).toHaveLength(1));
});

test("a free user's export opens Subscription and continues after the purchase", async () => {
  const { fakes } = await renderReports([{ date: "2026-12-01" }], { scenario: "empty" });
  await press("button", "Share CSV");
  await press("button", /^Start/);
  await waitFor(() => expect(fakes.files.sharedFiles).toHaveLength(1));
});

test("a year with two rates shows the miles at each", async () => {
  await renderReports([
    { date: "2026-06-30", miles: 100 },
    { date: "2026-07-01", miles: 100 },
  ]);
  await press("radio", "Year");
  expect(await screen.findByLabelText("2026 deduction $148.50")).toBeOnTheScreen();
  expect(screen.getByLabelText("Jun · 100.0 mi × $0.725 $72.50")).toBeOnTheScreen();
  expect(screen.getByLabelText("Jul · 100.0 mi × $0.76 $76.00")).toBeOnTheScreen();
});

test("the stepper goes to the previous week", async () => {
  await renderReports([{ date: "2026-12-12", miles: 10 }]);
  await press("radio", "Week");
  await press("button", "Previous week");
  expect(await screen.findByLabelText("Business 10.0 mi")).toBeOnTheScreen();
});

test("a custom range includes both of its dates", async () => {
  await renderReports(
    ["2026-06-29", "2026-06-30", "2026-07-01", "2026-07-02"].map((date) => ({ date, miles: 10 })),
  );
  await press("radio", "Custom");
  fireEvent(screen.getByLabelText("From"), "change", "2026-06-30");
  fireEvent(screen.getByLabelText("To"), "change", "2026-07-01");
  expect(await screen.findByLabelText("Deduction $14.85")).toBeOnTheScreen();
});

test("an archived vehicle's days stay in the report and its filter", async () => {
  const { services } = await renderReports([{ miles: 10 }, { miles: 20, vehicleId: VAN_ID }]);
  await act(() => services.vehicles.archive(VAN_ID));
  expect(await screen.findByLabelText("Business 30.0 mi")).toBeOnTheScreen();
  await press("button", "All vehicles");
  await press("radio", /Ford Transit/);
  expect(await screen.findByLabelText("Business 20.0 mi")).toBeOnTheScreen();
});

describe("in January 2027", () => {
  beforeEach(async () => {
    const fakes = await createTestFakes();
    fakes.clock.setTime("2027-01-10T09:00:00-06:00");
    await renderReports(
      [
        { date: "2026-07-01", miles: 100 },
        { date: "2027-01-04", miles: 10 },
      ],
      { fakes },
    );
  });

  test("the deduction is labelled as an estimate", async () => {
    expect(await screen.findByLabelText("January 2027 deduction $7.60 estimate")).toBeOnTheScreen();
  });

  test("the previous tax year is one tap away", async () => {
    await press("button", /See 2026/);
    expect(await screen.findByLabelText("2026 deduction $76.00")).toBeOnTheScreen();
  });
});

test("a report that covers a damaged month says that it is incomplete", async () => {
  const { fakes } = await renderReports([{ date: "2026-12-01", miles: 10 }]);
  fakes.storage.items.set("ledger/month/2026-03", "{");
  await press("radio", "Year");
  expect(await screen.findByText("This report is incomplete")).toBeOnTheScreen();
  expect(screen.getByLabelText("2026 deduction $7.60")).toBeOnTheScreen();
});

test("a row of the table opens its day", async () => {
  const { getPathname } = await renderReports([{ date: "2026-12-01" }]);
  fireEvent.press(await screen.findByText("Dec 1"));
  await waitFor(() => expect(getPathname()).toBe("/day"));
});
