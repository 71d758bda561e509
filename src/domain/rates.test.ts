import { IRS_RATE_TABLE } from "../../contract/irsRates";
import { getIrsRate, getRate } from "./rates";

test.each([
  ["2018-01-01", 545],
  ["2019-01-01", 580],
  ["2020-01-01", 575],
  ["2021-01-01", 560],
  ["2022-01-01", 585],
  ["2022-06-30", 585],
  ["2022-07-01", 625],
  ["2023-01-01", 655],
  ["2024-01-01", 670],
  ["2025-01-01", 700],
  ["2025-12-31", 700],
  ["2026-01-01", 725],
  ["2026-06-30", 725],
  ["2026-07-01", 760],
  ["2026-12-31", 760],
])("the IRS rate on %s is %i mills", (date, rateMills) => {
  expect(getIrsRate(date, IRS_RATE_TABLE)).toEqual({ rateMills, rateSource: "irs" });
});

test("a date after the last confirmed year takes the latest rate as an estimate", () => {
  expect(getIrsRate("2027-01-01", IRS_RATE_TABLE)).toEqual({
    rateMills: 760,
    rateSource: "estimate",
  });
});

test("a date before the table has no IRS rate", () => {
  expect(() => getIrsRate("2017-12-31", IRS_RATE_TABLE)).toThrow(
    "date must be 2018-01-01 or later",
  );
});

test("a custom rate is never an estimate", () => {
  expect(getRate("2027-01-01", { customRateMills: 500, irsRates: IRS_RATE_TABLE })).toEqual({
    rateMills: 500,
    rateSource: "custom",
  });
});
