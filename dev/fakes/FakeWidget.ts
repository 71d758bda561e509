import { createStore } from "zustand/vanilla";

import type { Clock } from "../../src/platform/clock";
import type { Widget, WidgetTimelineEntry, WidgetValues } from "../../src/platform/widget";

export class FakeWidget implements Widget {
  readonly store = createStore<{ entries: readonly WidgetTimelineEntry[] }>(() => ({
    entries: [],
  }));

  constructor(public clock: Clock) {}

  setTimeline(entries: readonly WidgetTimelineEntry[]): void {
    this.store.setState({ entries });
  }

  /** The values on the home screen at the clock's current time. */
  getValues(): WidgetValues | undefined {
    const { entries } = this.store.getState();
    return entries.filter(({ timestamp }) => timestamp <= this.clock.getTimestamp()).at(-1)?.values;
  }
}
