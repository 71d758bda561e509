import { getPeriod, listMonthsInPeriod } from "./periods";

test.each([
  ["week", "2027-01-01", 0, "2026-12-27", "2027-01-02"],
  ["week", "2026-03-08", -1, "2026-03-01", "2026-03-07"],
  ["month", "2024-03-31", -1, "2024-02-01", "2024-02-29"],
  ["year", "2027-01-10", -1, "2026-01-01", "2026-12-31"],
])("the %s of %s at offset %i is %s to %s", (unit, date, offset, startDate, endDate) => {
  expect(getPeriod(unit, date, offset)).toEqual({ startDate, endDate });
});

test("lists the months of a period across a year boundary", () => {
  expect(listMonthsInPeriod({ startDate: "2026-11-30", endDate: "2027-01-01" })).toEqual([
    "2026-11",
    "2026-12",
    "2027-01",
  ]);
});
