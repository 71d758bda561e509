import { FakeClock } from "../../../dev/fakes/FakeClock";
import { getDuePeriod, getManualPeriod, getNextSend } from "./sendTimes";

const chicago = new FakeClock();

function createSchedule(overrides) {
  const enabledAt = Date.parse(overrides.enabledAt ?? "2020-01-01T00:00-06:00");
  return { frequency: "weekly", weekday: 1, dayOfMonth: 1, hour: 8, ...overrides, enabledAt };
}

function createLastSend(lastSentPeriodEnd) {
  return { lastSentPeriodEnd, lastSentAt: Date.parse(lastSentPeriodEnd) + 2 * 86_400_000 };
}

const formatPeriod = (period) => period && `${period.startDate}/${period.endDate}`;

function getDue(overrides, lastSentPeriodEnd, isoTime) {
  const lastSend = lastSentPeriodEnd && createLastSend(lastSentPeriodEnd);
  return formatPeriod(
    getDuePeriod(createSchedule(overrides), lastSend, Date.parse(isoTime), chicago),
  );
}

describe("getNextSend", () => {
  // prettier-ignore
  test.each([
    ["later the same day", {}, "2026-12-14T07:59-06:00", "2026-12-14T08:00-06:00", "2026-12-06/2026-12-12"],
    ["a week after the send time", {}, "2026-12-14T08:00-06:00", "2026-12-21T08:00-06:00", "2026-12-13/2026-12-19"],
    ["Sunday at midnight", { weekday: 0, hour: 0 }, "2026-12-19T23:59-06:00", "2026-12-20T00:00-06:00", "2026-12-13/2026-12-19"],
    ["a week across the year boundary", {}, "2026-12-31T12:00-06:00", "2027-01-04T08:00-06:00", "2026-12-27/2027-01-02"],
    ["the start of daylight saving", { weekday: 0 }, "2026-03-07T12:00-06:00", "2026-03-08T08:00-05:00", "2026-03-01/2026-03-07"],
    ["the end of daylight saving", { weekday: 0 }, "2026-10-31T12:00-05:00", "2026-11-01T08:00-06:00", "2026-10-25/2026-10-31"],
    ["the end of a 31-day month", { frequency: "monthly" }, "2026-01-31T23:00-06:00", "2026-02-01T08:00-06:00", "2026-01-01/2026-01-31"],
    ["February of a leap year", { frequency: "monthly" }, "2028-02-29T12:00-06:00", "2028-03-01T08:00-06:00", "2028-02-01/2028-02-29"],
    ["the 28th of February", { frequency: "monthly", dayOfMonth: 28 }, "2026-01-31T12:00-06:00", "2026-02-28T08:00-06:00", "2026-01-01/2026-01-31"],
    ["December", { frequency: "monthly", dayOfMonth: 5 }, "2026-12-31T23:59-06:00", "2027-01-05T08:00-06:00", "2026-12-01/2026-12-31"],
    ["a year, before its January send", { frequency: "yearly", dayOfMonth: 15 }, "2027-01-02T12:00-06:00", "2027-01-15T08:00-06:00", "2026-01-01/2026-12-31"],
    ["a year, after its January send", { frequency: "yearly", dayOfMonth: 15 }, "2027-02-01T12:00-06:00", "2028-01-15T08:00-06:00", "2027-01-01/2027-12-31"],
  ])("%s", (_title, overrides, isoTime, expectedTime, expectedPeriod) => {
    const { period, sendAt } = getNextSend(createSchedule(overrides), null, Date.parse(isoTime), chicago);

    expect([formatPeriod(period), sendAt]).toEqual([expectedPeriod, Date.parse(expectedTime)]);
  });

  test("skips a period that was sent ahead of its time", () => {
    const timestamp = Date.parse("2026-12-13T12:00-06:00");
    const { sendAt } = getNextSend(
      createSchedule({}),
      createLastSend("2026-12-12"),
      timestamp,
      chicago,
    );

    expect(sendAt).toBe(Date.parse("2026-12-21T08:00-06:00"));
  });
});

describe("getDuePeriod", () => {
  // prettier-ignore
  test.each([
    ["nothing a minute before the send time", {}, "2026-12-05", "2026-12-14T07:59-06:00", null],
    ["the last week at the send time", {}, "2026-12-05", "2026-12-14T08:00-06:00", "2026-12-06/2026-12-12"],
    ["nothing once that week was sent", {}, "2026-12-12", "2026-12-14T09:00-06:00", null],
    ["three missed weeks as one period", {}, "2026-12-12", "2027-01-05T09:00-06:00", "2026-12-13/2027-01-02"],
    ["missed months, without one whose send time is ahead", { frequency: "monthly", dayOfMonth: 10 }, "2026-09-30", "2027-01-05T09:00-06:00", "2026-10-01/2026-11-30"],
    ["the last year in January", { frequency: "yearly" }, "2025-12-31", "2027-01-01T08:00-06:00", "2026-01-01/2026-12-31"],
    ["nothing that was due before the schedule was enabled", { enabledAt: "2026-12-15T09:00-06:00" }, null, "2026-12-16T09:00-06:00", null],
    ["every period since a schedule that never sent was enabled", { enabledAt: "2026-12-15T09:00-06:00" }, null, "2026-12-29T09:00-06:00", "2026-12-13/2026-12-26"],
    ["none of the periods that passed while the schedule was off", { enabledAt: "2026-12-15T09:00-06:00" }, "2026-06-06", "2026-12-21T09:00-06:00", "2026-12-13/2026-12-19"],
    ["no gap after a change from monthly to weekly", {}, "2026-11-30", "2026-12-21T09:00-06:00", "2026-12-01/2026-12-19"],
    ["the whole month after a change from weekly to monthly", { frequency: "monthly" }, "2026-12-12", "2027-01-01T09:00-06:00", "2026-12-01/2026-12-31"],
    ["the week whose send hour daylight saving skips", { weekday: 0, hour: 2 }, "2026-02-28", "2026-03-08T03:00-05:00", "2026-03-01/2026-03-07"],
    ["the week at the first 1 AM of a repeated hour", { weekday: 0, hour: 1 }, "2026-10-24", "2026-11-01T01:00-05:00", "2026-10-25/2026-10-31"],
    ["nothing more at the second 1 AM", { weekday: 0, hour: 1 }, "2026-10-31", "2026-11-01T01:00-06:00", null],
  ])("returns %s", (_title, overrides, lastSentPeriodEnd, isoTime, expectedPeriod) => {
    expect(getDue(overrides, lastSentPeriodEnd, isoTime)).toBe(expectedPeriod);
  });
});

test("getManualPeriod returns the last completed period of a new schedule", () => {
  const isoTime = "2026-12-15T09:00-06:00";
  const schedule = createSchedule({ enabledAt: isoTime });

  expect(formatPeriod(getManualPeriod(schedule, null, Date.parse(isoTime), chicago))).toBe(
    "2026-12-06/2026-12-12",
  );
});
