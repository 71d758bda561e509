import { IRS_RATE_TABLE } from "../../../contract/irsRates";
import { createReportFixture } from "../../testing/createReportFixture";
import { createMailContent } from "./createMailContent";
import { parseReport } from "./parseReport";
import { summarizeReport } from "./summarizeReport";

function createContent(rows, period?) {
  return createMailContent(summarizeReport(parseReport(createReportFixture(rows, period))));
}

test("lists the miles at each rate of a period that has two", () => {
  const content = createContent([
    { date: "2026-06-29", miles: "16.4", rate: "0.725", deduction: "11.89" },
    { date: "2026-06-30", miles: "5.2", rate: "0.725", deduction: "3.77" },
    { date: "2026-07-01", miles: "12.0", deduction: "9.12" },
    { date: "2026-07-02", miles: "3.1", deduction: "2.36" },
  ]);
  expect(content.deduction).toBe("$27.14");
  expect(content.rateRows).toEqual([
    ["21.6 mi × $0.725", "$15.66"],
    ["15.1 mi × $0.76", "$11.48"],
  ]);
});

test("adds a rounding line when the days sum to another amount than miles × rate", () => {
  const row = { miles: "3.0", rate: "0.725", deduction: "2.18" };
  const content = createContent([
    { ...row, date: "2026-06-01" },
    { ...row, date: "2026-06-02" },
  ]);
  expect(content.deduction).toBe("$4.36");
  expect(content.rateRows).toEqual([
    ["6.0 mi × $0.725", "$4.35"],
    ["Daily rounding", "+$0.01"],
  ]);
});

test("keeps personal miles out of the deduction", () => {
  const content = createContent([{}, { miles: "4.0", tag: "personal", deduction: "0.00" }]);
  expect(content).toMatchObject({
    businessMiles: "10.0",
    personalMiles: "4.0",
    deduction: "$7.60",
  });
});

test("warns about unresolved legs", () => {
  const { warnings } = createContent([{}, { miles: "", deduction: "0.00" }]);
  expect(warnings.map(({ title }) => title)).toEqual(["1 leg has no distance yet"]);
});

test("labels the latest rate as an estimate after the last confirmed year", () => {
  const date = `${IRS_RATE_TABLE.confirmedThroughYear + 1}-01-05`;
  const rate = IRS_RATE_TABLE.rates.at(-1).rateMills / 1000;
  const content = createContent([{ date, rate, deduction: (rate * 10).toFixed(2) }], [date, date]);
  expect(content.deductionLabel).toBe("Estimated mileage deduction");
  expect(content.rateRows[0][0]).toContain("(estimate)");
});

test("warns about an estimate that the IRS table has since replaced", () => {
  const { warnings } = createContent([{ date: "2026-01-05", rate: "0.70", deduction: "7.00" }, {}]);
  expect(warnings.map(({ title }) => title)).toEqual(["The rate of 1 leg isn’t the IRS rate"]);
});

test("breaks a report of more than 31 days down by month", () => {
  const rows = ["07", "08"].flatMap((month) =>
    Array.from({ length: 20 }, (_, index) => ({ date: `2026-${month}-${10 + index}` })),
  );
  expect(createContent(rows).breakdownRows).toEqual([
    ["Jul 2026", "200.0", "0.0", "$152.00"],
    ["Aug 2026", "200.0", "0.0", "$152.00"],
  ]);
});

test("says that a period without legs had no driving", () => {
  expect(createContent([])).toMatchObject({
    deduction: "$0.00",
    attachmentNote: "No driving was logged in this period.",
  });
});
