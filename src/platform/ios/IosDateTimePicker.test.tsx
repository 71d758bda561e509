import { fireEvent, render, screen } from "@testing-library/react-native";

import { IosDateTimePicker } from "./IosDateTimePicker";

function renderPicker(props) {
  const onChange = jest.fn();
  render(
    <IosDateTimePicker
      display="compact"
      accessibilityLabel="Picker"
      onChange={onChange}
      {...props}
    />,
  );
  return { onChange, nativePicker: screen.getByLabelText("Picker") };
}

test("shows a date and its limits as local calendar dates", () => {
  const { nativePicker } = renderPicker({
    mode: "date",
    value: "2026-03-08",
    minimumValue: "2026-01-01",
    maximumValue: "2026-12-31",
  });

  expect(nativePicker.props).toMatchObject({
    date: new Date(2026, 2, 8).getTime(),
    minimumDate: new Date(2026, 0, 1).getTime(),
    maximumDate: new Date(2026, 11, 31).getTime(),
  });
});

test.each([
  { mode: "date", value: "2026-07-01", expected: "2026-07-31" },
  { mode: "time", value: "09:00", expected: "23:45" },
])("reports a picked $mode as local wall-clock text", ({ mode, value, expected }) => {
  const { nativePicker, onChange } = renderPicker({ mode, value });

  fireEvent(nativePicker, "change", {
    nativeEvent: { timestamp: new Date(2026, 6, 31, 23, 45).getTime() },
  });

  expect(onChange).toHaveBeenCalledWith(expected);
});
