import { formatDollarChange, formatDollars, formatMiles, formatRate, formatTime } from "./format";

test.each([
  [725, "$0.725"],
  [700, "$0.70"],
  [5000, "$5.00"],
])("formats %i mills as %s", (rateMills, expected) => {
  expect(formatRate(rateMills)).toBe(expected);
});

test.each([
  [0, "$0.00"],
  [739_000, "$7,390.00"],
  [123_456_789, "$1,234,567.89"],
  [-2, "−$0.02"],
])("formats %i cents as %s", (cents, expected) => {
  expect(formatDollars(cents)).toBe(expected);
});

test("marks an increase with a plus sign", () => {
  expect(formatDollarChange(200)).toBe("+$2.00");
});

test("groups the thousands of a distance", () => {
  expect(formatMiles(100_000)).toBe("10,000.0");
});

test.each([
  [0, "12:00 AM"],
  [485, "8:05 AM"],
  [720, "12:00 PM"],
])("formats minute %i as %s", (minuteOfDay, expected) => {
  expect(formatTime(minuteOfDay)).toBe(expected);
});
