import { formatReportSubject } from "../../../contract/api";
import { FakeClock } from "../../../dev/fakes/FakeClock";
import {
  createSampleDayChanges,
  listWorkingDates,
  planRoundTrip,
} from "../../../dev/scenarios/sampleDays";
import { CAR_ID } from "../../../dev/scenarios/sampleProfile";
import { buildCsv } from "../../../src/domain/csv";
import { deriveMonth } from "../../../src/domain/day";
import { EMPTY_MONTH_RECORDS } from "../../../src/domain/records/month";
import { buildReport } from "../../../src/domain/report";
import { parseReport } from "./parseReport";
import { summarizeReport } from "./summarizeReport";

function createSampleDays(dates) {
  const changes = dates.flatMap((date) =>
    createSampleDayChanges(
      { date, vehicleId: CAR_ID, landmarkIds: planRoundTrip(date, 3) },
      [],
      new FakeClock(),
    ),
  );
  const names = Object.keys(EMPTY_MONTH_RECORDS);
  return deriveMonth(
    Object.fromEntries(
      names.map((name) => [name, changes.flatMap((change) => change[name] ?? [])]),
    ),
  ).days;
}

test("agrees with the app's report on the app's own CSV, across a rate change and an estimate", () => {
  const period = { startDate: "2026-01-01", endDate: "2027-01-31" };
  const days = createSampleDays(listWorkingDates(period.endDate, 250));
  const report = buildReport({ days, missingMonths: [] }, period, null);
  const csv = buildCsv(report.days, [{ id: CAR_ID, name: "=Peña,\n🚗" }]);

  const subject = formatReportSubject(period.startDate, period.endDate);
  const { rateLines, ...summary } = summarizeReport(parseReport({ subject, csv }));

  expect(rateLines).toHaveLength(3);
  expect(report.rateLines).toMatchObject(rateLines);
  for (const field of ["businessTenths", "personalTenths", "deductionCents", "roundingCents"]) {
    expect([field, summary[field]]).toEqual([field, report[field]]);
  }
});
