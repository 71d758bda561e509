/** Values are wall-clock strings without a time zone: "2026-07-31" for a date, "14:05" for a time. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  /** "compact" is a small button with a popover; "inline" is a calendar or a time wheel. */
  display: "compact" | "inline";
  value: string;
  /** Inclusive. */
  minimumValue?: string;
  /** Inclusive. */
  maximumValue?: string;
  accessibilityLabel: string;
  accentColor?: string;
  onChange: (value: string) => void;
}
