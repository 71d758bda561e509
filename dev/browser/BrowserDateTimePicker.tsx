import type { DateTimePickerProps } from "../../src/platform/dateTimePicker";
import { useThemeColors } from "../../src/theme/useThemeColors";
import { BrowserCalendar } from "./BrowserCalendar";

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const colors = useThemeColors();
  const isInline = props.display === "inline";
  if (isInline && props.mode === "date") return <BrowserCalendar {...props} />;

  return (
    <input
      type={props.mode}
      aria-label={props.accessibilityLabel}
      value={props.value}
      min={props.minimumValue}
      max={props.maximumValue}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) props.onChange(target.value);
      }}
      style={{
        alignSelf: isInline ? "center" : undefined,
        margin: isInline ? "24px 0" : 0,
        padding: isInline ? "14px 20px" : "0 10px",
        minHeight: 44,
        border: 0,
        borderRadius: 12,
        background: colors.line,
        color: colors.primary,
        fontSize: isInline ? 32 : 16,
        fontVariantNumeric: "tabular-nums",
      }}
    />
  );
}
