import { formatRouteDuration } from "./routeLabels";

test.each([
  [10, "1 min"],
  [745, "12 min"],
  [3590, "1 hr"],
  [7500, "2 hr 5 min"],
])("formats %d s as %s", (durationS, expected) => {
  expect(formatRouteDuration(durationS)).toBe(expected);
});
