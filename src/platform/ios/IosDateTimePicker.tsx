import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import type { DateTimePickerProps } from "../dateTimePicker";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** A date without a daylight-saving transition, so that every time of day exists on it. */
const REFERENCE_DATE = "2001-01-10";

export function IosDateTimePicker({
  mode,
  display,
  value,
  minimumValue,
  maximumValue,
  onChange,
  ...props
}: DateTimePickerProps) {
  const parseValue = (text: string) =>
    parseISO(mode === "date" ? text : `${REFERENCE_DATE}T${text}`);

  return (
    <NativeDateTimePicker
      {...props}
      mode={mode}
      // UIKit's inline style shows a time as a compact button; its inline time control is the wheel.
      display={mode === "time" && display === "inline" ? "spinner" : display}
      // The picker sets its own width, so it does not stretch with its container.
      style={{ alignSelf: "center" }}
      value={parseValue(value)}
      minimumDate={minimumValue ? parseValue(minimumValue) : undefined}
      maximumDate={maximumValue ? parseValue(maximumValue) : undefined}
      onValueChange={(_event, date) => onChange(format(date, PATTERNS[mode]))}
    />
  );
}
