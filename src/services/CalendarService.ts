import { createStore, type StoreApi } from "zustand/vanilla";

import { getToday, MINUTE_MS, type IsoDate } from "../domain/dates";
import type { Adapters } from "../platform/adapters";

/** Publishes today's local date, which changes at midnight and with the time zone. */
export class CalendarService {
  readonly store: StoreApi<{ today: IsoDate }>;

  constructor(private readonly adapters: Pick<Adapters, "appLifecycle" | "clock">) {
    this.store = createStore(() => ({ today: getToday(adapters.clock) }));
  }

  /** Checks the date on each whole minute and on foreground. Returns the function that stops it. */
  start(): () => void {
    const { appLifecycle, clock } = this.adapters;
    let timer: ReturnType<typeof setTimeout>;
    const refresh = () => {
      const today = getToday(clock);
      if (today !== this.store.getState().today) this.store.setState({ today });
      clearTimeout(timer);
      timer = setTimeout(refresh, MINUTE_MS - (clock.getTimestamp() % MINUTE_MS));
    };
    refresh();
    const unsubscribe = appLifecycle.subscribeToForeground(refresh);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }
}
