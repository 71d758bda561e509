import { createReportFixture } from "../../testing/createReportFixture";
import { parseReport } from "./parseReport";

test("parses decimals into tenths, mills and cents", () => {
  const { rows } = parseReport(
    createReportFixture([{ miles: "16.4", rate: "0.725", deduction: "11.89" }]),
  );
  expect(rows).toEqual([
    {
      date: "2026-07-01",
      tag: "business",
      distanceTenths: 164,
      rateMills: 725,
      deductionCents: 1189,
    },
  ]);
});

test("gives the same rows without the byte-order mark and with LF line ends", () => {
  const report = createReportFixture([{}, {}]);
  const csv = `${report.csv.slice(1).replaceAll("\r\n", "\n")}\n`;
  expect(parseReport({ ...report, csv })).toEqual(parseReport(report));
});

test("accepts a formula that is escaped as text", () => {
  expect(parseReport(createReportFixture([{ note: "'=1+1" }])).rows).toHaveLength(1);
});

test.each([
  [{ note: "=1+1" }, "note: must not start like a spreadsheet formula"],
  [{ to: "x".repeat(1501) }, "to:"],
  [{ miles: "ten" }, "miles: must be a number"],
  [{ tag: "commute" }, "tag:"],
  [{ date: "2026-02-30" }, "date:"],
  [{ date: "2025-12-31" }, "date: must be within the period"],
  [{ deduction: "760.00" }, "deduction: must be business miles × rate"],
  [{ tag: "personal" }, "deduction: must be business miles × rate"],
])("names the row and column in case %#", (row, expectedMessage) => {
  expect(() => parseReport(createReportFixture([{}, row]))).toThrow(
    `csv: row 3: ${expectedMessage}`,
  );
});

test("refuses a row with an extra field", () => {
  const report = createReportFixture();
  expect(() => parseReport({ ...report, csv: `${report.csv},extra` })).toThrow(
    "must have 9 fields",
  );
});

test.each([
  ["2026-13-01", "2026-13-31"],
  ["2026-07-31", "2026-07-01"],
])("refuses the period %s to %s", (startDate, endDate) => {
  expect(() => parseReport(createReportFixture([], [startDate, endDate]))).toThrow("subject:");
});
