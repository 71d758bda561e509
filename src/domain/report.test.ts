import fc from "fast-check";
import { parse } from "papaparse";

import { CAR_ID, VAN_ID } from "../../dev/scenarios/sampleProfile";
import { createDayFixture } from "../../dev/testing/createDayFixture";
import { createTestServices } from "../../dev/testing/createTestServices";
import { loadReport } from "../services/ledger/loadReport";
import { buildCsv } from "./csv";
import { shiftDate } from "./dates";
import { sumBy } from "./money";
import { getYearPeriod } from "./periods";

async function logDays(days) {
  const { services, fakes } = await createTestServices({ scenario: "empty-subscriber" });
  fakes.network.setConnected(false);
  for (const { date, vehicleId, legs, customRateMills = null } of days) {
    await services.rates.setCustomRate(customRateMills);
    const day = createDayFixture(services, { date, vehicleId });
    await day.addStops("A");
    for (const { miles, tag } of legs) {
      await day.addStops(`S${day.getLabels().length}`);
      const leg = day.getDay().legs.at(-1);
      await services.legs.edit(leg, {
        tag,
        route: miles && { manualTenths: Math.round(miles * 10) },
      });
    }
  }
  return services.ledger;
}

const logMiles = (milesByDate) =>
  logDays(Object.entries(milesByDate).map(([date, miles]) => ({ date, legs: [{ miles }] })));

test("a period across the July 2026 rate change is the sum of its days", async () => {
  const ledger = await logMiles({
    "2026-06-29": 16.4,
    "2026-06-30": 5.2,
    "2026-07-01": 12,
    "2026-07-02": 3.1,
  });
  const report = await loadReport(ledger, getYearPeriod(2026), null);
  expect(report.days.map((day) => day.deductionCents)).toEqual([1189, 377, 912, 236]);
  expect(report.deductionCents).toBe(2714);
});

test("lists the miles at each rate", async () => {
  const report = await loadReport(
    await logMiles({ "2026-06-30": 100, "2026-07-01": 100 }),
    getYearPeriod(2026),
    null,
  );
  expect(report.rateLines).toMatchObject([
    { rateMills: 725, businessTenths: 1000, amountCents: 7250 },
    { rateMills: 760, businessTenths: 1000, amountCents: 7600 },
  ]);
});

test("states the difference that rounding each day makes", async () => {
  const report = await loadReport(
    await logMiles({ "2026-03-02": 3, "2026-03-03": 3 }),
    getYearPeriod(2026),
    null,
  );
  expect(report).toMatchObject({
    deductionCents: 436,
    rateLines: [{ amountCents: 435 }],
    roundingCents: 1,
  });
});

test("a report with a day in 2027 is an estimate", async () => {
  const report = await loadReport(await logMiles({ "2027-01-04": 10 }), getYearPeriod(2027), null);
  expect(report).toMatchObject({ deductionCents: 760, isEstimate: true });
});

test("for any ledger and period, the total equals the sum of the days and of the CSV's deduction column", async () => {
  const date = fc.nat(60).map((dayCount) => shiftDate("2026-06-01", dayCount));
  const leg = fc.record({
    miles: fc.option(
      fc.integer({ min: 1, max: 9990 }).map((tenths) => tenths / 10),
      { nil: undefined },
    ),
    tag: fc.constantFrom("business", "business", "personal"),
  });
  const day = fc.record({
    date,
    vehicleId: fc.constantFrom(CAR_ID, VAN_ID),
    legs: fc.array(leg, { maxLength: 6 }),
    customRateMills: fc.option(fc.integer({ min: 10, max: 5000 }), { freq: 2 }),
  });

  const property = fc.asyncProperty(
    fc.array(day, { minLength: 3 }),
    date,
    date,
    fc.constantFrom(null, CAR_ID),
    async (days, dateA, dateB, vehicleId) => {
      const [startDate, endDate] = [dateA, dateB].sort();
      const report = await loadReport(await logDays(days), { startDate, endDate }, vehicleId);
      const rows = parse(buildCsv(report.days, []), { header: true, skipEmptyLines: true }).data;
      expect(sumBy(report.days, ({ deductionCents }) => deductionCents)).toBe(
        report.deductionCents,
      );
      expect(sumBy(rows, (row) => Number(row.deduction.replace(".", "")))).toBe(
        report.deductionCents,
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
