import { useState } from "react";

import type { DateTimePickerProps } from "../../src/platform/dateTimePicker";
import { useThemeColors } from "../../src/theme/useThemeColors";
import { BrowserCalendar } from "./BrowserCalendar";

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const colors = useThemeColors();
  // While it is being typed, a value can be incomplete or out of range.
  const [draftValue, setDraftValue] = useState<string | null>(null);
  const isInline = props.display === "inline";
  if (isInline && props.mode === "date") return <BrowserCalendar {...props} />;

  return (
    <input
      type={props.mode}
      aria-label={props.accessibilityLabel}
      value={draftValue ?? props.value}
      onBlur={() => setDraftValue(null)}
      min={props.minimumValue}
      max={props.maximumValue}
      onChange={({ target }) => {
        setDraftValue(target.value);
        if (target.value && target.validity.valid) props.onChange(target.value);
      }}
      style={{
        alignSelf: isInline ? "center" : undefined,
        margin: isInline ? "24px 0" : 0,
        padding: isInline ? "14px 20px" : "0 10px",
        minHeight: 36,
        border: 0,
        borderRadius: 10,
        background: colors.line,
        color: colors.primary,
        fontSize: isInline ? 32 : 16,
        fontVariantNumeric: "tabular-nums",
      }}
    />
  );
}
