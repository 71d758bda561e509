import { CAR_ID } from "../../../dev/scenarios/sampleProfile";
import { createTaxYearFixture } from "../../../dev/testing/createTaxYearFixture";
import { createTestServices } from "../../../dev/testing/createTestServices";
import { formatPercent } from "./summary";
import { listOdometerWarnings, listScheduleCWarnings } from "./warnings";

async function setUpYear(scenario = "empty") {
  const { services } = await createTestServices({ scenario });
  return { services, ...createTaxYearFixture(services) };
}

const listTitles = (warnings) => warnings.map(({ title }) => title);

test("odometer 41,050 to 56,890 with 9,420 business miles is 15,840 total and 59.5% business", async () => {
  const year = await setUpYear();
  await year.addDay("2026-03-02", Array(10).fill(942));
  await year.setReadings(41050, 56890);
  const { odometer, businessFraction, otherTenths } = await year.loadSummary();
  expect(odometer.totalTenths).toBe(158400);
  expect(formatPercent(businessFraction)).toBe("59.5%");
  expect(otherTenths).toBe(64200);
});

test("6,000 and 4,000 miles in the two halves of 2026 give $4,350.00 + $3,040.00", async () => {
  const year = await setUpYear();
  await year.addDay("2026-06-30", Array(8).fill(750));
  await year.addDay("2026-07-01", Array(5).fill(800));
  const { report, expenseCents } = await year.loadSummary();
  expect(report.rateLines.map((line) => line.amountCents)).toEqual([435000, 304000]);
  expect(expenseCents).toBe(739000);
});

test("lines 44a, 44b and 44c sum to the odometer total", async () => {
  const year = await setUpYear("free");
  await year.setReadings(41050, 56890);
  const { report, commutingTenths, otherTenths } = await year.loadSummary();
  expect(commutingTenths).toBeGreaterThan(0);
  expect(report.businessTenths + commutingTenths + otherTenths).toBe(158400);
});

test("a personal leg that is no commute counts on line 44c, not 44b", async () => {
  const year = await setUpYear();
  const day = await year.addDay("2026-07-01", [100, 10]);
  await year.services.legs.edit(day.getLeg(1), { tag: "personal" });
  expect(await year.loadSummary()).toMatchObject({ commutingTenths: 0, otherTenths: 100 });
});

test("line 9 adds the tolls of business legs only", async () => {
  const year = await setUpYear();
  const day = await year.addDay("2026-07-01", [100, 10]);
  await year.services.legs.edit(day.getLeg(0), { tollsCents: 450 });
  await year.services.legs.edit(day.getLeg(1), { tollsCents: 900, tag: "personal" });
  expect((await year.loadSummary()).expenseCents).toBe(7600 + 450);
});

test.each([
  [1000, 1099, "The odometer shows fewer miles than the log"],
  [1000, 900, "The end reading is lower than the start"],
])(
  "flags readings of %d and %d for 100 logged miles, and ignores them",
  async (start, end, title) => {
    const year = await setUpYear();
    await year.addDay("2026-07-01", [100]);
    await year.setReadings(start, end);
    const summary = await year.loadSummary();
    expect(listTitles(listOdometerWarnings(summary))).toEqual([title]);
    expect(summary).toMatchObject({ otherTenths: 0, businessFraction: null });
  },
);

test("flags a start reading below the previous year's end", async () => {
  const year = await setUpYear();
  await createTaxYearFixture(year.services, 2025).setReadings(0, 1200);
  await year.setReadings(1000, 2000);
  expect(listTitles(listOdometerWarnings(await year.loadSummary()))).toEqual([
    "The start reading is lower than the end of 2025",
  ]);
});

test("states what line 9 would be at the IRS rate when days have a custom rate", async () => {
  const year = await setUpYear();
  await year.services.rates.setCustomRate(500);
  await year.addDay("2026-07-01", [100]);
  expect(listScheduleCWarnings(await year.loadSummary())).toEqual([
    {
      title: "1 day uses a custom rate, not the IRS rate",
      message: "Schedule C takes the IRS rate. At that rate, line 9 would be $76.00.",
    },
  ]);
});

test("flags business miles before the date placed in service", async () => {
  const year = await setUpYear();
  await year.addDay("2026-07-01", [100]);
  await year.services.vehicles.edit(CAR_ID, { placedInServiceDate: "2026-07-02" });
  expect(listTitles(listScheduleCWarnings(await year.loadSummary()))).toEqual([
    "Business miles start before the date on line 43",
  ]);
});
