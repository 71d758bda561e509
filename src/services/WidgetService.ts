import { getMonthKey, getTimestampAt, getToday, shiftDate } from "../domain/dates";
import type { Day } from "../domain/day";
import { formatMiles } from "../domain/format";
import { sumBy } from "../domain/money";
import { sumTotals } from "../domain/report";
import type { Adapters } from "../platform/adapters";
import type { WidgetValues } from "../platform/widget";
import type { CalendarService } from "./CalendarService";
import type { Ledger } from "./ledger/Ledger";

interface Dependencies extends Pick<Adapters, "appLifecycle" | "clock" | "widget"> {
  calendar: CalendarService;
  ledger: Ledger;
}

function getWidgetValues(days: Day[]): WidgetValues {
  const { businessTenths, personalTenths, unresolvedLegCount } = sumTotals(days);
  return {
    businessMiles: formatMiles(businessTenths),
    totalMiles: formatMiles(businessTenths + personalTenths),
    stopCount: sumBy(days, (day) => day.stops.length),
    unresolvedLegCount,
  };
}

/** Keeps the widget equal to today's totals over all vehicles. */
export class WidgetService {
  /** Identifies the last timeline, since iOS rations reloads that come from the background. */
  private timelineKey: string | undefined;

  constructor(private readonly dependencies: Dependencies) {}

  /** Updates after each change to the ledger, the date or the time zone. Returns the function that stops it. */
  start(): () => void {
    const { appLifecycle, calendar, ledger } = this.dependencies;
    const refresh = () => void this.refresh();
    const subscriptions = [
      ledger.store.subscribe(() => this.publishToday()),
      calendar.store.subscribe(refresh),
      appLifecycle.subscribeToForeground(refresh),
    ];
    this.publishToday();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  async refresh(): Promise<void> {
    const { clock, ledger } = this.dependencies;
    await ledger.loadMonths([getMonthKey(getToday(clock))]);
    this.publishToday();
  }

  async clearDeviceState(): Promise<void> {
    this.publish([]);
  }

  /** Leaves the widget as it is while today's month is unreadable, rather than showing zeros. */
  private publishToday(): void {
    const { clock, ledger } = this.dependencies;
    const today = getToday(clock);
    const month = ledger.store.getState().months[getMonthKey(today)];
    if (month?.status === "ready") this.publish(month.days.filter(({ date }) => date === today));
  }

  private publish(days: Day[]): void {
    const { clock, widget } = this.dependencies;
    const values = getWidgetValues(days);
    const midnight = getTimestampAt({ date: shiftDate(getToday(clock), 1), minuteOfDay: 0 }, clock);
    const timelineKey = JSON.stringify([values, midnight]);
    if (timelineKey === this.timelineKey) return;
    try {
      widget.setTimeline([
        { timestamp: clock.getTimestamp(), values },
        { timestamp: midnight, values: getWidgetValues([]) },
      ]);
      this.timelineKey = timelineKey;
    } catch {
      // This runs inside a ledger write, which must not fail with it. The next change tries again.
    }
  }
}
