import { getPromptYear, parseOdometerTenths } from "./odometer";

test.each([
  ["41,050", 410500],
  [" 041050 mi ", 410500],
  ["41 050", 410500],
  ["41.050", 410500],
  ["41,050.5", 410505],
  ["41050,5", 410505],
  ["0", 0],
  ["", null],
])("parses the reading %j as %j tenths", (text, expected) => {
  expect(parseOdometerTenths(text)).toEqual({ ok: true, value: expected });
});

test.each(["56k", "-5", "mi", "41,050 km", "20000000"])("refuses the reading %j", (text) => {
  expect(parseOdometerTenths(text).ok).toBe(false);
});

test.each([
  ["2026-12-27", null],
  ["2026-12-28", 2026],
  ["2027-01-15", 2026],
  ["2027-01-16", null],
])("the prompt year on %s is %j", (today, expected) => {
  expect(getPromptYear(today)).toBe(expected);
});
