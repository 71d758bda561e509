import { createElement } from "react";

import type { DateTimePickerProps } from "../../src/platform/dateTimePicker";

/** A host element for tests: `fireEvent(screen.getByLabelText("Date"), "change", "2026-07-31")`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement("DateTimePicker", props);
}
