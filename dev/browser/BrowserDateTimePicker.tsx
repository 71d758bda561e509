import type { DateTimePickerProps } from "../../src/platform/dateTimePicker";

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  return (
    <input
      type={props.mode}
      aria-label={props.accessibilityLabel}
      value={props.value}
      min={props.minimumValue}
      max={props.maximumValue}
      onChange={({ target }) => target.value && props.onChange(target.value)}
    />
  );
}
