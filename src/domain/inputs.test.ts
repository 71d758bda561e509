import {
  parseDistanceTenths,
  parseName,
  parseNote,
  parseRateMills,
  parseTollsCents,
} from "./inputs";

describe("parseRateMills", () => {
  test.each([
    ["0,655", 655],
    ["$0.70", 700],
    [".7", 700],
    [" 0.70 ", 700],
    ["72.5¢", 725],
    ["70 cents", 700],
    ["$0.70/mile", 700],
    ["0.01", 10],
    ["5", 5000],
  ])("reads %j as %i", (text, value) => {
    expect(parseRateMills(text)).toEqual({ ok: true, value });
  });

  test.each([
    ["70", "0.70"],
    ["72.5", "0.725"],
  ])("refuses %j and suggests %s", (text, suggestion) => {
    expect(parseRateMills(text)).toEqual({
      ok: false,
      message: expect.stringContaining(`Did you mean ${suggestion}?`),
    });
  });

  test.each(["", "0", "0.009", "-0.7", "abc", "0.7.0", "900"])(
    "refuses %j and names the range",
    (text) => {
      expect(parseRateMills(text)).toEqual({
        ok: false,
        message: "Enter a rate between $0.01 and $5.00 a mile.",
      });
    },
  );
});

describe("parseDistanceTenths", () => {
  test.each([
    ["12,5", 125],
    ["12.5 mi", 125],
    ["12 Miles", 120],
    ["1.15", 12],
    ["0.1", 1],
    ["999", 9990],
  ])("reads %j as %i", (text, value) => {
    expect(parseDistanceTenths(text)).toEqual({ ok: true, value });
  });

  test.each(["0", "1000", "1,200", "", "12 km", "1e2", "-5"])(
    "refuses %j and names the range",
    (text) => {
      expect(parseDistanceTenths(text)).toEqual({
        ok: false,
        message: "Enter a distance between 0.1 and 999 miles.",
      });
    },
  );
});

describe("parseTollsCents", () => {
  test.each([
    ["", 0],
    ["$4.35", 435],
    ["4,5", 450],
    ["1.005", 101],
  ])("reads %j as %i", (text, value) => {
    expect(parseTollsCents(text)).toEqual({ ok: true, value });
  });

  test.each(["1,000", "-2", "free"])("refuses %j", (text) => {
    expect(parseTollsCents(text).ok).toBe(false);
  });
});

test("parseName collapses white space", () => {
  expect(parseName("  Work\n van ")).toEqual({ ok: true, value: "Work van" });
});

test.each([" ", "x".repeat(41)])("parseName refuses %j", (text) => {
  expect(parseName(text).ok).toBe(false);
});

test("parseNote refuses more than 120 characters", () => {
  expect(parseNote("x".repeat(121))).toEqual({
    ok: false,
    message: "Keep the purpose to 120 characters.",
  });
});
