import { FakeClock } from "../../dev/fakes/FakeClock";
import { getTimestampAt, getToday } from "./dates";

test("today is the local date, not the UTC date", () => {
  expect(getToday(new FakeClock("2026-12-31T23:30:00-06:00"))).toBe("2026-12-31");
});

test.each([
  ["2026-03-08", 60, "2026-03-08T01:00:00-06:00"],
  ["2026-03-08", 240, "2026-03-08T04:00:00-05:00"],
  ["2026-11-01", 240, "2026-11-01T04:00:00-06:00"],
])("on the daylight-saving date %s, minute %i is %s", (date, minuteOfDay, expected) => {
  expect(getTimestampAt({ date, minuteOfDay }, new FakeClock())).toBe(Date.parse(expected));
});
