import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { parse } from "papaparse";

import { CAR_ID } from "../../../dev/scenarios/sampleProfile";
import { createTaxYearFixture } from "../../../dev/testing/createTaxYearFixture";
import { pressButton, typeText } from "../../../dev/testing/daySteps";
import { renderApp } from "../../../dev/testing/renderApp";
import { createMailContent } from "../../../server/src/mail/createMailContent";
import { parseReport } from "../../../server/src/mail/parseReport";
import { renderMailText } from "../../../server/src/mail/renderMailText";
import { summarizeReport } from "../../../server/src/mail/summarizeReport";

async function renderTaxYear(options = {}) {
  const app = await renderApp({ scenario: "empty", initialUrl: "/tax-year", ...options });
  return { ...app, year: createTaxYearFixture(app.services) };
}

const sumCents = (amounts) => amounts.reduce((sum, text) => sum + Math.round(text * 100), 0);

test("the screen, the CSV, the mail and the PDF agree to the cent on mileage", async () => {
  const { api, fakes, services, year } = await renderTaxYear({
    scenario: "empty-subscriber",
    initialUrl: "/reports",
  });
  // $6.53 + $2.18 + $2.18 + $2.36, where miles × rate gives $10.88 + $2.36.
  await act(async () => {
    const day = await year.addDay("2026-06-01", [3, 3, 3]);
    await services.legs.edit(day.getLeg(0), { tollsCents: 500 });
    await year.addDay("2026-06-02", [3]);
    await year.addDay("2026-06-30", [3]);
    await year.addDay("2026-07-01", [3.1]);
    const { period } = (await year.loadSummary()).report;
    await services.reportDelivery.sendReport({
      period,
      vehicleId: CAR_ID,
      recipients: ["pat@example.com"],
    });
  });
  fireEvent.press(await screen.findByRole("radio", { name: "Year" }));
  await screen.findByLabelText("2026 deduction $13.25");
  await pressButton("Share CSV");
  await pressButton(/^2026 tax summary/);
  await screen.findByLabelText("Mileage total $13.25");
  await screen.findByLabelText(/^Line 9, .*, \$18\.25/);
  await pressButton("Share PDF log");
  await waitFor(() => expect(fakes.printer.sharedDocuments).toHaveLength(1));

  const csvRows = parse(fakes.files.sharedFiles[0].text, { header: true }).data;
  expect(sumCents(csvRows.map((row) => row.deduction))).toBe(1325);
  const mailSummary = summarizeReport(parseReport(api.sentMails[0]));
  expect(renderMailText(createMailContent(mailSummary))).toContain("$13.25");
  const [{ name, html }] = fakes.printer.sharedDocuments;
  expect(name).toBe("mileage-log-2026-subaru-outback.pdf");
  expect(html).toContain("<p>Mileage total</p><p>$13.25</p>");
  expect([...html.matchAll(/<td>\$([\d.]+)\n/g)].map(([, amount]) => amount)).toEqual(
    csvRows.map((row) => row.deduction),
  );
});

test("typed odometer readings give the business use and the other miles", async () => {
  const { year } = await renderTaxYear();
  await act(() => year.addDay("2026-12-01", [600]));
  await pressButton(/^Start of 2026/);
  await typeText("Start of 2026", "41,050");
  await typeText("End of 2026", "42k");
  await pressButton("Save");
  await screen.findByText("Enter the miles on your odometer, like 41,050.");
  await typeText("End of 2026", "42,050");
  await pressButton("Save");

  expect(await screen.findByLabelText("Business use 60.0%")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Line 44c, .*, 400\.0/)).toBeOnTheScreen();
});

test("offers the previous year's end reading as the start", async () => {
  const { services } = await renderTaxYear();
  await act(() => createTaxYearFixture(services, 2025).setReadings(30000, 41050));
  await pressButton("Start at 41,050, where 2025 ended");
  expect(await screen.findByLabelText("Start of 2026, 41,050")).toBeOnTheScreen();
});

test("stores the date placed in service", async () => {
  await renderTaxYear();
  await pressButton(/^Line 43/);
  fireEvent(await screen.findByLabelText("Date"), "change", "2023-03-14");
  await pressButton("Save Mar 14, 2023");
  expect(await screen.findByLabelText(/^Line 43, .*03\/14\/2023/)).toBeOnTheScreen();
});

test("the PDF opens Subscription for a free user", async () => {
  const { fakes, getPathname, year } = await renderTaxYear();
  await act(() => year.addDay("2026-12-01", [10]));
  await pressButton("Share PDF log");
  await waitFor(() => expect(getPathname()).toBe("/subscription"));
  expect(fakes.printer.sharedDocuments).toEqual([]);
});

test("a damaged month marks the summary and the PDF as incomplete", async () => {
  const { fakes, year } = await renderTaxYear({ scenario: "empty-subscriber", initialUrl: "/" });
  await act(() => year.addDay("2026-12-01", [10]));
  await fakes.storage.setItem("ledger/month/2026-03", "{");
  await renderApp({ fakes, initialUrl: "/tax-year" });
  await screen.findByText("This summary is incomplete");
  await pressButton("Share PDF log");
  await waitFor(() => expect(fakes.printer.sharedDocuments).toHaveLength(1));
  expect(fakes.printer.sharedDocuments[0].html).toContain("March 2026 could not be read");
});
