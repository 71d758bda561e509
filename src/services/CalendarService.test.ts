import { FakeAppLifecycle } from "../../dev/fakes/FakeAppLifecycle";
import { FakeClock } from "../../dev/fakes/FakeClock";
import { CalendarService } from "./CalendarService";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("today becomes the new date at midnight while the app stays open", () => {
  const clock = new FakeClock("2026-12-31T23:59:30-06:00");
  const calendar = new CalendarService({ appLifecycle: new FakeAppLifecycle(), clock });
  const stopCalendar = calendar.start();

  clock.setTime("2027-01-01T00:00:00-06:00");
  jest.advanceTimersByTime(30_000);

  expect(calendar.store.getState().today).toBe("2027-01-01");
  stopCalendar();
});
