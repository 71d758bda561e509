export interface WidgetValues {
  /** Formatted with one decimal, as is `totalMiles`. */
  businessMiles: string;
  totalMiles: string;
  stopCount: number;
  /** Legs that count as 0 because they have no distance yet. */
  unresolvedLegCount: number;
}

export interface WidgetTimelineEntry {
  timestamp: number;
  values: WidgetValues;
}

export interface Widget {
  /** The system shows each entry from its `timestamp` on, without the app. */
  setTimeline(entries: readonly WidgetTimelineEntry[]): void;
}
